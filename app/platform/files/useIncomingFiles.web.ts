import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import type { PickedFile } from './types';
import { wrapBrowserFile } from './web/blobHandle';

export const ACCEPTS_INCOMING_FILES = matchMedia('(pointer: fine)').matches;

const dropRegions = new Set<Node>();

/** Office apps copy a picture of the text with it. File managers copy names or paths with files. */
function isTextPaste(clipboard: DataTransfer): boolean {
  const text = clipboard.getData('text/plain').trim();
  return text !== '' && ![...clipboard.files].some((file) => text.endsWith(file.name));
}

export function useIncomingFiles(
  isEnabled: boolean,
  onFiles: (files: PickedFile[]) => void,
  regionRef?: RefObject<View | null>,
): boolean {
  const [isDragging, setIsDragging] = useState(false);
  const deliverFiles = useEffectEvent((files: FileList) =>
    onFiles([...files].map(wrapBrowserFile)),
  );

  useEffect(() => {
    if (!isEnabled) return undefined;
    const region = (regionRef?.current ?? undefined) as Node | undefined;
    if (region) dropRegions.add(region);
    // Moving between elements fires dragenter on the next before dragleave on the previous.
    let enteredTarget: EventTarget | null = null;
    function handleDrag(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      if (event.type === 'dragenter') enteredTarget = event.target;
      const hasLeft = event.type === 'dragleave' && event.target === enteredTarget;
      const isInRegion =
        [...dropRegions].find((node) => node.contains(event.target as Node)) === region;
      setIsDragging(isInRegion && event.type !== 'drop' && !hasLeft);
      if (isInRegion && event.type === 'drop') deliverFiles(event.dataTransfer.files);
    }
    function handlePaste(event: ClipboardEvent): void {
      if (!event.clipboardData?.files.length || isTextPaste(event.clipboardData)) return;
      event.preventDefault();
      event.stopPropagation();
      deliverFiles(event.clipboardData.files);
    }

    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    if (!regionRef) window.addEventListener('paste', handlePaste, options);
    for (const type of ['dragenter', 'dragover', 'dragleave', 'drop'] as const) {
      window.addEventListener(type, handleDrag, options);
    }
    return () => {
      controller.abort();
      if (region) dropRegions.delete(region);
      setIsDragging(false);
    };
  }, [isEnabled, regionRef]);
  return isDragging;
}
