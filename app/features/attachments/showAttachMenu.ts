import { showActionMenu } from '../../components/dialog/showActionMenu';
import { t } from '../../i18n';
import { pickDocuments, pickImages } from '../../platform/files/pickers';
import { ACCEPTS_INCOMING_FILES } from '../../platform/files/useIncomingFiles';
import type { AppRuntime } from '../../runtime/runtime';
import { attachFiles } from './attachFiles';
import { reportPickerError } from './reportPickerError';

export function showAttachMenu(runtime: AppRuntime, noteId: string): void {
  showActionMenu({
    title: t('attachments.menuTitle'),
    message: t(ACCEPTS_INCOMING_FILES ? 'attachments.menuHintDesktop' : 'attachments.menuHint'),
    actions: [
      {
        label: t('attachments.photo'),
        icon: 'image-outline',
        onPress: () =>
          pickImages({ allowsMultiple: true }).then(
            (files) => attachFiles(runtime, noteId, files, { requiresPhoto: true }),
            reportPickerError,
          ),
      },
      {
        label: t('attachments.file'),
        icon: 'document-outline',
        onPress: () =>
          pickDocuments().then((files) => attachFiles(runtime, noteId, files), reportPickerError),
      },
    ],
  });
}
