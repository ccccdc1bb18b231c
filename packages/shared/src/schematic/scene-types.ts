import type { Language } from '../bundle';
import type { LegPath } from '../routing';
import type { ServiceState } from '../service';
import type { Box, Point } from './geometry';

// Every `point` is in diagram units and moves with the camera's scale. Radii, offsets and boxes are
// in symbol units, relative to their `point`, and keep nearly the same size on the screen.

export interface MapRiver {
  /** In diagram units. */
  width: number;
  points: Point[];
}

export interface MapRiverLabel {
  point: Point;
  angleDegrees: number;
  minZoom: number;
}

export interface MapStroke {
  colour: string;
  points: Point[];
  isClosed: boolean;
  isDimmed: boolean;
}

export interface MapMark {
  stationId: string;
  point: Point;
  radius: number;
  kind: 'stop' | 'fork' | 'interchange' | 'origin' | 'destination' | 'closed';
  /** Undefined for a station that no line serves. */
  colour: string | undefined;
  isDimmed: boolean;
  isSelected: boolean;
  minZoom: number;
}

/** A line's number at a terminus. */
export interface MapBadge {
  point: Point;
  offset: Point;
  text: string;
  colour: string;
  isDimmed: boolean;
}

export interface MapLabel {
  mark: MapMark;
  box: Box;
  /** Each row's left edge and vertical centre. */
  rows: (Point & { text: string })[];
  /** The label is shown from this zoom upwards, where it overlaps nothing. */
  minZoom: number;
  isProminent: boolean;
}

/** Everything that the network map draws, independent of the camera and the theme. */
export interface MapScene {
  /** Of all stations, in diagram units. */
  bounds: Box;
  rivers: MapRiver[];
  riverLabels: MapRiverLabel[];
  /** Dimmed strokes come first. */
  strokes: MapStroke[];
  marks: MapMark[];
  badges: MapBadge[];
  labels: MapLabel[];
}

export interface MapSceneOptions {
  language: Language;
  service: ServiceState;
  route?: readonly LegPath[];
  selectedStationId?: string;
  isStepFreeOnly: boolean;
  textScale: number;
  /** The width of one row, with `textScale` applied. */
  measureText(text: string, isProminent: boolean): number;
}
