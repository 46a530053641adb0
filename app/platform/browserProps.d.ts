import type { KeyboardEvent, WheelEvent } from 'react';
import 'react-native';

/** Props that reach the DOM in a browser and that phones ignore. */
declare module 'react-native' {
  interface ViewProps {
    inert?: boolean;
    onContextMenu?: (event: { preventDefault(): void }) => void;
    onKeyDown?: (event: KeyboardEvent) => void;
    onKeyDownCapture?: (event: KeyboardEvent) => void;
    onWheel?: (event: WheelEvent) => void;
    'aria-current'?: boolean | 'page';
    'aria-invalid'?: boolean;
  }

  interface TextProps {
    'aria-level'?: number;
  }
}
