import type { FormikProps } from 'formik';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../../components/IconButton';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { t } from '../../../i18n';
import type { FieldName, FieldValues } from '../formRules';

/** A field shows its error after the first submit, so that leaving it moves no button. */
export function bindField<Values extends FieldValues>(
  form: FormikProps<Values>,
  name: keyof Values & FieldName,
): Partial<TextFieldProps> {
  return {
    value: form.values[name],
    error: form.submitCount > 0 ? form.getFieldMeta(name).error : undefined,
    onChangeText: form.handleChange<string>(name),
    onSubmitEditing: form.submitForm,
    submitBehavior: 'submit',
    // react-native-web ignores submitBehavior.
    blurOnSubmit: false,
    enterKeyHint: 'go',
    autoCapitalize: 'none',
    autoCorrect: false,
  };
}

export function EmailField(props: Partial<TextFieldProps>): ReactNode {
  return <TextField label={t('form.email')} inputMode="email" autoComplete="email" {...props} />;
}

export function PasswordField(props: TextFieldProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          size={20}
          color="textMuted"
          label={t(isVisible ? 'form.hidePassword' : 'form.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
          className="-my-px -ml-4"
        />
      }
    />
  );
}
