import type { LabelSide } from '../bundle';
import type { Point } from './geometry';

/** In symbol units: screen points before `getSymbolScale` is applied. */
export const SYMBOL_SIZES = {
  lineWidth: 4.6,
  stopRadius: 3.9,
  interchangeRadius: 6.6,
  badgeRadius: 8.5,
  fontSize: 11.5,
  rowHeight: 15,
  /** The least space between a label and anything else. */
  clearance: 1,
} as const;

/** In order of preference for a station that names no side. */
export const SIDE_DIRECTIONS: Record<LabelSide, Point> = {
  right: { x: 1, y: 0 },
  left: { x: -1, y: 0 },
  topRight: { x: 1, y: -1 },
  bottomRight: { x: 1, y: 1 },
  topLeft: { x: -1, y: -1 },
  bottomLeft: { x: -1, y: 1 },
  top: { x: 0, y: -1 },
  bottom: { x: 0, y: 1 },
};
