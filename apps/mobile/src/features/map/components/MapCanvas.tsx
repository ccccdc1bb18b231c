import type { Point } from '@raseef/shared';
import { Canvas, createPicture, Group, Picture } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { drawMap, type Drawing } from '../drawing/draw-map';
import type { MapCamera } from '../hooks/use-map-camera';

interface MapCanvasProps {
  drawing: Drawing;
  camera: MapCamera;
  width: number;
  height: number;
  /** Where the camera's point appears on the canvas. */
  centre: Point;
}

/** A pan moves the recorded picture, and records another only after this many screen points. */
const TILE_SIZE = 480;
/** A label can be on the screen while its station is this far outside. */
const LABEL_REACH = { x: 260, y: 70 };

export const MapCanvas = memo(function MapCanvas({
  drawing,
  camera,
  width,
  height,
  centre,
}: MapCanvasProps): ReactElement {
  const { x, y, inverseScale } = camera;
  const tileX = useDerivedValue(() => Math.round(x.get() / inverseScale.get() / TILE_SIZE));
  const tileY = useDerivedValue(() => Math.round(y.get() / inverseScale.get() / TILE_SIZE));

  const picture = useDerivedValue(() => {
    const scale = 1 / inverseScale.get();
    const area = {
      x: (tileX.get() - 0.5) * TILE_SIZE - centre.x,
      y: (tileY.get() - 0.5) * TILE_SIZE - centre.y,
      width: width + TILE_SIZE,
      height: height + TILE_SIZE,
    };
    const region = {
      left: (area.x - LABEL_REACH.x) / scale,
      top: (area.y - LABEL_REACH.y) / scale,
      right: (area.x + area.width + LABEL_REACH.x) / scale,
      bottom: (area.y + area.height + LABEL_REACH.y) / scale,
    };
    return createPicture((canvas) => drawMap(canvas, drawing, scale, region), area);
  });
  const transform = useDerivedValue(() => [
    { translateX: centre.x - x.get() / inverseScale.get() },
    { translateY: centre.y - y.get() / inverseScale.get() },
  ]);

  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
});
