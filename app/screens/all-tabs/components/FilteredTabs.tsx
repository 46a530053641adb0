import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Text } from '../../../components/Text';
import { TabRow } from '../../../features/tabs/components/TabRow';
import { t } from '../../../i18n';

export function FilteredTabs({ tabIds }: { tabIds: string[] }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {tabIds.map((tabId) => (
        <TabRow key={tabId} tabId={tabId} />
      ))}
      {tabIds.length === 0 && (
        <Text role="alert" color="textMuted" className="p-8 text-center">
          {t('allTabs.noMatch')}
        </Text>
      )}
    </ScrollView>
  );
}
