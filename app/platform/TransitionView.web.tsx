import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { FADE_DURATION_MS, MOTION_DURATION_MS } from '../design/tokens';
import type { TransitionViewProps } from './TransitionView';
import { View } from './View';

const TRANSITION = {
  transitionProperty: 'transform, opacity, background-color',
  transitionDuration: `${MOTION_DURATION_MS}ms`,
  transitionTimingFunction: 'ease-out',
} as ViewStyle;
const FADE_IN = { animation: `fade-in ${FADE_DURATION_MS}ms ease-out` } as ViewStyle;

export function TransitionView({
  isAnimated = true,
  fadesIn = false,
  style,
  ...props
}: TransitionViewProps): ReactNode {
  return <View {...props} style={[style, isAnimated && TRANSITION, fadesIn && FADE_IN]} />;
}
