import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { t } from '../i18n';
import type { ZoomableImageProps } from './ZoomableImage';

const ZOOM_SCALE = 3;

/** Fits an image into its parent. A click zooms in on that point, and the image then scrolls. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps): ReactNode {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [focus, setFocus] = useState<{ x: number; y: number } | null>(null);
  useLayoutEffect(() => {
    if (focus)
      scrollerRef.current?.scrollTo(focus.x * (ZOOM_SCALE - 1), focus.y * (ZOOM_SCALE - 1));
  }, [focus]);

  const isZoomed = focus !== null;
  const size = `${isZoomed ? ZOOM_SCALE * 100 : 100}%`;
  return (
    <div ref={scrollerRef} className="absolute inset-0 overflow-auto">
      <button
        type="button"
        aria-label={t(isZoomed ? 'attachments.zoomOut' : 'attachments.zoomIn', { name: label })}
        onClick={({ nativeEvent }) =>
          setFocus(isZoomed ? null : { x: nativeEvent.offsetX, y: nativeEvent.offsetY })
        }
        className={`block border-0 bg-transparent p-0 ${isZoomed ? 'cursor-zoom-out' : 'cursor-zoom-in'}`}
        style={{ width: size, height: size }}
      >
        <img
          alt=""
          src={uri}
          onError={onError}
          className={`pointer-events-none block h-full w-full ${isZoomed ? 'object-contain' : 'object-scale-down'}`}
        />
      </button>
    </div>
  );
}
