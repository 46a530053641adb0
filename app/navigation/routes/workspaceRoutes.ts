import { EditorScreen } from '../../screens/editor/EditorScreen';
import { WorkspaceScreen } from '../../screens/workspace/WorkspaceScreen';
import { createLazyScreen } from '../createLazyScreen';
import type { RouteDefinitions } from '../routeTypes';

export type WorkspaceRouteParams = {
  Workspace: { tab?: string; note?: string } | undefined;
  Editor: { noteId: string };
  AllTabs: undefined;
  Archived: undefined;
  RecentlyDeleted: undefined;
};

export const workspaceRoutes: RouteDefinitions<WorkspaceRouteParams> = {
  Workspace: { component: WorkspaceScreen, presentation: 'main', path: '' },
  Editor: { component: EditorScreen, presentation: 'page', path: 'notes/:noteId' },
  AllTabs: {
    component: createLazyScreen(
      async () => (await import('../../screens/all-tabs/AllTabsScreen')).AllTabsScreen,
    ),
    presentation: 'modal',
    path: 'tabs',
  },
  Archived: {
    component: createLazyScreen(
      async () => (await import('../../screens/archived/ArchivedScreen')).ArchivedScreen,
    ),
    presentation: 'modal',
    path: 'archived',
  },
  RecentlyDeleted: {
    component: createLazyScreen(
      async () =>
        (await import('../../screens/recently-deleted/RecentlyDeletedScreen'))
          .RecentlyDeletedScreen,
    ),
    presentation: 'modal',
    path: 'recently-deleted',
  },
};
