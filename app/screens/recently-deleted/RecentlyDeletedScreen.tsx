import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { ModalScreen } from '../../navigation/ModalScreen';
import { navigateBack } from '../../navigation/navigationRef';
import { TrashRow } from './components/TrashRow';
import { useTrashItems } from './hooks/useTrashItems';

export function RecentlyDeletedScreen(): ReactNode {
  const items = useTrashItems();
  return (
    <ModalScreen label={t('trash.title')}>
      <ScreenHeader title={t('trash.title')} onBack={navigateBack} />
      {items?.length === 0 && (
        <EmptyState
          icon="trash-outline"
          title={t('trash.emptyTitle')}
          message={t('trash.emptyMessage')}
        />
      )}
      {Boolean(items?.length) && (
        <FlatList
          data={items}
          keyExtractor={(item) => item.record.id}
          renderItem={({ item }) => <TrashRow item={item} />}
          ListFooterComponent={
            <Text variant="caption" color="textMuted" className="p-4 text-center">
              {t('trash.hint')}
            </Text>
          }
        />
      )}
    </ModalScreen>
  );
}
