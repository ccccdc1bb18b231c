import { getLocalized } from '../bundle';
import { getChangeStationIds, getPathStationIds } from '../routing';
import { getStepFreeStatus } from '../service';
import { createBadges } from './badges';
import type { DiagramNode } from './diagram';
import type { LabelRequest } from './labels';
import type { MapBadge, MapMark, MapSceneOptions } from './scene-types';
import { SYMBOL_SIZES } from './symbols';

interface StationSymbols extends LabelRequest {
  badges: MapBadge[];
  /** The selected station, or one at which the route starts, changes or ends. */
  isFocused: boolean;
  isHidden: boolean;
}

/** Below these zooms the marks of stops would touch, or would hide a closed section's dashes. */
const MIN_STOP_ZOOMS = { served: 0.55, unserved: 1.42 };

function getPriority({ isFocused, mark, tier }: StationSymbols): number {
  const criteria = [isFocused, !mark.isDimmed, mark.kind !== 'stop', tier === 'prominent'];
  return criteria.reduce((priority, isMet) => priority * 2 + Number(isMet), 0);
}

/** What to draw at each station, in the order in which labels claim space. */
export function createStationSymbols(
  nodes: readonly DiagramNode[],
  options: MapSceneOptions,
): StationSymbols[] {
  const { route = [], service, selectedStationId } = options;
  const routeIds = getPathStationIds(route);
  const [originId, destId] = [routeIds[0], routeIds[routeIds.length - 1]];
  const focusedIds = [selectedStationId, originId, destId, ...getChangeStationIds(route)];

  function getMarkKind({ station, exits }: DiagramNode): MapMark['kind'] {
    if (service.closedStationIds.has(station.id)) return 'closed';
    if (station.id === originId) return 'origin';
    if (station.id === destId) return 'destination';
    if (station.isInterchange || station.lineIds.length > 1) return 'interchange';
    return exits.length > 2 ? 'fork' : 'stop';
  }

  function createSymbols(node: DiagramNode): StationSymbols {
    const { station, point, exits } = node;
    const kind = getMarkKind(node);
    const isOnRoute = routeIds.includes(station.id);
    const isFocused = focusedIds.includes(station.id);
    const isServed = exits.some(({ key }) => !service.closedSegmentKeys.has(key));
    const mark: MapMark = {
      stationId: station.id,
      point,
      radius: kind === 'stop' ? SYMBOL_SIZES.stopRadius : SYMBOL_SIZES.interchangeRadius,
      kind,
      colour: exits[0]?.line.colour,
      isDimmed: route.length > 0 && !isOnRoute,
      isSelected: station.id === selectedStationId,
      minZoom: kind === 'stop' ? MIN_STOP_ZOOMS[isServed ? 'served' : 'unserved'] : 0,
    };
    const badges = createBadges(node, mark.radius, mark.isDimmed);
    const ordinaryTier = isOnRoute ? 'onRoute' : 'other';
    const isStepFree = getStepFreeStatus(station, 'entry', service) === 'stepFree';
    return {
      mark,
      badges,
      isFocused,
      isHidden: options.isStepFreeOnly && !isStepFree && !isFocused,
      text: getLocalized(station, 'name', options.language),
      side: station.map?.labelSide,
      tier: isFocused || kind !== 'stop' || badges.length > 0 ? 'prominent' : ordinaryTier,
      isThroughStop: exits.length === 2,
    };
  }

  return nodes.map(createSymbols).sort((left, right) => getPriority(right) - getPriority(left));
}
