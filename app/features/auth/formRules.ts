import {
  CODE_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  normalizeCode,
} from '../../../contract/api-constants';
import { EMAIL_PATTERN, MAX_EMAIL_LENGTH } from '../../../contract/email-address';
import { t } from '../../i18n';

/** Japanese keyboards type full-width characters, and copied text can hold invisible ones. */
export function normalizeEmail(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

function validatePassword(password: string): string | undefined {
  if (password === '') return t('form.passwordMissing');
  return password.length > MAX_PASSWORD_LENGTH
    ? t('form.passwordTooLong', { max: MAX_PASSWORD_LENGTH })
    : undefined;
}

const VALIDATORS = {
  email(input: string): string | undefined {
    const email = normalizeEmail(input);
    if (email === '') return t('form.emailMissing');
    const isValid = email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
    return isValid ? undefined : t('form.emailInvalid');
  },
  code: (input: string): string | undefined =>
    normalizeCode(input).length === CODE_LENGTH
      ? undefined
      : t('form.codeLength', { length: CODE_LENGTH }),
  password: validatePassword,
  newPassword: (password: string): string | undefined =>
    password.length < MIN_PASSWORD_LENGTH
      ? t('form.passwordTooShort', { min: MIN_PASSWORD_LENGTH })
      : validatePassword(password),
};

export type FieldName = keyof typeof VALIDATORS;
export type FieldValues = Partial<Record<FieldName, string>>;

/** Returns a message for each invalid field of `values`. */
export function validateFields(values: FieldValues): FieldValues {
  return Object.fromEntries(
    Object.entries(values)
      .map(([name, value]) => [name, VALIDATORS[name as FieldName](value)])
      .filter(([, message]) => message !== undefined),
  );
}
