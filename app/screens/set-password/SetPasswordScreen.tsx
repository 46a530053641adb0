import { useFormik } from 'formik';
import { useState, type ReactNode } from 'react';
import { MIN_PASSWORD_LENGTH } from '../../../contract/api-constants';
import { Button } from '../../components/Button';
import { showToast } from '../../components/toast/toastStore';
import { useTheme } from '../../design/theme';
import { describeError } from '../../features/api/describeError';
import { Notice } from '../../features/api/Notice';
import { useApiMutation } from '../../features/api/queryClient';
import { setPassword } from '../../features/auth/account';
import { bindField, EmailField, PasswordField } from '../../features/auth/components/fields';
import { FormScreen, FormStep } from '../../features/auth/components/FormScreen';
import { validateFields } from '../../features/auth/formRules';
import { useSignedInUser } from '../../features/auth/sessionStore';
import { t } from '../../i18n';
import { navigateTo } from '../../navigation/navigationRef';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useRuntime } from '../../runtime/RuntimeContext';

export function SetPasswordScreen({ navigation }: ScreenProps<'SetPassword'>): ReactNode {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const user = useSignedInUser();
  const [mode] = useState<'change' | 'set'>(user?.hasPassword ? 'change' : 'set');
  const mutation = useApiMutation({
    mutationFn: (password: string) => setPassword(runtime, password),
    onSuccess() {
      showToast({ message: t('setPassword.success') });
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const form = useFormik({
    initialValues: { newPassword: '' },
    validate: validateFields,
    onSubmit: async ({ newPassword }) => mutation.isPending || mutation.mutate(newPassword),
  });

  return (
    <FormScreen title={t(`setPassword.${mode}.title`)}>
      {user ? (
        <FormStep
          icon="key-outline"
          heading={t(`setPassword.${mode}.heading`)}
          message={t(`setPassword.${mode}.message`)}
        >
          {/* A password manager saves the password under this address. */}
          <EmailField
            value={user.email}
            autoComplete="username"
            readOnly
            style={{ color: colors.textMuted }}
          />
          <PasswordField
            {...bindField(form, 'newPassword')}
            label={t('form.newPassword')}
            placeholder={t('form.newPasswordPlaceholder', { min: MIN_PASSWORD_LENGTH })}
            autoComplete="new-password"
            autoFocus
          />
          {mutation.error && <Notice {...describeError(mutation.error)} />}
          <Button
            label={t('setPassword.action')}
            isBusy={mutation.isPending}
            onPress={form.submitForm}
          />
        </FormStep>
      ) : (
        <FormStep
          icon="key-outline"
          heading={t('setPassword.signedOut.heading')}
          message={t('setPassword.signedOut.message')}
        >
          <Button label={t('signIn.title')} onPress={() => navigateTo('SignIn')} />
        </FormStep>
      )}
    </FormScreen>
  );
}
