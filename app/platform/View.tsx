import type { ComponentType, Ref } from 'react';
import { View as NativeView, type ViewProps as NativeViewProps } from 'react-native';

/** The props that both implementations of `View` accept. */
export interface ViewProps extends Pick<
  NativeViewProps,
  | Extract<keyof NativeViewProps, `aria-${string}`>
  | 'accessible'
  | 'children'
  | 'className'
  | 'collapsable'
  | 'inert'
  | 'onAccessibilityEscape'
  | 'onKeyDown'
  | 'onKeyDownCapture'
  | 'onPointerLeave'
  | 'onPointerMove'
  | 'onWheel'
  | 'pointerEvents'
  | 'role'
  | 'style'
  | 'tabIndex'
  | 'testID'
> {
  ref?: Ref<View>;
}

export type View = NativeView;
// eslint-disable-next-line @typescript-eslint/no-redeclare -- As in React Native, it also names the instance.
export const View = NativeView as ComponentType<ViewProps>;
