import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { FADE_DURATION_MS, MOTION_DURATION_MS } from '../design/tokens';
import type { TransitionViewProps } from './TransitionView';

const styles = StyleSheet.create({
  transition: {
    transitionProperty: 'transform, opacity, background-color',
    transitionDuration: `${MOTION_DURATION_MS}ms`,
    transitionTimingFunction: 'ease-out',
  } as ViewStyle,
  fadeIn: {
    animationKeyframes: [{ from: { opacity: 0 } }],
    animationDuration: `${FADE_DURATION_MS}ms`,
    animationTimingFunction: 'ease-out',
  } as ViewStyle,
});

export function TransitionView({
  isAnimated = true,
  fadesIn = false,
  style,
  ...props
}: TransitionViewProps): ReactNode {
  return (
    <View {...props} style={[style, isAnimated && styles.transition, fadesIn && styles.fadeIn]} />
  );
}
