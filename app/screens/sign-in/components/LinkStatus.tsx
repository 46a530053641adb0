import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { ActivityIndicator, Platform } from 'react-native';
import { APP_SCHEME, SIGN_IN_PATH } from '../../../../contract/api-constants';
import { Button } from '../../../components/Button';
import { useTheme } from '../../../design/theme';
import { hasErrorCode } from '../../../features/api/apiClient';
import { describeError } from '../../../features/api/describeError';
import { Notice } from '../../../features/api/Notice';
import { FormStep } from '../../../features/auth/components/FormScreen';
import { t } from '../../../i18n';
import { DEVICE_KIND } from '../../../platform/deviceKind';
import { View } from '../../../platform/View';
import type { SignInFlow } from '../hooks/useSignIn';

/** A mail app may open the link in the phone's browser, although the phone app asked for it. */
const IS_PHONE_BROWSER = Platform.OS === 'web' && DEVICE_KIND === 'phone';

/** The state of signing in with the opened link's `token`. */
export function LinkStatus({
  token,
  mutation,
  submitAttempt,
}: SignInFlow & { token: string }): ReactNode {
  const { colors } = useTheme();
  if (hasErrorCode(mutation.error, 'wrong_device')) {
    return (
      <FormStep
        icon="keypad-outline"
        heading={t('signIn.elsewhere.heading')}
        message={t('signIn.elsewhere.message')}
      >
        <View className="gap-2">
          {IS_PHONE_BROWSER && (
            <Button
              label={t('signIn.elsewhere.openApp')}
              onPress={() => openURL(`${APP_SCHEME}:/${SIGN_IN_PATH}#token=${token}`)}
            />
          )}
          <Button
            variant="secondary"
            label={t('signIn.elsewhere.useHere')}
            onPress={mutation.reset}
          />
        </View>
      </FormStep>
    );
  }
  if (mutation.error) {
    return (
      <FormStep
        icon="link-outline"
        heading={t('signIn.linkFailed.heading')}
        message={t('signIn.linkFailed.message')}
      >
        <Notice {...describeError(mutation.error)} />
        <Button label={t('common.retry')} onPress={() => submitAttempt({ token })} />
      </FormStep>
    );
  }
  return (
    <FormStep
      icon="link-outline"
      heading={t('signIn.linkPending.heading')}
      message={t('signIn.linkPending.message')}
    >
      <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
    </FormStep>
  );
}
