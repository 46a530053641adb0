import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useTheme } from '../../../../design/theme';

interface EdgeFadeProps {
  edge: 'left' | 'right';
  clippedEdges: StoreApi<{ left: boolean; right: boolean }>;
}

export const EdgeFade = memo(function EdgeFade({ edge, clippedEdges }: EdgeFadeProps): ReactNode {
  const { background } = useTheme().colors;
  if (!useStore(clippedEdges, (state) => state[edge])) return null;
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
});
