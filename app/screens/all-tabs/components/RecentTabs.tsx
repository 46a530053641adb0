import type { ReactNode } from 'react';
import { ColorDot } from '../../../components/ColorDot';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { selectStripTabs } from '../../../data/selectors';
import { showTabInWorkspace } from '../../../features/tabs/tabActions';
import { useViewState } from '../../../features/view-state/useViewState';
import { t } from '../../../i18n';
import { View } from '../../../platform/View';
import { useDatabaseState, useRuntime } from '../../../runtime/RuntimeContext';

const BUTTON_COUNT = 3;

export function RecentTabs(): ReactNode {
  const runtime = useRuntime();
  const stripTabs = useDatabaseState(selectStripTabs);
  const recentTabs = useViewState((state) => state.recentTabIds)
    .flatMap((tabId) => stripTabs.find(({ id }) => id === tabId) ?? [])
    .slice(0, BUTTON_COUNT);
  if (recentTabs.length === 0) return null;
  return (
    <View
      role="group"
      aria-label={t('allTabs.recent')}
      className="gap-2 border-t border-border px-4 pb-4 pt-2.5"
    >
      <Text variant="caption" color="textMuted">
        {t('allTabs.recent')}
      </Text>
      <View className="flex-row gap-2">
        {recentTabs.map((tab) => (
          <Touchable
            key={tab.id}
            feedback="opacity"
            onPress={() => showTabInWorkspace(runtime, tab.id)}
            className="min-h-11 flex-1 flex-row items-center justify-center gap-2 rounded-control bg-surface px-2"
          >
            <ColorDot colorIndex={tab.color} />
            <Text variant="label" numberOfLines={1} className="shrink font-semibold">
              {tab.name}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
