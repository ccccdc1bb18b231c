export {
  clampCamera,
  getMapZoom,
  getSymbolScale,
  zoomCamera,
  type Camera,
  type ScaleRange,
} from './camera';
export { getFitCamera, getMaxScale, getSelectionCamera } from './fit-camera';
export { createSquare, mergeBoxes, type Box, type Point, type Size } from './geometry';
export { findTouchedStationId } from './hit-test';
export { createMapScene } from './scene';
export type * from './scene-types';
export { SYMBOL_SIZES } from './symbols';
