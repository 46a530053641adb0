import { createLazyScreen } from '../createLazyScreen';
import type { RouteDefinitions } from '../routeTypes';

export type ScanRouteParams = {
  Scan: undefined;
  AttachmentPreview: { noteId: string; attachmentId: string };
};

export const scanRoutes: RouteDefinitions<ScanRouteParams> = {
  Scan: {
    component: createLazyScreen(
      async () => (await import('../../screens/scan/ScanScreen')).ScanScreen,
    ),
    presentation: 'modal',
    path: 'scan',
  },
  AttachmentPreview: {
    component: createLazyScreen(
      async () =>
        (await import('../../screens/attachment-preview/AttachmentPreviewScreen'))
          .AttachmentPreviewScreen,
    ),
    presentation: 'page',
    path: 'notes/:noteId/attachments/:attachmentId',
  },
};
