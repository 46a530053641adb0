import { countCharacters } from '../../../contract/text';
import { showToast } from '../../components/toast/toastStore';
import { t } from '../../i18n';
import { writeClipboardText } from '../../platform/clipboard';
import type { AppRuntime } from '../../runtime/runtime';
import { readPrompt } from './readPrompt';

/** Calls `onCopied` after the clipboard write succeeded; a failure is shown with Retry. */
export function copyText(text: string, onCopied: (characterCount: number) => void): Promise<void> {
  return writeClipboardText(text).then(
    () => onCopied(countCharacters(text)),
    () =>
      showToast({
        message: t('prompt.copyFailed'),
        detail: t('prompt.copyFailedDetail'),
        action: { label: t('common.retry'), onPress: () => copyText(text, onCopied) },
      }),
  );
}

export function copyPrompt(runtime: AppRuntime, noteId: string): Promise<void> {
  return readPrompt(runtime, noteId, ({ text, description }) =>
    copyText(text, (count) =>
      showToast({ message: t('prompt.copied', { count }), detail: description }),
    ),
  );
}
