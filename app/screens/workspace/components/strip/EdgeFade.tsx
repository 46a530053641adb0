import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTheme } from '../../../../design/theme';

export function EdgeFade({ edge }: { edge: 'left' | 'right' }): ReactNode {
  const { background } = useTheme().colors;
  const transparent = `${background}00`;
  return (
    <LinearGradient
      testID={`fade-${edge}`}
      colors={edge === 'left' ? [background, transparent] : [transparent, background]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={{
        position: 'absolute',
        top: 0,
        bottom: 0,
        [edge]: 0,
        width: 32,
        pointerEvents: 'none',
      }}
    />
  );
}
