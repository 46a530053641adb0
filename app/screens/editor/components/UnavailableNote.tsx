import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { t } from '../../../i18n';
import { navigateTo } from '../../../navigation/navigationRef';
import { View } from '../../../platform/View';
import type { NoteAvailability } from '../hooks/useNoteAvailability';

const ICONS = {
  failed: 'warning-outline',
  missing: 'help-circle-outline',
  deleted: 'trash-outline',
} as const;

interface UnavailableNoteProps {
  reason: Exclude<NoteAvailability, 'ready'>;
  onRetry: () => void;
  onBack?: () => void;
}

export function UnavailableNote({ reason, onRetry, onBack }: UnavailableNoteProps): ReactNode {
  return (
    <View className="flex-1" aria-busy={reason === 'loading'}>
      <ScreenHeader hasBorder={false} onBack={onBack} />
      {reason !== 'loading' && (
        <EmptyState
          icon={ICONS[reason]}
          title={t(`editor.unavailable.${reason}.title`)}
          message={t(`editor.unavailable.${reason}.message`)}
        >
          {reason === 'failed' && <Button label={t('common.retry')} onPress={onRetry} />}
          {reason === 'deleted' && (
            <Button
              label={t('editor.unavailable.showDeleted')}
              onPress={() => navigateTo('RecentlyDeleted')}
            />
          )}
          {reason === 'missing' && onBack && (
            <Button label={t('editor.unavailable.showNotes')} onPress={onBack} />
          )}
        </EmptyState>
      )}
    </View>
  );
}
