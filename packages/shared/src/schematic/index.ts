export * from './camera';
export * from './fit-camera';
export type { Box, Point, Size } from './geometry';
export * from './hit-test';
export { createMapScene } from './scene';
export type * from './scene-types';
export { SYMBOL_SIZES } from './symbols';
