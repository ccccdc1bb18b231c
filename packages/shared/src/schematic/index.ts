export * from './camera';
export * from './fit-camera';
export { createSquare, mergeBoxes, type Box, type Point, type Size } from './geometry';
export * from './hit-test';
export { createMapScene } from './scene';
export type * from './scene-types';
export { SYMBOL_SIZES } from './symbols';
