import { startTransition, useEffect, useState } from 'react';

/** Returns true until the calling component has been painted once. */
export function useIsFirstFrame(): boolean {
  const [isFirstFrame, setIsFirstFrame] = useState(true);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => startTransition(() => setIsFirstFrame(false)));
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isFirstFrame;
}
