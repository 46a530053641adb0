import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { hasErrorCode } from '../../features/api/apiClient';
import { CodeForm } from '../../features/auth/components/CodeForm';
import { FormScreen, FormStep } from '../../features/auth/components/FormScreen';
import { useEmailRequest } from '../../features/auth/emailRequests';
import { useOpenedEmailLink } from '../../features/auth/openedEmailLinks';
import { useSignedInUser } from '../../features/auth/sessionStore';
import { t } from '../../i18n';
import { navigateBack } from '../../navigation/navigationRef';
import { CredentialsForm } from './components/CredentialsForm';
import { LinkStatus } from './components/LinkStatus';
import { useSignIn } from './hooks/useSignIn';

export function SignInScreen(): ReactNode {
  const user = useSignedInUser();
  const flow = useSignIn();
  const { isAwaitingCode } = useEmailRequest('SignIn');
  useOpenedEmailLink('SignIn', (token) => {
    if (!user) flow.submitAttempt({ token });
  });

  function renderStep(): ReactNode {
    const { variables: attempt, error } = flow.mutation;
    if (user) {
      return (
        <FormStep
          icon="checkmark-circle-outline"
          heading={t('signIn.signedIn.heading')}
          message={t('signIn.signedIn.message')}
          address={user.email}
        >
          <Button label={t('signIn.signedIn.action')} onPress={navigateBack} />
        </FormStep>
      );
    }
    if (attempt && 'token' in attempt && !hasErrorCode(error, 'invalid_link')) {
      return <LinkStatus {...flow} token={attempt.token} />;
    }
    return isAwaitingCode ? (
      <CodeForm purpose="SignIn" verification={flow.mutation} onSubmit={flow.submitAttempt} />
    ) : (
      <CredentialsForm {...flow} />
    );
  }

  return <FormScreen title={t('signIn.title')}>{renderStep()}</FormScreen>;
}
