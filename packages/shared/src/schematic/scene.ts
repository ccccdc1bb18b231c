import { getAdjacentPairs, getLocalized, type Bundle } from '../bundle';
import { getChangeStationIds, getPathStationIds } from '../routing';
import { getStepFreeStatus } from '../service';
import { createBadges } from './badges';
import type { Obstacle } from './clearance';
import { getDiagram, type DiagramNode } from './diagram';
import { createSquare, mergeBoxes, type Box, type Point } from './geometry';
import { placeLabel, type LabelRequest } from './labels';
import { placeRiverLabels } from './river-labels';
import type { MapMark, MapScene, MapSceneOptions } from './scene-types';
import { createStrokes } from './strokes';
import { SYMBOL_SIZES } from './symbols';

function getMarkKind(
  { station, exits }: DiagramNode,
  routeIds: readonly string[],
  { service }: MapSceneOptions,
): MapMark['kind'] {
  if (service.closedStationIds.has(station.id)) return 'closed';
  if (station.id === routeIds[0]) return 'origin';
  if (station.id === routeIds[routeIds.length - 1]) return 'destination';
  if (station.isInterchange || station.lineIds.length > 1) return 'interchange';
  return exits.length > 2 ? 'fork' : 'stop';
}

function createMark(
  node: DiagramNode,
  routeIds: readonly string[],
  options: MapSceneOptions,
): MapMark {
  const kind = getMarkKind(node, routeIds, options);
  return {
    stationId: node.station.id,
    point: node.point,
    radius: kind === 'stop' ? SYMBOL_SIZES.stopRadius : SYMBOL_SIZES.interchangeRadius,
    kind,
    colour: node.exits[0]?.line.colour,
    isDimmed: routeIds.length > 0 && !routeIds.includes(node.station.id),
    isSelected: node.station.id === options.selectedStationId,
  };
}

function createObstacle(box: Box, from: Point, to = from): Obstacle {
  return { from, to, box, minZoom: 0 };
}

function getObstacles({
  strokes,
  marks,
  badges,
}: Pick<MapScene, 'strokes' | 'marks' | 'badges'>): Obstacle[] {
  const lineBox = createSquare(SYMBOL_SIZES.lineWidth / 2);
  return [
    ...strokes
      .flatMap(({ points }) => getAdjacentPairs(points))
      .map(([from, to]) => createObstacle(lineBox, from, to)),
    ...marks.map(({ point, radius }) => createObstacle(createSquare(radius), point)),
    ...badges.map(({ point, offset }) =>
      createObstacle(createSquare(SYMBOL_SIZES.badgeRadius, offset), point),
    ),
  ];
}

export function createMapScene(bundle: Bundle, options: MapSceneOptions): MapScene {
  const { nodes, tracks, rivers } = getDiagram(bundle);
  const { route = [], service, language, isStepFreeOnly } = options;
  const routeIds = getPathStationIds(route);
  const legEndIds = [routeIds[0], routeIds[routeIds.length - 1], ...getChangeStationIds(route)];

  const symbols = nodes.map((node) => {
    const mark = createMark(node, routeIds, options);
    const badges = createBadges(node, mark.radius, mark.isDimmed);
    const isRequested = mark.isSelected || legEndIds.includes(mark.stationId);
    const isProminent = isRequested || mark.kind !== 'stop' || badges.length > 0;
    // Where labels compete, the route's ends and changes win, then its stops, then the rest.
    const priority = Number(isRequested) * 4 + Number(!mark.isDimmed) * 2 + Number(isProminent);
    return { ...node, mark, badges, isRequested, isProminent, priority };
  });
  const visibleSymbols = symbols
    .filter(
      ({ station, isRequested }) =>
        !isStepFreeOnly ||
        isRequested ||
        getStepFreeStatus(station, 'entry', service) === 'stepFree',
    )
    .sort((left, right) => right.priority - left.priority);
  const shapes = {
    strokes: createStrokes(tracks, options),
    marks: visibleSymbols.map(({ mark }) => mark),
    badges: symbols.flatMap(({ badges }) => badges),
  };
  const requests = visibleSymbols.map(({ station, exits, mark, isProminent }): LabelRequest => ({
    mark,
    isProminent,
    isThroughStop: exits.length === 2,
    isOnRoute: routeIds.includes(station.id),
    text: getLocalized(station, 'name', language),
    side: station.map?.labelSide,
  }));
  const obstacles = getObstacles(shapes);
  const labels = requests.map((request) => {
    const label = placeLabel(request, obstacles, options);
    obstacles.push({ ...createObstacle(label.box, label.mark.point), minZoom: label.minZoom });
    return label;
  });
  const bounds = mergeBoxes(nodes.map(({ point }) => createSquare(0, point)));

  return {
    ...shapes,
    bounds,
    labels,
    rivers,
    riverLabels: rivers.flatMap((river) => placeRiverLabels(river, obstacles)),
  };
}
