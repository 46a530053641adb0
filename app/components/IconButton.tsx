import type { ReactNode } from 'react';
import type { ColorName } from '../design/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name and the tooltip. */
  label: string;
  size?: number;
  color?: ColorName | 'white';
}

export function IconButton({
  icon,
  label,
  size,
  color,
  className = '',
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      tooltip={label}
      {...props}
      className={`h-11 w-11 items-center justify-center rounded-control ${className}`}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
