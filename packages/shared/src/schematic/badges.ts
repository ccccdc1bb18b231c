import { groupItems } from '../collections';
import type { DiagramNode } from './diagram';
import type { Point } from './geometry';
import type { MapBadge } from './scene-types';
import { SIDE_DIRECTIONS, SYMBOL_SIZES } from './symbols';

const BADGE_GAP = 3;

function getDirectionAngle({ x, y }: Point): number {
  return Math.atan2(y, x);
}

/** The compass direction that is furthest from all of `occupiedAngles`. */
function findFreeAngle(occupiedAngles: readonly number[]): number {
  const getProximity = (angle: number): number =>
    Math.max(...occupiedAngles.map((occupied) => Math.cos(angle - occupied)));
  return Object.values(SIDE_DIRECTIONS)
    .map(getDirectionAngle)
    .reduce((best, angle) => (getProximity(angle) < getProximity(best) ? angle : best));
}

/** A badge for each line that ends at `node`: beyond the end, or else on a free side. */
export function createBadges(
  { station, point, exits }: DiagramNode,
  markRadius: number,
  isDimmed: boolean,
): MapBadge[] {
  const occupiedAngles = exits.map((exit) => exit.angle);
  const labelSide = station.map?.labelSide;
  if (labelSide && exits.length > 1)
    occupiedAngles.push(getDirectionAngle(SIDE_DIRECTIONS[labelSide]));
  const distance = markRadius + BADGE_GAP + SYMBOL_SIZES.badgeRadius;

  return [...groupItems(exits, (exit) => exit.line)].flatMap(([line, lineExits]) => {
    if (lineExits.length > 1) return [];
    const angle = findFreeAngle(occupiedAngles);
    occupiedAngles.push(angle);
    const offset = { x: Math.cos(angle) * distance, y: Math.sin(angle) * distance };
    return [{ point, offset, text: String(line.number), colour: line.colour, isDimmed }];
  });
}
