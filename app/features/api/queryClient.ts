import {
  MutationCache,
  QueryClient,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { createRuntimeSingleton } from '../../runtime/runtime';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Hooks receive the client as an argument, since a provider would load react-query at startup. */
export const getQueryClient = createRuntimeSingleton(() => {
  // The variables of a mutation can contain a password, so it leaves the cache when it settles.
  const mutationCache: MutationCache = new MutationCache({
    onSettled: (_data, _error, _variables, _context, mutation) => mutationCache.remove(mutation),
  });
  return new QueryClient({
    mutationCache,
    defaultOptions: {
      // An offline request must fail and be reported; the default mode would pause it.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      // A finite `gcTime` restarts its timer while a mutation is pending, even after the run ends.
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
});

export function useApiMutation<Result, Variables = void>(
  options: UseMutationOptions<Result, Error, Variables>,
): UseMutationResult<Result, Error, Variables> {
  return useMutation(options, getQueryClient(useRuntime()));
}
