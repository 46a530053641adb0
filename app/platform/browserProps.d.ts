import type { KeyboardEvent, WheelEvent } from 'react';
import 'react-native';

/** Props that react-native-web forwards to the DOM and that phones ignore. */
declare module 'react-native' {
  interface ViewProps {
    inert?: boolean;
    dataSet?: Record<string, string | undefined>;
    onContextMenu?: (event: { preventDefault(): void }) => void;
    onKeyDown?: (event: KeyboardEvent) => void;
    onWheel?: (event: WheelEvent) => void;
    'aria-current'?: boolean | 'page';
    'aria-invalid'?: boolean;
  }

  interface TextProps {
    'aria-level'?: number;
  }
}
