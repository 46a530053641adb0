import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { describeError } from '../../../features/api/describeError';
import { Notice } from '../../../features/api/Notice';
import { bindField, EmailField } from '../../../features/auth/components/fields';
import { FormStep } from '../../../features/auth/components/FormScreen';
import { useEmailRequest } from '../../../features/auth/emailRequests';
import { normalizeEmail, validateFields } from '../../../features/auth/formRules';
import { useEmailMutation } from '../../../features/auth/useEmailMutation';
import { t } from '../../../i18n';

interface DeletionEmailFormProps {
  /** The refusal that made a new email necessary. */
  earlierError: Error | null;
  onSubmit: () => void;
}

export function DeletionEmailForm({ earlierError, onSubmit }: DeletionEmailFormProps): ReactNode {
  const emailMutation = useEmailMutation('DeleteAccount');
  const form = useFormik({
    initialValues: { email: useEmailRequest('DeleteAccount').email },
    validate: validateFields,
    async onSubmit({ email }) {
      if (emailMutation.isPending) return;
      onSubmit();
      emailMutation.mutate(normalizeEmail(email));
    },
  });
  return (
    <FormStep
      icon="mail-outline"
      heading={t('deleteAccount.email.heading')}
      message={t('deleteAccount.email.message')}
    >
      <EmailField {...bindField(form, 'email')} autoFocus />
      {earlierError && <Notice {...describeError(earlierError, 'deletionUnconfirmed')} />}
      {emailMutation.error && <Notice {...describeError(emailMutation.error)} />}
      <Button
        label={t('signIn.sendLink')}
        isBusy={emailMutation.isPending}
        onPress={form.submitForm}
      />
    </FormStep>
  );
}
