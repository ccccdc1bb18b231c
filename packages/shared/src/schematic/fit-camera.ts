import { getMapZoom, projectBox, type Camera } from './camera';
import { createSquare, mergeBoxes, type Box, type Size } from './geometry';
import type { MapScene } from './scene-types';
import { SYMBOL_SIZES } from './symbols';

const MIN_FIT_SCALE = 0.01;
/** Close enough for every label of a designed schematic to show. */
const CLOSE_UP_SCALE = 3;
const BISECTION_COUNT = 14;

function getExtent({ marks, badges, labels }: MapScene, scale: number): Box {
  const camera = { x: 0, y: 0, scale };
  const zoom = getMapZoom(scale);
  return mergeBoxes([
    ...marks
      .filter((mark) => !mark.isDimmed)
      .map(({ point, radius }) => projectBox(camera, point, createSquare(radius))),
    ...badges
      .filter((badge) => !badge.isDimmed)
      .map(({ point, offset }) =>
        projectBox(camera, point, createSquare(SYMBOL_SIZES.badgeRadius, offset)),
      ),
    ...labels
      .filter(({ mark, minZoom }) => !mark.isDimmed && zoom >= minZoom)
      .map(({ mark, box }) => projectBox(camera, mark.point, box)),
  ]);
}

/** The closest camera that shows everything that is not dimmed, with its visible labels. */
export function getFitCamera(scene: MapScene, viewport: Size): Camera {
  let [scale, tooLargeScale] = [MIN_FIT_SCALE, CLOSE_UP_SCALE];
  for (let step = 0; step < BISECTION_COUNT; step += 1) {
    const candidate = (scale + tooLargeScale) / 2;
    const { left, top, right, bottom } = getExtent(scene, candidate);
    if (right - left <= viewport.width && bottom - top <= viewport.height) scale = candidate;
    else tooLargeScale = candidate;
  }
  const { left, top, right, bottom } = getExtent(scene, scale);
  return { x: (left + right) / 2 / scale, y: (top + bottom) / 2 / scale, scale };
}

/** A close-up of the selected station, or undefined when there is none. */
export function getSelectionCamera({ marks }: MapScene): Camera | undefined {
  const mark = marks.find(({ isSelected }) => isSelected);
  return mark && { ...mark.point, scale: CLOSE_UP_SCALE };
}
