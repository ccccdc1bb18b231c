import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { layoutStyles } from '../../../components/ui/Layout';

interface ZoomableViewProps {
  /** Called with 1 for a swipe to the right and -1 for one to the left, while not zoomed. */
  onSwipe: (horizontalSign: number) => void;
  children: ReactNode;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

export function ZoomableView({ onSwipe, children }: ZoomableViewProps): ReactElement {
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateIntoBounds(targetScale: number): void {
    'worklet';
    const maxX = (size.get().width * (targetScale - 1)) / 2;
    const maxY = (size.get().height * (targetScale - 1)) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -maxX, maxX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxY, maxY)));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const ratio = clamp(scale.get() * scaleChange, 1, MAX_SCALE) / scale.get();
      // Keeps the point between the fingers still.
      offsetX.set(offsetX.get() * ratio + (focalX - size.get().width / 2) * (1 - ratio));
      offsetY.set(offsetY.get() * ratio + (focalY - size.get().height / 2) * (1 - ratio));
      scale.set(scale.get() * ratio);
    })
    .onEnd(() => animateIntoBounds(scale.get()));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, Math.sign(translationX));
      animateIntoBounds(scale.get());
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 2)
    .onEnd(() => animateIntoBounds(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) =>
            size.set({ width: layout.width, height: layout.height })
          }
          style={styles.viewport}
        >
          <Animated.View testID="zoomable-content" style={[layoutStyles.fill, contentStyle]}>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
