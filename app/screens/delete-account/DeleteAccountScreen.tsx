import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { hasErrorCode } from '../../features/api/apiClient';
import { describeError } from '../../features/api/describeError';
import { Notice } from '../../features/api/Notice';
import { useApiMutation } from '../../features/api/queryClient';
import { fetchDeletionGrant } from '../../features/auth/account';
import { CodeForm } from '../../features/auth/components/CodeForm';
import { FormScreen, FormStep } from '../../features/auth/components/FormScreen';
import { useEmailRequest } from '../../features/auth/emailRequests';
import { useOpenedEmailLink } from '../../features/auth/openedEmailLinks';
import { getSessionStore } from '../../features/auth/sessionStore';
import type { EmailProof } from '../../features/auth/signIn';
import { t } from '../../i18n';
import { useRuntime } from '../../runtime/RuntimeContext';
import { DeletionConfirmation } from './components/DeletionConfirmation';
import { DeletionEmailForm } from './components/DeletionEmailForm';
import { useAccountDeletion } from './hooks/useAccountDeletion';

/** A signed-in user only confirms. Anybody else first proves the address, which needs no plan. */
export function DeleteAccountScreen(): ReactNode {
  const runtime = useRuntime();
  // The deletion itself ends the session, which must not change the step.
  const [sessionEmail, setSessionEmail] = useState(getSessionStore(runtime).getState().user?.email);
  const [linkToken, setLinkToken] = useState<string>();
  const { isAwaitingCode } = useEmailRequest('DeleteAccount');
  const verification = useApiMutation({
    mutationFn: (proof: EmailProof) => fetchDeletionGrant(runtime, proof),
  });
  const grant = verification.data;
  const deletion = useAccountDeletion(grant);

  function startEmailProof(token?: string): void {
    setLinkToken(token);
    setSessionEmail(undefined);
    verification.reset();
    deletion.reset();
  }
  useOpenedEmailLink('DeleteAccount', startEmailProof);

  function renderStep(): ReactNode {
    const email = grant?.email ?? sessionEmail;
    if (email !== undefined && !hasErrorCode(deletion.error, 'unauthorized')) {
      return (
        <DeletionConfirmation
          email={email}
          isBusy={deletion.isPending || deletion.isSuccess}
          error={deletion.error}
          onConfirm={deletion.mutate}
        />
      );
    }
    if (linkToken !== undefined && !hasErrorCode(verification.error, 'invalid_link')) {
      // The link works on any device, so only a press redeems it, never a mail scanner's visit.
      return (
        <FormStep
          icon="link-outline"
          heading={t('deleteAccount.link.heading')}
          message={t('deleteAccount.link.message')}
        >
          {verification.error && <Notice {...describeError(verification.error)} />}
          <Button
            label={t('deleteAccount.link.action')}
            isBusy={verification.isPending}
            onPress={() => verification.mutate({ token: linkToken })}
          />
        </FormStep>
      );
    }
    return isAwaitingCode ? (
      <CodeForm
        purpose="DeleteAccount"
        verification={verification}
        onSubmit={verification.mutate}
      />
    ) : (
      <DeletionEmailForm
        earlierError={deletion.error ?? verification.error}
        onSubmit={startEmailProof}
      />
    );
  }

  return <FormScreen title={t('deleteAccount.title')}>{renderStep()}</FormScreen>;
}
