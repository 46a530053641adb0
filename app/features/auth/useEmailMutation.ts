import type { UseMutationResult } from '@tanstack/react-query';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useApiMutation } from '../api/queryClient';
import { requestEmail } from './emailRequests';
import type { LinkPurpose } from './openedEmailLinks';

/** Sends the email for `purpose` to the address that is passed to `mutate`. */
export function useEmailMutation(purpose: LinkPurpose): UseMutationResult<void, Error, string> {
  const runtime = useRuntime();
  return useApiMutation({ mutationFn: (email: string) => requestEmail(runtime, purpose, email) });
}
