import { getMapZoom, MAX_SYMBOL_SCALE, projectBox, type Camera } from './camera';
import { createSquare, mergeBoxes, type Box, type Size } from './geometry';
import type { MapLabel, MapScene } from './scene-types';
import { SYMBOL_SIZES } from './symbols';

const MIN_FIT_SCALE = 0.01;
const MAX_FIT_SCALE = 4;
/** Close enough for every label of a designed schematic to show. */
const CLOSE_UP_SCALE = 2.7;
const USUAL_MAX_SCALE = 5;
const SCALE_LIMIT = 16;
const ROUNDING_MARGIN = 1.01;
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
  let [scale, tooLargeScale] = [MIN_FIT_SCALE, MAX_FIT_SCALE];
  for (let step = 0; step < BISECTION_COUNT; step += 1) {
    const candidate = (scale + tooLargeScale) / 2;
    const { left, top, right, bottom } = getExtent(scene, candidate);
    if (right - left <= viewport.width && bottom - top <= viewport.height) scale = candidate;
    else tooLargeScale = candidate;
  }
  const { left, top, right, bottom } = getExtent(scene, scale);
  return { x: (left + right) / 2 / scale, y: (top + bottom) / 2 / scale, scale };
}

/** The least scale, from `minScale` upwards, at which all of `labels` that can ever show do so. */
function getScaleToShow(labels: readonly MapLabel[], minScale: number): number {
  const scales = labels.map(({ minZoom }) => minZoom * MAX_SYMBOL_SCALE * ROUNDING_MARGIN);
  return Math.max(minScale, ...scales.filter((scale) => scale <= SCALE_LIMIT));
}

/** How far the rider can zoom in. A crowded map goes further, until every station is named. */
export function getMaxScale({ labels }: MapScene): number {
  return getScaleToShow(labels, USUAL_MAX_SCALE);
}

/** A close-up of the selected station, or undefined when there is none. */
export function getSelectionCamera({ labels }: MapScene): Camera | undefined {
  const label = labels.find(({ mark }) => mark.isSelected);
  return label && { ...label.mark.point, scale: getScaleToShow([label], CLOSE_UP_SCALE) };
}
