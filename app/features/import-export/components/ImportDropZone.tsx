import { useIsFocused } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { t } from '../../../i18n';
import { useIncomingFiles } from '../../../platform/files/useIncomingFiles';
import { View } from '../../../platform/View';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { DropTarget } from '../../attachments/components/DropTarget';
import { importFiles } from '../importExport';

/** Imports the files that are dropped on `children`. */
export function ImportDropZone({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const regionRef = useRef<View>(null);
  const isDragging = useIncomingFiles(
    useIsFocused(),
    (files) => void importFiles(runtime, files),
    regionRef,
  );
  return (
    <View ref={regionRef} className="flex-1">
      {children}
      {isDragging && (
        <View pointerEvents="none" className="absolute inset-0 bg-background p-3">
          <DropTarget label={t('importExport.dropHere')} className="flex-1" />
        </View>
      )}
    </View>
  );
}
