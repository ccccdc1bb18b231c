import {
  createSquare,
  getFitCamera,
  getMaxScale,
  mergeBoxes,
  type Box,
  type Camera,
  type MapScene,
  type Point,
  type ScaleRange,
  type Size,
} from '@raseef/shared';
import { spacing } from '../../../theme/tokens';

interface MapLayout {
  size: Size;
  statusBarHeight: number;
  sheetHeight: number;
  routeCardHeight: number | undefined;
}

interface Framing {
  /** The middle of the area between the status bar and the collapsed sheet. */
  centre: Point;
  fitCamera: Camera;
  panBounds: Box;
  scaleRange: ScaleRange;
}

const MARGIN = spacing.md;
const CONTROLS_WIDTH = 48 + spacing.md;

export function getFraming(
  scene: MapScene,
  { size, statusBarHeight, sheetHeight, routeCardHeight }: MapLayout,
): Framing {
  const width = size.width - 2 * MARGIN;
  const height = size.height - statusBarHeight - sheetHeight - 2 * MARGIN;
  // Unlike the whole network, a route can reach any corner, so it is kept clear of the controls.
  const covered =
    routeCardHeight === undefined
      ? { top: 0, right: 0 }
      : { top: routeCardHeight + MARGIN, right: CONTROLS_WIDTH };
  const { x, y, scale } = getFitCamera(scene, {
    width: width - covered.right,
    height: height - covered.top,
  });
  const { left, top, right, bottom } = scene.bounds;
  const fitCamera = { x: x + covered.right / 2 / scale, y: y - covered.top / 2 / scale, scale };
  return {
    centre: { x: size.width / 2, y: statusBarHeight + MARGIN + height / 2 },
    fitCamera,
    panBounds: mergeBoxes([scene.bounds, createSquare(0, fitCamera)]),
    scaleRange: {
      min: Math.min(scale, width / (right - left), height / (bottom - top)),
      max: getMaxScale(scene),
    },
  };
}
