import type { LabelSide } from '../bundle';
import { getItemAt } from '../collections';
import { getClearZoom, isWithinReach, type Obstacle } from './clearance';
import type { Box, Point, Size } from './geometry';
import type { MapLabel, MapMark, MapSceneOptions } from './scene-types';
import { SIDE_DIRECTIONS, SYMBOL_SIZES } from './symbols';

export interface LabelRequest {
  mark: MapMark;
  text: string;
  side: LabelSide | undefined;
  isProminent: boolean;
  /** One line passes through, with no end, fork or crossing. */
  isThroughStop: boolean;
  isOnRoute: boolean;
}

type TextMetrics = Pick<MapSceneOptions, 'measureText' | 'textScale'>;

/** The first zoom at which a label may show. */
const EARLIEST_ZOOMS = { prominent: 0.6, onRoute: 1.07, other: 1.42 };
/** A label leaves its designed side when that side needs this many times its earliest zoom. */
const MAX_DELAY_FACTOR = 1.5;
const WRAP_WIDTH = 72;
const WRAP_WIDTH_WHEN_CENTRED = 50;
const MARK_GAP = 3.5;
const CORNER_GAP = SYMBOL_SIZES.clearance + 0.05;
/** On a diagonal line a label stays nearly level with its own stop, not with the next one. */
const DIAGONAL_LINE_GAP = { x: 10, y: -3 };

/** Breaks an Arabic name after its head noun, and any other at the space nearest to its middle. */
function splitInTwo(text: string): string[] {
  const idealIndex = /^[ء-ي]/.test(text) ? 0 : text.length / 2;
  const [index] = [...text.matchAll(/ /g)]
    .map((match) => match.index)
    .sort((left, right) => Math.abs(left - idealIndex) - Math.abs(right - idealIndex));
  return index === undefined ? [text] : [text.slice(0, index), text.slice(index + 1)];
}

function wrapText(
  { text, side, isProminent }: LabelRequest,
  { measureText }: TextMetrics,
): string[] {
  const isCentred = side === 'top' || side === 'bottom';
  if (!isProminent && !isCentred) return [text];
  const maxWidth = isCentred ? WRAP_WIDTH_WHEN_CENTRED : WRAP_WIDTH;
  return measureText(text, isProminent) > maxWidth ? splitInTwo(text) : [text];
}

function getEarliestZoom({ isProminent, isOnRoute }: LabelRequest): number {
  if (isProminent) return EARLIEST_ZOOMS.prominent;
  return isOnRoute ? EARLIEST_ZOOMS.onRoute : EARLIEST_ZOOMS.other;
}

function getGap(direction: Point, { mark, isProminent, isThroughStop }: LabelRequest): Point {
  const isDiagonal = direction.x !== 0 && direction.y !== 0;
  if (isDiagonal && isThroughStop) return DIAGONAL_LINE_GAP;
  // Beside a terminus, a label must also pass the line's badge.
  const radius = isProminent ? SYMBOL_SIZES.interchangeRadius : mark.radius;
  const gap = isDiagonal ? mark.radius + CORNER_GAP : radius + MARK_GAP;
  return { x: gap, y: gap };
}

function getLabelBox(direction: Point, { width, height }: Size, gap: Point): Box {
  const left = direction.x * (gap.x + width / 2) - width / 2;
  const top = direction.y * (gap.y + height / 2) - height / 2;
  return { left, top, right: left + width, bottom: top + height };
}

/** Puts a label on its station's side, and finds the zoom from which it is clear of `obstacles`. */
export function placeLabel(
  request: LabelRequest,
  obstacles: readonly Obstacle[],
  metrics: TextMetrics,
): MapLabel {
  const { mark, side, isProminent } = request;
  const earliest = getEarliestZoom(request);
  const rowHeight = SYMBOL_SIZES.rowHeight * metrics.textScale;
  const rows = wrapText(request, metrics).map((text) => ({
    text,
    width: metrics.measureText(text, isProminent),
  }));
  const size = {
    width: Math.max(...rows.map((row) => row.width)),
    height: rows.length * rowHeight,
  };
  const margin = SYMBOL_SIZES.interchangeRadius + MARK_GAP + SYMBOL_SIZES.clearance;
  const reach = { x: size.width + margin, y: size.height + margin };
  const nearby = obstacles.filter((obstacle) =>
    isWithinReach(mark.point, reach, earliest, obstacle),
  );

  function placeTowards(direction: Point): MapLabel {
    const box = getLabelBox(direction, size, getGap(direction, request));
    return {
      mark,
      box,
      isProminent,
      minZoom: Math.max(earliest, getClearZoom(mark.point, box, nearby)),
      rows: rows.map(({ text, width }, index) => ({
        text,
        x: box.left + ((size.width - width) * (1 - direction.x)) / 2,
        y: box.top + (index + 0.5) * rowHeight,
      })),
    };
  }

  const designed = side ? [placeTowards(SIDE_DIRECTIONS[side])] : [];
  if (designed[0] && designed[0].minZoom <= earliest * MAX_DELAY_FACTOR) return designed[0];
  const candidates = [...designed, ...Object.values(SIDE_DIRECTIONS).map(placeTowards)];
  return getItemAt(
    candidates.sort((left, right) => left.minZoom - right.minZoom),
    0,
  );
}
