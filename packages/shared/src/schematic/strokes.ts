import { getLegSegmentKeys } from '../routing';
import type { Track } from './diagram';
import { simplifyPolyline } from './geometry';
import type { MapSceneOptions, MapStroke } from './scene-types';

/** Joins consecutive tracks that look alike, so that a straight stretch is drawn as one shape. */
export function createStrokes(
  tracks: readonly Track[],
  { route, service }: MapSceneOptions,
): MapStroke[] {
  const routeKeys = new Set(route?.flatMap(getLegSegmentKeys));
  const strokes: MapStroke[] = [];
  tracks.forEach(({ key, line, fromId, points }, index) => {
    const isClosed = service.closedSegmentKeys.has(key);
    const isDimmed = route !== undefined && !routeKeys.has(key);
    const [previousTrack, stroke] = [tracks[index - 1], strokes[strokes.length - 1]];
    const isConnected = previousTrack?.line === line && previousTrack.toId === fromId;
    if (isConnected && stroke?.isClosed === isClosed && stroke.isDimmed === isDimmed) {
      stroke.points.push(...points);
    } else {
      strokes.push({ colour: line.colour, points: [...points], isClosed, isDimmed });
    }
  });
  return strokes
    .map((stroke) => ({ ...stroke, points: simplifyPolyline(stroke.points) }))
    .sort((left, right) => Number(right.isDimmed) - Number(left.isDimmed));
}
