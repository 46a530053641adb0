import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';

interface HoverMenuButtonProps {
  label: string;
  onPress: () => void;
  /** Sets the size and position. */
  className: string;
}

/** For the mouse only; keyboards and screen readers open the same menu from the hovered control. */
export function HoverMenuButton({ label, onPress, className }: HoverMenuButtonProps): ReactNode {
  return (
    <Touchable
      testID="hover-menu"
      aria-hidden
      tabIndex={-1}
      tooltip={label}
      onPress={onPress}
      onMenu={onPress}
      className={`absolute items-center justify-center rounded-lg ${className}`}
    >
      <Icon name="ellipsis-horizontal" size={18} color="textMuted" />
    </Touchable>
  );
}
