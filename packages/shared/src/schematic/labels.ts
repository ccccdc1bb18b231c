import type { LabelSide } from '../bundle';
import { getClearZoom, type Obstacle } from './clearance';
import type { Box, Point, Size } from './geometry';
import type { MapLabel, MapMark, MapSceneOptions } from './scene-types';
import { SIDE_DIRECTIONS, SYMBOL_SIZES } from './symbols';

export interface LabelRequest {
  mark: MapMark;
  text: string;
  side: LabelSide | undefined;
  tier: 'prominent' | 'onRoute' | 'other';
  /** One line passes through, with no end, fork or crossing. */
  isThroughStop: boolean;
}

interface Anchor {
  direction: Point;
  gap: Point;
}

type TextMetrics = Pick<MapSceneOptions, 'measureText' | 'textScale'>;

/** A label may show from `earliest`. It leaves its designed side if that is not clear by `latest`. */
const ZOOM_RANGES: Record<LabelRequest['tier'], { earliest: number; latest: number }> = {
  prominent: { earliest: 0.56, latest: 0.7 },
  onRoute: { earliest: 1.07, latest: 2.3 },
  other: { earliest: 1.42, latest: 2.3 },
};
const WRAP_WIDTH = 72;
const WRAP_WIDTH_WHEN_CENTRED = 50;
const MARK_GAP = 3.5;
const EXTRA_GAP = 7;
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

function wrapText({ text, side, tier }: LabelRequest, { measureText }: TextMetrics): string[] {
  const isProminent = tier === 'prominent';
  const isCentred = side === 'top' || side === 'bottom';
  if (!isProminent && !isCentred) return [text];
  const maxWidth = isCentred ? WRAP_WIDTH_WHEN_CENTRED : WRAP_WIDTH;
  return measureText(text, isProminent) > maxWidth ? splitInTwo(text) : [text];
}

function isDiagonal({ x, y }: Point): boolean {
  return x !== 0 && y !== 0;
}

function createAnchor(direction: Point, { mark, tier }: LabelRequest, extraGap = 0): Anchor {
  // Beside a terminus, a label must also pass the line's badge.
  const radius = tier === 'prominent' ? SYMBOL_SIZES.interchangeRadius : mark.radius;
  const gap = extraGap + (isDiagonal(direction) ? mark.radius + CORNER_GAP : radius + MARK_GAP);
  return { direction, gap: { x: gap, y: gap } };
}

function createDesignedAnchor(side: LabelSide, request: LabelRequest): Anchor {
  const direction = SIDE_DIRECTIONS[side];
  const isOnDiagonalLine = request.isThroughStop && isDiagonal(direction);
  return isOnDiagonalLine
    ? { direction, gap: DIAGONAL_LINE_GAP }
    : createAnchor(direction, request);
}

function getLabelBox({ direction, gap }: Anchor, { width, height }: Size): Box {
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
  const { mark, side, tier } = request;
  const { earliest, latest } = ZOOM_RANGES[tier];
  const isProminent = tier === 'prominent';
  const rowHeight = SYMBOL_SIZES.rowHeight * metrics.textScale;
  const rows = wrapText(request, metrics).map((text) => ({
    text,
    width: metrics.measureText(text, isProminent),
  }));
  const size = {
    width: Math.max(...rows.map((row) => row.width)),
    height: rows.length * rowHeight,
  };

  function placeAt(anchor: Anchor): MapLabel {
    const box = getLabelBox(anchor, size);
    return {
      mark,
      box,
      isProminent,
      minZoom: getClearZoom(mark.point, box, obstacles, earliest),
      rows: rows.map(({ text, width }, index) => ({
        text,
        x: box.left + ((size.width - width) * (1 - anchor.direction.x)) / 2,
        y: box.top + (index + 0.5) * rowHeight,
      })),
    };
  }

  function placeOnEachSide(extraGap: number): MapLabel[] {
    return Object.values(SIDE_DIRECTIONS).map((direction) =>
      placeAt(createAnchor(direction, request, extraGap)),
    );
  }

  const candidates = side ? [placeAt(createDesignedAnchor(side, request))] : [];
  const isClearBy = (zoom: number): boolean => candidates.some(({ minZoom }) => minZoom <= zoom);
  if (!isClearBy(latest * metrics.textScale)) candidates.push(...placeOnEachSide(0));
  if (!isClearBy(ZOOM_RANGES.other.latest)) candidates.push(...placeOnEachSide(EXTRA_GAP));
  return candidates.reduce((best, label) => (label.minZoom < best.minZoom ? label : best));
}
