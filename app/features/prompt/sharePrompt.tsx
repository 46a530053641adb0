import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { openDialog } from '../../components/dialog/dialogStore';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { getMaxShareLength, shareText } from '../../platform/shareText';
import type { AppRuntime } from '../../runtime/runtime';
import { copyText } from './copyPrompt';
import { readPrompt, type Prompt } from './readPrompt';

/** Start pages only: a prompt in a URL would end up in histories and logs. */
const CHAT_APPS = [
  { name: 'ChatGPT', url: 'https://chatgpt.com/' },
  { name: 'Claude', url: 'https://claude.ai/' },
  { name: 'Copilot', url: 'https://copilot.microsoft.com/' },
  { name: 'Gemini', url: 'https://gemini.google.com/' },
  { name: 'Perplexity', url: 'https://www.perplexity.ai/' },
];

function copyInsteadOfSharing(
  { text, description }: Prompt,
  reason: 'unavailable' | 'tooLong' | 'failed',
): Promise<void> {
  return copyText(text, (count) =>
    openDialog({
      title: t('prompt.copied', { count }),
      message: description,
      renderContent: (close) => (
        <>
          <Text variant="label" className="my-2 text-center">
            {t(`prompt.shareFallback.${reason}`)}
          </Text>
          {Platform.OS === 'web' &&
            CHAT_APPS.map(({ name, url }) => (
              <ListRow
                key={name}
                role="link"
                label={name}
                trailingIcon="open-outline"
                onPress={() => close()}
                href={url}
                className="-mx-2 rounded-control"
              />
            ))}
        </>
      ),
      renderFooter: (close) => (
        <Button label={t('common.ok')} variant="secondary" onPress={() => close()} />
      ),
    }),
  );
}

/** Opens the share sheet. Where that is impossible it copies the prompt and says why. */
export function sharePrompt(runtime: AppRuntime, noteId: string): Promise<void> {
  return readPrompt(runtime, noteId, (prompt) => {
    const maxLength = getMaxShareLength();
    return prompt.text.length > maxLength
      ? copyInsteadOfSharing(prompt, maxLength === 0 ? 'unavailable' : 'tooLong')
      : shareText(prompt.text).catch(() => copyInsteadOfSharing(prompt, 'failed'));
  });
}
