import {
  QueryClient,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { createRuntimeSingleton } from '../../runtime/runtime';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Hooks receive the client as an argument, since a provider would load react-query at startup. */
export const getQueryClient = createRuntimeSingleton(
  () =>
    new QueryClient({
      defaultOptions: {
        // An offline request must fail and be reported; the default mode would pause it.
        queries: { networkMode: 'always', retry: false, gcTime: Infinity },
        // The variables of a mutation can contain a password.
        mutations: { networkMode: 'always', gcTime: 1000 },
      },
    }),
);

export function useApiMutation<Result, Variables = void>(
  options: UseMutationOptions<Result, Error, Variables>,
): UseMutationResult<Result, Error, Variables> {
  return useMutation(options, getQueryClient(useRuntime()));
}
