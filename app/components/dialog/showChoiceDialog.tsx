import { t } from '../../i18n';
import { Button, type ButtonVariant } from '../Button';
import { openDialog } from './dialogStore';

interface ChoiceDialogOptions<T> {
  title: string;
  message?: string;
  /** Without choices the dialog is a notice with an OK button. */
  choices?: { value: T; label: string; variant?: ButtonVariant }[];
  cancelLabel?: string;
}

/** Resolves with the chosen value, or undefined when the dialog is cancelled. */
export function showChoiceDialog<const T>({
  title,
  message,
  choices = [],
  cancelLabel = t(choices.length > 0 ? 'common.cancel' : 'common.ok'),
}: ChoiceDialogOptions<T>): Promise<T | undefined> {
  return openDialog<T>({
    title,
    message,
    renderFooter: (close) => (
      <>
        {choices.map(({ value, label, variant }) => (
          <Button key={label} label={label} variant={variant} onPress={() => close(value)} />
        ))}
        <Button label={cancelLabel} variant="secondary" onPress={() => close()} />
      </>
    ),
  });
}
