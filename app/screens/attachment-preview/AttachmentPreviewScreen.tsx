import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { isLive } from '../../data/selectors';
import { selectAttachment } from '../../features/attachments/attachmentCommands';
import { reportReadError } from '../../features/storage-status/reportReadError';
import { t } from '../../i18n';
import { navigateBack } from '../../navigation/navigationRef';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useDismissRequest } from '../../platform/useDismissRequest';
import { useDatabaseState, useRuntime } from '../../runtime/RuntimeContext';
import { AttachmentPreview } from './components/AttachmentPreview';

export function AttachmentPreviewScreen({ route }: ScreenProps<'AttachmentPreview'>): ReactNode {
  const { noteId, attachmentId } = route.params;
  const { database } = useRuntime();
  const attachment = useDatabaseState((state) =>
    selectAttachment(state, { id: attachmentId, noteId }),
  );
  const [isLoaded, setIsLoaded] = useState(false);
  const isFocused = useIsFocused();
  useDismissRequest(isFocused, navigateBack);
  useEffect(() => {
    void database.loadContents([noteId]).then(() => setIsLoaded(true), reportReadError);
    return database.retainContents([noteId]);
  }, [database, noteId]);

  // After Remove, the attachment stays on screen for the closing transition.
  const isShown = attachment && (isLive(attachment) || !isFocused);
  return (
    <Screen>
      <ScreenHeader title={attachment?.fileName ?? t('attachments.title')} onClose={navigateBack} />
      {isShown && <AttachmentPreview key={attachmentId} attachment={attachment} />}
      {!isShown && isLoaded && (
        <EmptyState
          icon="trash-outline"
          title={t('attachments.removed')}
          message={t('attachments.removedDetail')}
        />
      )}
    </Screen>
  );
}
