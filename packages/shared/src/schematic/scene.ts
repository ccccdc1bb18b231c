import { getAdjacentPairs, type Bundle } from '../bundle';
import type { Obstacle } from './clearance';
import { getDiagram } from './diagram';
import { createSquare, mergeBoxes, type Box, type Point } from './geometry';
import { placeLabel } from './labels';
import { placeRiverLabels } from './river-labels';
import type { MapScene, MapSceneOptions, MapStroke } from './scene-types';
import { createStationSymbols } from './station-symbols';
import { createStrokes } from './strokes';
import { SYMBOL_SIZES } from './symbols';

function createObstacle(
  { point, isDimmed }: { point: Point; isDimmed: boolean },
  box: Box,
  minZoom = 0,
): Obstacle {
  return { from: point, to: point, box, minZoom, isDimmed };
}

function createStrokeObstacles({ points, isDimmed }: MapStroke): Obstacle[] {
  const box = createSquare(SYMBOL_SIZES.lineWidth / 2);
  return getAdjacentPairs(points).map(([from, to]) => ({ from, to, box, minZoom: 0, isDimmed }));
}

export function createMapScene(bundle: Bundle, options: MapSceneOptions): MapScene {
  const { nodes, tracks, rivers } = getDiagram(bundle);
  const symbols = createStationSymbols(nodes, options);
  const visibleSymbols = symbols.filter(({ isHidden }) => !isHidden);
  const strokes = createStrokes(tracks, options);
  const marks = visibleSymbols.map(({ mark }) => mark);
  const badges = symbols.flatMap((station) => station.badges);

  const obstacles = [
    ...strokes.flatMap(createStrokeObstacles),
    ...marks.map((mark) => createObstacle(mark, createSquare(mark.radius))),
    ...badges.map((badge) =>
      createObstacle(badge, createSquare(SYMBOL_SIZES.badgeRadius, badge.offset)),
    ),
  ];
  const labels = visibleSymbols.map((request) => {
    // The ends of a route must be named, even if that covers a part of the dimmed network.
    const avoided = request.isFocused ? obstacles.filter(({ isDimmed }) => !isDimmed) : obstacles;
    const label = placeLabel(request, avoided, options);
    obstacles.push(createObstacle(label.mark, label.box, label.minZoom));
    return label;
  });

  return {
    bounds: mergeBoxes(nodes.map(({ point }) => createSquare(0, point))),
    rivers,
    riverLabels: rivers.flatMap((river) => placeRiverLabels(river, obstacles)),
    strokes,
    marks,
    badges,
    labels,
  };
}
