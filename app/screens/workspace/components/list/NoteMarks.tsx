import type { ReactNode } from 'react';
import { Badge } from '../../../../components/Badge';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { t } from '../../../../i18n';
import { View } from '../../../../platform/View';

interface NoteMarksProps {
  attachmentCount: number;
  isTemplate: boolean;
  hasConflict: boolean;
  /** Precedes the marks. */
  children: ReactNode;
}

export function NoteMarks({
  attachmentCount,
  isTemplate,
  hasConflict,
  children,
}: NoteMarksProps): ReactNode {
  return (
    <View className="flex-row items-end gap-2 overflow-hidden">
      {children}
      {attachmentCount > 0 && (
        <View className="flex-row items-center">
          <Icon name="attach-outline" size={15} color="textMuted" />
          <Text variant="caption" color="textMuted">
            {attachmentCount}
          </Text>
        </View>
      )}
      {hasConflict && <Badge label={t('notes.conflict')} tone="warning" />}
      {isTemplate && <Badge label={t('notes.template')} />}
    </View>
  );
}
