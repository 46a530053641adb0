import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isLive } from '../../../data/selectors';
import { useTheme } from '../../../design/theme';
import { t } from '../../../i18n';
import { useIncomingFiles } from '../../../platform/files/useIncomingFiles';
import { View } from '../../../platform/View';
import { useDatabaseState, useRuntime } from '../../../runtime/RuntimeContext';
import { attachFiles, getAttachingStore } from '../attachFiles';
import { AttachmentThumbnail } from './AttachmentThumbnail';
import { DropTarget } from './DropTarget';

interface AttachmentStripProps {
  noteId: string;
  /** False in an Editor that is mounted but hidden. */
  isActive: boolean;
}

/** The note's thumbnails; nothing when it has none. It also takes pasted and dropped files. */
export const AttachmentStrip = memo(function AttachmentStrip({
  noteId,
  isActive,
}: AttachmentStripProps): ReactNode {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const attachments = useDatabaseState(
    useShallow((state) => state.contents.get(noteId)?.attachments.filter(isLive) ?? []),
  );
  const isAttaching = useStore(getAttachingStore(runtime), ({ jobs }) =>
    jobs.some((job) => job.noteId === noteId),
  );
  const isDragging = useIncomingFiles(
    useIsFocused() && isActive,
    (files) => void attachFiles(runtime, noteId, files),
  );

  const scrollRef = useRef<ScrollView>(null);
  const shouldRevealEnd = useRef(false);
  useEffect(() => {
    shouldRevealEnd.current ||= isAttaching;
  }, [isAttaching]);

  if (isDragging)
    return <DropTarget label={t('attachments.dropHere')} className="mx-4 my-2 h-14" />;
  if (attachments.length === 0 && !isAttaching) return null;
  return (
    <View role="group" aria-label={t('attachments.title')}>
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="always"
        contentContainerClassName="gap-2 px-4 py-2"
        onContentSizeChange={() => {
          if (shouldRevealEnd.current) scrollRef.current?.scrollToEnd({ animated: false });
          shouldRevealEnd.current = isAttaching;
        }}
      >
        {attachments.map((attachment) => (
          <AttachmentThumbnail key={attachment.id} attachment={attachment} />
        ))}
        {isAttaching && (
          <View className="h-14 w-14 items-center justify-center rounded-control bg-surface">
            <ActivityIndicator aria-label={t('attachments.attaching')} color={colors.primary} />
          </View>
        )}
      </ScrollView>
    </View>
  );
});
