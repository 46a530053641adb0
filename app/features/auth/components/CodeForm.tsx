import type { UseMutationResult } from '@tanstack/react-query';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { CODE_LENGTH, normalizeCode } from '../../../../contract/api-constants';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/TextField';
import { useTheme } from '../../../design/theme';
import { t } from '../../../i18n';
import { View } from '../../../platform/View';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { hasErrorCode } from '../../api/apiClient';
import { describeError } from '../../api/describeError';
import { Notice } from '../../api/Notice';
import { stopAwaitingCode, useEmailRequest } from '../emailRequests';
import { validateFields } from '../formRules';
import type { LinkPurpose } from '../openedEmailLinks';
import { useEmailMutation } from '../useEmailMutation';
import { bindField } from './fields';
import { FormStep } from './FormScreen';

interface CodeFormProps {
  purpose: LinkPurpose;
  /** The state of the request that `onSubmit` starts. */
  verification: Pick<UseMutationResult, 'isPending' | 'error' | 'reset'>;
  onSubmit: (proof: { code: string }) => void;
}

function describeRefusedCode(error: unknown): string | undefined {
  if (hasErrorCode(error, 'invalid_code')) return t('emailCode.wrong');
  return hasErrorCode(error, 'code_expired') ? t('emailCode.expired') : undefined;
}

/** Submits the code as soon as it is complete. */
export function CodeForm({ purpose, verification, onSubmit }: CodeFormProps): ReactNode {
  const runtime = useRuntime();
  const { colors, typography } = useTheme();
  const { email } = useEmailRequest(purpose);
  const resend = useEmailMutation(purpose);
  const form = useFormik({
    initialValues: { code: '' },
    validate: validateFields,
    onSubmit: async ({ code }) => verification.isPending || onSubmit({ code: normalizeCode(code) }),
  });

  async function changeCode(code: string): Promise<void> {
    if (verification.error) verification.reset();
    await form.setFieldValue('code', code);
    const normalizedCode = normalizeCode(code);
    const hasChanged = normalizedCode !== normalizeCode(form.values.code);
    if (hasChanged && normalizedCode.length >= CODE_LENGTH) await form.submitForm();
  }

  function resendEmail(): void {
    verification.reset();
    form.resetForm();
    resend.mutate(email);
  }

  function changeAddress(): void {
    verification.reset();
    stopAwaitingCode(runtime);
  }

  const field = bindField(form, 'code');
  const refusal = describeRefusedCode(verification.error);
  return (
    <FormStep
      icon="mail-open-outline"
      heading={t('emailCode.heading')}
      message={t(`emailCode.message.${purpose}`)}
      address={email}
    >
      <TextField
        {...field}
        label={t('form.code')}
        placeholder={t('form.codePlaceholder')}
        error={refusal ?? field.error}
        onChangeText={changeCode}
        autoFocus
        autoCapitalize="characters"
        autoComplete="one-time-code"
        style={{ fontSize: typography.title.fontSize, letterSpacing: 3, textAlign: 'center' }}
        trailing={
          verification.isPending && (
            <View className="absolute right-3">
              <ActivityIndicator aria-label={t('emailCode.checking')} color={colors.primary} />
            </View>
          )
        }
      />
      {verification.error && !refusal && (
        <Notice
          {...describeError(verification.error)}
          action={
            form.values.code === ''
              ? undefined
              : { label: t('common.retry'), onPress: form.submitForm }
          }
        />
      )}
      {resend.error && <Notice {...describeError(resend.error)} />}
      {resend.isSuccess && !verification.error && (
        <Notice tone="info" title={t('emailCode.resent')} detail={t('emailCode.resentDetail')} />
      )}
      <View className="flex-row flex-wrap justify-center">
        <Button
          variant="plain"
          label={t('emailCode.resend')}
          isBusy={resend.isPending}
          onPress={resendEmail}
        />
        <Button variant="plain" label={t('emailCode.changeAddress')} onPress={changeAddress} />
      </View>
    </FormStep>
  );
}
