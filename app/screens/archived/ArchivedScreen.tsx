import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { isLive } from '../../data/selectors';
import { TabNameError } from '../../features/tabs/components/TabNameError';
import { TabRow } from '../../features/tabs/components/TabRow';
import { unarchiveTabWithUndo } from '../../features/tabs/tabActions';
import { t } from '../../i18n';
import { ModalScreen } from '../../navigation/ModalScreen';
import { navigateBack } from '../../navigation/navigationRef';
import { useDatabaseState, useRuntime } from '../../runtime/RuntimeContext';

export function ArchivedScreen(): ReactNode {
  const runtime = useRuntime();
  const tabs = useDatabaseState((state) => state.tabs).filter(
    (tab) => isLive(tab) && tab.archivedAt !== null,
  );
  return (
    <ModalScreen label={t('archived.title')}>
      <ScreenHeader title={t('archived.title')} onBack={navigateBack} />
      <TabNameError location="list" />
      {tabs.length === 0 ? (
        <EmptyState
          icon="archive-outline"
          title={t('archived.emptyTitle')}
          message={t('archived.emptyMessage')}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          {tabs.map(({ id }) => (
            <TabRow key={id} tabId={id}>
              <Button
                variant="plain"
                label={t('tabs.unarchive')}
                onPress={() => unarchiveTabWithUndo(runtime, id)}
              />
            </TabRow>
          ))}
        </ScrollView>
      )}
    </ModalScreen>
  );
}
