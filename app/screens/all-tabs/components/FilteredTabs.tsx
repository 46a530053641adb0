import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Text } from '../../../components/Text';
import { TabRow } from '../../../features/tabs/components/TabRow';
import { t } from '../../../i18n';

/** Highlights the first match, which Enter opens. */
export function FilteredTabs({ tabIds }: { tabIds: string[] }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {tabIds.map((tabId, index) => (
        <TabRow key={tabId} tabId={tabId} isHighlighted={index === 0} />
      ))}
      {tabIds.length === 0 && (
        <Text role="alert" color="textMuted" className="p-8 text-center">
          {t('allTabs.noMatch')}
        </Text>
      )}
    </ScrollView>
  );
}
