import { useState, type ReactNode } from 'react';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { parseSearchTerms } from '../../features/search/foldText';
import { TabNameError } from '../../features/tabs/components/TabNameError';
import { requestNewTab, showTabInWorkspace } from '../../features/tabs/tabActions';
import { t } from '../../i18n';
import { ModalScreen } from '../../navigation/ModalScreen';
import { navigateBack, navigateTo } from '../../navigation/navigationRef';
import { HAS_TOUCH_SCREEN } from '../../platform/touchInput';
import { useIsKeyboardVisible } from '../../platform/useIsKeyboardVisible';
import { View } from '../../platform/View';
import { useDatabaseState, useRuntime } from '../../runtime/RuntimeContext';
import { FilteredTabs } from './components/FilteredTabs';
import { RecentTabs } from './components/RecentTabs';
import { ReorderableTabs } from './components/ReorderableTabs';
import { findTabs } from './findTabs';

export function AllTabsScreen(): ReactNode {
  const runtime = useRuntime();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [query, setQuery] = useState('');
  const terms = parseSearchTerms(query);
  const isFiltering = terms.length > 0;
  const tabs = useDatabaseState((state) => state.tabs);
  const matchingIds = findTabs(tabs, terms).map(({ id }) => id);

  function addTab(): void {
    setQuery('');
    requestNewTab(runtime, 'list');
  }

  return (
    <ModalScreen label={t('allTabs.title')}>
      <ScreenHeader title={t('allTabs.title')} onClose={navigateBack}>
        <IconButton icon="add" size={28} color="primary" label={t('tabs.new')} onPress={addTab} />
      </ScreenHeader>
      <SearchField
        label={t('allTabs.find')}
        value={query}
        autoFocus={!HAS_TOUCH_SCREEN}
        blurOnSubmit={HAS_TOUCH_SCREEN}
        onChangeText={setQuery}
        onSubmitEditing={() => matchingIds[0] && showTabInWorkspace(runtime, matchingIds[0])}
        className="px-4 py-3"
      />
      <TabNameError location="list" />
      {isFiltering ? <FilteredTabs tabIds={matchingIds} /> : <ReorderableTabs />}
      {!isKeyboardVisible && (
        <View className="-mt-px border-t border-border">
          <ListRow
            icon="archive-outline"
            label={t('archived.title')}
            trailingIcon="chevron-forward"
            onPress={() => navigateTo('Archived')}
          />
          <ListRow
            icon="trash-outline"
            label={t('trash.title')}
            trailingIcon="chevron-forward"
            onPress={() => navigateTo('RecentlyDeleted')}
          />
          <RecentTabs />
        </View>
      )}
    </ModalScreen>
  );
}
