import {
  clampCamera,
  zoomCamera,
  type Box,
  type Camera,
  type Point,
  type ScaleRange,
} from '@raseef/shared';
import { useMemo } from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** The camera as shared values. Every function is a worklet, and none causes a React render. */
export interface MapCamera {
  x: SharedValue<number>;
  y: SharedValue<number>;
  /** Animating this together with `x` and `y` keeps the focus of a zoom still; the scale would not. */
  inverseScale: SharedValue<number>;
  getCamera: () => Camera;
  stopMotion: () => void;
  animateTo: (camera: Camera) => void;
  /** Offsets and velocities are in screen points, and a focus is relative to the viewport's centre. */
  panBy: (offset: Point) => void;
  startInertia: (velocity: Point) => void;
  zoomBy: (factor: number, focus: Point) => void;
  animateZoom: (factor: number, focus: Point) => void;
}

export const ZOOM_STEP = 2;

const TIMING = { duration: 340, easing: Easing.out(Easing.cubic) };

export function useMapCamera(initial: Camera, bounds: Box, scaleRange: ScaleRange): MapCamera {
  const x = useSharedValue(initial.x);
  const y = useSharedValue(initial.y);
  const inverseScale = useSharedValue(1 / initial.scale);

  return useMemo((): MapCamera => {
    const getCamera = (): Camera => {
      'worklet';
      return { x: x.get(), y: y.get(), scale: 1 / inverseScale.get() };
    };
    const setCamera = (camera: Camera): void => {
      'worklet';
      x.set(camera.x);
      y.set(camera.y);
      inverseScale.set(1 / camera.scale);
    };
    const animateTo = (camera: Camera): void => {
      'worklet';
      x.set(withTiming(camera.x, TIMING));
      y.set(withTiming(camera.y, TIMING));
      inverseScale.set(withTiming(1 / camera.scale, TIMING));
    };
    const getZoomed = (factor: number, focus: Point): Camera => {
      'worklet';
      return clampCamera(zoomCamera(getCamera(), factor, focus, scaleRange), bounds);
    };

    return {
      x,
      y,
      inverseScale,
      getCamera,
      animateTo,
      stopMotion: () => {
        'worklet';
        for (const value of [x, y, inverseScale]) cancelAnimation(value);
      },
      panBy: (offset) => {
        'worklet';
        const { scale } = getCamera();
        const moved = clampCamera(
          { x: x.get() - offset.x / scale, y: y.get() - offset.y / scale, scale },
          bounds,
        );
        x.set(moved.x);
        y.set(moved.y);
      },
      startInertia: (velocity) => {
        'worklet';
        const { scale } = getCamera();
        x.set(withDecay({ velocity: -velocity.x / scale, clamp: [bounds.left, bounds.right] }));
        y.set(withDecay({ velocity: -velocity.y / scale, clamp: [bounds.top, bounds.bottom] }));
      },
      zoomBy: (factor, focus) => {
        'worklet';
        setCamera(getZoomed(factor, focus));
      },
      animateZoom: (factor, focus) => {
        'worklet';
        animateTo(getZoomed(factor, focus));
      },
    };
  }, [bounds, inverseScale, scaleRange, x, y]);
}
