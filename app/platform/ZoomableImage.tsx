import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../design/tokens';

export interface ZoomableImageProps {
  uri: string;
  label: string;
  onError?: () => void;
}

interface Zoom {
  scale: number;
  x: number;
  y: number;
}

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;

/** Fits an image into its parent. A pinch or a double tap zooms, and a drag pans. */
export function ZoomableImage({ uri, label, onError }: ZoomableImageProps): ReactNode {
  const size = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  function keepInView({ scale, x, y }: Zoom): Zoom {
    'worklet';
    const maxX = ((scale - 1) * size.get().width) / 2;
    const maxY = ((scale - 1) * size.get().height) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Returns the zoom at `scale` that leaves the point (`focusX`, `focusY`) of the view in place. */
  function zoomAround(scale: number, focusX: number, focusY: number): Zoom {
    'worklet';
    const ratio = scale / zoom.get().scale;
    return keepInView({
      scale,
      x: zoom.get().x * ratio + (focusX - size.get().width / 2) * (1 - ratio),
      y: zoom.get().y * ratio + (focusY - size.get().height / 2) * (1 - ratio),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(zoomAround(clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE), focalX, focalY));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = zoom.get();
        zoom.set(keepInView({ scale, x: x + changeX, y: y + changeY }));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(16)
      .onEnd(({ x, y }) => {
        const target = zoomAround(zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y);
        zoom.set(withTiming({ ...target }, { duration: MOTION_DURATION_MS }));
      }),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            alt={label}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="scale"
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
