import { useEffect, useState } from 'react';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getAttachmentFiles } from './attachmentFiles';

/** Opens the file while the component is mounted. `uri` is null until then, or when it is missing. */
export function useAttachmentUri(localUri: string | null): {
  uri: string | null;
  isMissing: boolean;
} {
  const files = getAttachmentFiles(useRuntime());
  const [result, setResult] = useState<{ localUri: string; uri: string | null }>();

  useEffect(() => {
    if (localUri === null) return undefined;
    let isCurrent = true;
    const handlePromise = files.openFile(localUri).catch(() => null);
    void handlePromise.then(
      (handle) => isCurrent && setResult({ localUri, uri: handle?.uri ?? null }),
    );
    return () => {
      isCurrent = false;
      void handlePromise.then((handle) => handle?.release());
    };
  }, [files, localUri]);

  if (result?.localUri !== localUri) return { uri: null, isMissing: false };
  return { uri: result.uri, isMissing: result.uri === null };
}
