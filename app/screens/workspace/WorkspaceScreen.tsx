import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../components/Text';
import { useIsWideLayout } from '../../design/layout';
import { LIST_WIDTH } from '../../design/tokens';
import { PlanBanner } from '../../features/billing/PlanBanner';
import { ImportDropZone } from '../../features/import-export/components/ImportDropZone';
import { StorageBanner } from '../../features/storage-status/StorageBanner';
import { SyncBanner } from '../../features/sync/components/SyncBanner';
import { TabNameError } from '../../features/tabs/components/TabNameError';
import { t } from '../../i18n';
import { MainLayout } from '../../navigation/MainLayout';
import { View } from '../../platform/View';
import { EditorPanes } from './components/EditorPanes';
import { SelectionBar } from './components/list/SelectionBar';
import { NewNoteButton } from './components/NewNoteButton';
import { NoteDragPreview } from './components/NoteDragPreview';
import { TabStrip } from './components/strip/TabStrip';
import { TabPager } from './components/TabPager';
import { WorkspaceHeader } from './components/WorkspaceHeader';
import { WorkspaceLocation } from './components/WorkspaceLocation';
import { useIsSelecting } from './hooks/useIsSelecting';
import { useWorkspaceShortcuts } from './hooks/useWorkspaceShortcuts';

function Workspace(): ReactNode {
  const isWide = useIsWideLayout();
  const isSelecting = useIsSelecting();
  const insets = useSafeAreaInsets();
  const windowWidth = useWindowDimensions().width;
  const listWidth = isWide ? LIST_WIDTH : windowWidth - insets.left - insets.right;
  useWorkspaceShortcuts();

  return (
    <>
      <MainLayout current="Workspace">
        {isWide && (
          <Text role="heading" className="absolute h-px w-px overflow-hidden opacity-0">
            {t('common.appName')}
          </Text>
        )}
        {!isWide && (isSelecting ? <SelectionBar /> : <WorkspaceHeader />)}
        <TabStrip isWide={isWide} />
        <TabNameError location="strip" />
        <StorageBanner />
        <PlanBanner />
        <View className="flex-1 flex-row">
          <View style={{ width: listWidth }}>
            {/* It comes and goes during typing, so it must not move the Editor. */}
            <SyncBanner />
            <ImportDropZone>
              <TabPager width={listWidth} isWide={isWide} />
            </ImportDropZone>
            {!isWide && !isSelecting && <NewNoteButton />}
          </View>
          {isWide && <EditorPanes />}
        </View>
      </MainLayout>
      <NoteDragPreview />
      <WorkspaceLocation isWide={isWide} />
    </>
  );
}

/** Ignores the navigator's props, so that a navigation does not render the whole screen again. */
export const WorkspaceScreen = memo(Workspace, () => true);
