import type { Camera, Point } from '@raseef/shared';
import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { ZOOM_STEP, type MapCamera } from './use-map-camera';

/** A single tap waits this long for a second one. */
const DOUBLE_TAP_DELAY_MS = 220;
const MAX_TAP_DISTANCE = 10;
const MAX_DOUBLE_TAP_DISTANCE = 40;

/** `onTap` receives the touch relative to `centre`. All other callbacks run on the UI thread. */
export function useMapGesture(
  camera: MapCamera,
  centre: Point,
  onTap: (touch: Point, camera: Camera) => void,
): ComposedGesture {
  return useMemo(() => {
    const { getCamera, stopMotion, panBy, startInertia, zoomBy, animateZoom } = camera;
    const getOffset = (x: number, y: number): Point => {
      'worklet';
      return { x: x - centre.x, y: y - centre.y };
    };
    const pan = Gesture.Pan()
      .averageTouches(true)
      .minDistance(MAX_TAP_DISTANCE)
      .onBegin(() => stopMotion())
      .onChange((event) => panBy({ x: event.changeX, y: event.changeY }))
      .onEnd((event) => startInertia({ x: event.velocityX, y: event.velocityY }));
    const pinch = Gesture.Pinch().onChange((event) =>
      zoomBy(event.scaleChange, getOffset(event.focalX, event.focalY)),
    );
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_DELAY_MS)
      .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
      .onStart((event) => animateZoom(ZOOM_STEP, getOffset(event.x, event.y)));
    const tap = Gesture.Tap()
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart((event) => scheduleOnRN(onTap, getOffset(event.x, event.y), getCamera()));
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, tap));
  }, [camera, centre, onTap]);
}
