import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type AccessibilityProps,
  type View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

export interface PressAreaProps
  extends
    AccessibilityProps,
    Pick<ViewProps, 'className' | 'testID' | 'onContextMenu' | 'onKeyDown'> {
  /** Only a desktop tells the second click of a mouse, and a key, from an ordinary press. */
  onPress?: (press: { isDoubleClick?: boolean; isKeyboard?: boolean }) => unknown;
  onPressIn?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  /** Desktop only. On Android, -1 would remove the click action that assistive tools use. */
  tabIndex?: 0 | -1;
  /** Desktop only: a press leaves the focus in its text field, as it always does on phones. */
  keepsFieldFocus?: boolean;
  /** Desktop only: makes this a link that opens in a new window. */
  href?: string;
  /** Desktop only; see `moveListFocus`. */
  isListItem?: true;
  /** Desktop only. */
  tooltip?: string;
  style?: Pick<ViewStyle, 'boxShadow'>;
  ref?: Ref<View>;
  children?: ReactNode;
}

export function PressArea({
  onPress,
  tabIndex: _tabIndex,
  tooltip: _tooltip,
  keepsFieldFocus: _keepsFieldFocus,
  isListItem: _isListItem,
  ...props
}: PressAreaProps): ReactNode {
  return <Pressable role="button" {...props} onPress={() => onPress?.({})} />;
}
