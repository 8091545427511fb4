import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits an offset so that the scaled content still covers a viewport of `length`. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills its parent. Its content zooms by pinch or double tap, and pans while zoomed. */
export function ZoomView({ children }: PropsWithChildren): ReactNode {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, size.get().width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, size.get().height, scale.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), size.get().width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), size.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureHandlerRootView
      style={styles.viewport}
      onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
    >
      <GestureDetector gesture={gesture}>
        <Animated.View collapsable={false} style={styles.viewport}>
          <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
