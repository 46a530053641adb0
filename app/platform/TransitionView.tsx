import type { ReactNode, Ref } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { FADE_DURATION_MS, MOTION_DURATION_MS } from '../design/tokens';
import type { ViewProps, View } from './View';

export interface TransitionViewProps extends Omit<ViewProps, 'className'> {
  /** False applies style changes immediately. */
  isAnimated?: boolean;
  /** Fades the view in when it mounts. */
  fadesIn?: boolean;
  ref?: Ref<View>;
}

const FADE_IN = { animationName: { from: { opacity: 0 } }, animationDuration: FADE_DURATION_MS };

/** Animates changes of transform, opacity and background colour on the UI thread. */
export function TransitionView({
  isAnimated = true,
  fadesIn = false,
  style,
  ...props
}: TransitionViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      {...props}
      style={[
        style,
        fadesIn && !isMotionReduced && FADE_IN,
        {
          transitionProperty: ['transform', 'opacity', 'backgroundColor'],
          transitionDuration: isAnimated && !isMotionReduced ? MOTION_DURATION_MS : 0,
          transitionTimingFunction: 'ease-out',
        },
      ]}
    />
  );
}
