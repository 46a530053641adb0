import type { ReactNode } from 'react';
import { PressArea, type PressAreaProps } from '../platform/PressArea';
import { playHaptic } from '../platform/touchInput';

const FEEDBACK_CLASSES = {
  highlight: 'hover:bg-hover active:bg-pressed',
  opacity: 'hover:opacity-95 active:opacity-70',
  none: '',
};

export interface TouchableProps extends PressAreaProps {
  /** `highlight` tints the background; a control with a background of its own uses `opacity`. */
  feedback?: keyof typeof FEEDBACK_CLASSES;
  /** Called on long-press, right-click and the menu key. */
  onMenu?: () => void;
}

export function Touchable({
  feedback = 'highlight',
  onMenu,
  className = '',
  ...props
}: TouchableProps): ReactNode {
  const menuProps: PressAreaProps | undefined = onMenu && {
    onLongPress() {
      playHaptic('longPress');
      onMenu();
    },
    onContextMenu(event) {
      event.preventDefault();
      onMenu();
    },
  };
  return (
    <PressArea
      {...menuProps}
      {...props}
      className={`${props.disabled ? 'opacity-40' : FEEDBACK_CLASSES[feedback]} ${className}`}
    />
  );
}
