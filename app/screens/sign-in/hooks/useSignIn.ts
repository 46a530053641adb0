import { useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { showChoiceDialog } from '../../../components/dialog/showChoiceDialog';
import { showToast } from '../../../components/toast/toastStore';
import { hasErrorCode } from '../../../features/api/apiClient';
import { useApiMutation } from '../../../features/api/queryClient';
import { signIn, type SignInAttempt } from '../../../features/auth/signIn';
import { openPaywall } from '../../../features/billing/paywall';
import { t } from '../../../i18n';
import { DEVICE_KIND } from '../../../platform/deviceKind';
import { useRuntime } from '../../../runtime/RuntimeContext';

export interface SignInFlow {
  mutation: UseMutationResult<void, Error, SignInAttempt>;
  submitAttempt(attempt: SignInAttempt): void;
}

/** Closes the screen on success. A refusal that the user resolves repeats the same attempt. */
export function useSignIn(): SignInFlow {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const mutation = useApiMutation({
    mutationFn: (attempt: SignInAttempt) => signIn(runtime, attempt),
  });

  async function resolveRefusal(error: Error, attempt: SignInAttempt): Promise<void> {
    if (hasErrorCode(error, 'plan_required')) {
      openPaywall(runtime, () => submitAttempt(attempt), 'PlanRequired');
    } else if (hasErrorCode(error, 'subscription_in_use')) {
      const moveSubscription = await showChoiceDialog({
        title: t('signIn.move.question'),
        message: t(`signIn.move.message.${DEVICE_KIND}`),
        choices: [{ value: true, label: t('signIn.move.action') }],
      });
      if (moveSubscription) submitAttempt({ ...attempt, moveSubscription });
    }
  }

  function submitAttempt(attempt: SignInAttempt): void {
    // Callbacks passed to `mutate` do not run after the screen has closed.
    mutation.mutate(attempt, {
      onError: resolveRefusal,
      onSuccess() {
        showToast({ message: t('signIn.success') });
        if (navigation.isFocused()) navigation.goBack();
      },
    });
  }

  return { mutation, submitAttempt };
}
