import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { countDaysLeft } from '../../../features/trash/deletedItems';
import {
  confirmDeleteForever,
  describeTrashItem,
  restoreTrashItem,
  type TrashItem,
} from '../../../features/trash/trashActions';
import { t } from '../../../i18n';
import { View } from '../../../platform/View';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { useCurrentTime } from '../../../runtime/useCurrentTime';

const ICONS = {
  tab: 'albums-outline',
  note: 'document-text-outline',
  attachment: 'attach-outline',
} as const;

export function TrashRow({ item }: { item: TrashItem }): ReactNode {
  const runtime = useRuntime();
  const { name, detail } = describeTrashItem(runtime.database.getState(), item);
  const daysLeft = useCurrentTime((now) => Math.max(1, countDaysLeft(item.deletedAt, now)));
  return (
    <View
      testID="trash-row"
      role="group"
      aria-label={name}
      className="flex-row items-center border-b border-border py-2.5 pl-4 pr-1"
    >
      <Icon name={ICONS[item.entity]} size={22} color="textMuted" />
      <View className="ml-3 flex-1 gap-0.5">
        <Text numberOfLines={2} className="text-left font-semibold">
          {name}
        </Text>
        <Text numberOfLines={1} variant="caption" color="textMuted">
          {detail}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('trash.daysLeft', { count: daysLeft })}
        </Text>
      </View>
      <Button
        variant="plain"
        label={t('trash.restore')}
        onPress={() => restoreTrashItem(runtime, item)}
      />
      <IconButton
        icon="trash-outline"
        size={20}
        color="danger"
        label={t('trash.deleteForever')}
        onPress={() => confirmDeleteForever(runtime, item)}
      />
    </View>
  );
}
