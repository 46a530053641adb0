import { useFormik } from 'formik';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../../components/Button';
import { hasErrorCode } from '../../../features/api/apiClient';
import { describeError } from '../../../features/api/describeError';
import { Notice } from '../../../features/api/Notice';
import { bindField, EmailField, PasswordField } from '../../../features/auth/components/fields';
import { FormStep } from '../../../features/auth/components/FormScreen';
import { useEmailRequest } from '../../../features/auth/emailRequests';
import { normalizeEmail, validateFields } from '../../../features/auth/formRules';
import { useEmailMutation } from '../../../features/auth/useEmailMutation';
import { t } from '../../../i18n';
import { DEVICE_KIND } from '../../../platform/deviceKind';
import { View } from '../../../platform/View';
import type { SignInFlow } from '../hooks/useSignIn';

export function CredentialsForm({ mutation, submitAttempt }: SignInFlow): ReactNode {
  const [usesPassword, setUsesPassword] = useState(false);
  const passwordRef = useRef<TextInput>(null);
  const emailMutation = useEmailMutation('SignIn');
  const isBusy = mutation.isPending || emailMutation.isPending;

  function clearErrors(): void {
    if (mutation.error) mutation.reset();
    if (emailMutation.error) emailMutation.reset();
  }

  const form = useFormik({
    initialValues: { email: useEmailRequest('SignIn').email, password: '' },
    validate: (values) => validateFields(usesPassword ? values : { email: values.email }),
    async onSubmit({ email, password }) {
      if (isBusy) return;
      clearErrors();
      if (usesPassword) submitAttempt({ email: normalizeEmail(email), password });
      else emailMutation.mutate(normalizeEmail(email));
    },
  });

  function switchMethod(): void {
    clearErrors();
    form.resetForm({ values: form.values });
    setUsesPassword(!usesPassword);
  }

  const passwordField = bindField(form, 'password');
  const isRefused = hasErrorCode(mutation.error, 'invalid_credentials');
  const error = isRefused ? null : (mutation.error ?? emailMutation.error);
  return (
    <FormStep
      icon="cloud-outline"
      heading={t('signIn.heading')}
      message={t(`signIn.message.${DEVICE_KIND}`)}
    >
      <EmailField
        {...bindField(form, 'email')}
        {...(usesPassword && {
          autoComplete: 'username',
          enterKeyHint: 'next',
          onSubmitEditing: () => passwordRef.current?.focus(),
        })}
        autoFocus
        onChange={clearErrors}
      />
      {usesPassword && (
        <PasswordField
          {...passwordField}
          ref={passwordRef}
          label={t('form.password')}
          error={isRefused ? t('signIn.wrongPassword') : passwordField.error}
          autoComplete="current-password"
          autoFocus={form.values.email !== ''}
          onChange={clearErrors}
        />
      )}
      {error && <Notice {...describeError(error)} />}
      <View className="gap-2">
        <Button
          label={t(usesPassword ? 'signIn.title' : 'signIn.sendLink')}
          isBusy={isBusy}
          onPress={form.submitForm}
        />
        <Button
          variant="plain"
          label={t(usesPassword ? 'signIn.forgotPassword' : 'signIn.usePassword')}
          onPress={switchMethod}
        />
      </View>
    </FormStep>
  );
}
