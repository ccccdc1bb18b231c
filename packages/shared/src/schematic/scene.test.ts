import { describe, expect, it } from 'vitest';
import { createStarterBundle } from '../../testing';
import { getSegmentKey } from '../bundle';
import { createPlanner, getPathStationIds } from '../routing';
import { NORMAL_SERVICE } from '../service';
import { clampCamera, zoomCamera } from './camera';
import { getFitCamera, getSelectionCamera } from './fit-camera';
import { findTouchedStationId } from './hit-test';
import { createMapScene } from './scene';

const bundle = createStarterBundle();
const route = createPlanner(bundle).plan('maadi', 'dokki').trip.legs;
const VIEWPORT = { width: 336, height: 530 };
const SCALE_RANGE = { min: 0.5, max: 5 };

function createScene(options = {}, source = bundle) {
  return createMapScene(source, {
    language: 'en',
    service: NORMAL_SERVICE,
    isStepFreeOnly: false,
    textScale: 1,
    measureText: (text) => text.length * 6,
    ...options,
  });
}

const findMark = (scene, stationId) => scene.marks.find((mark) => mark.stationId === stationId);
const getIds = (marks) => marks.map((mark) => mark.stationId).sort();

describe('createMapScene', () => {
  it('numbers each end of each line', () => {
    expect(
      createScene()
        .badges.map((badge) => badge.text)
        .sort()
        .join(''),
    ).toBe('1122333');
  });

  it.each([
    ['maadi', 'stop'],
    ['sadat', 'interchange'],
    ['kit-kat', 'fork'],
  ])('marks %s as kind %s', (stationId, expectedKind) => {
    expect(findMark(createScene(), stationId).kind).toBe(expectedKind);
  });

  it('dims every station that is not on the route', () => {
    const brightMarks = createScene({ route }).marks.filter((mark) => !mark.isDimmed);
    expect(getIds(brightMarks)).toEqual(getPathStationIds(route).sort());
  });

  it('draws each leg as one stroke, over the dimmed strokes', () => {
    const { strokes } = createScene({ route });
    expect(strokes.findIndex((stroke) => !stroke.isDimmed)).toBe(strokes.length - route.length);
  });

  it('marks a closed station', () => {
    const service = { ...NORMAL_SERVICE, closedStationIds: new Set(['sadat']) };
    expect(findMark(createScene({ service }), 'sadat').kind).toBe('closed');
  });

  it('gives a closed section its own stroke', () => {
    const key = getSegmentKey({ lineId: 'line-1', fromId: 'sadat', toId: 'nasser' });
    const scene = createScene({
      service: { ...NORMAL_SERVICE, closedSegmentKeys: new Set([key]) },
    });
    expect(scene.strokes.filter((stroke) => stroke.isClosed)).toMatchObject([
      { points: [findMark(scene, 'sadat').point, findMark(scene, 'nasser').point] },
    ]);
  });

  it('keeps only confirmed step-free stations with a working elevator', () => {
    const surveys = { maadi: true, dokki: true, helwan: false };
    const stations = bundle.stations.map((station) => ({
      ...station,
      stepFreeEntry: surveys[station.id],
    }));
    const service = { ...NORMAL_SERVICE, elevatorOutStationIds: new Set(['dokki']) };
    const scene = createScene({ service, isStepFreeOnly: true }, createStarterBundle({ stations }));
    expect(getIds(scene.marks)).toEqual(['maadi']);
  });
});

describe('the camera', () => {
  it.each([
    ['the network', undefined],
    ['a route', route],
  ])('fits %s inside the viewport', (_name, legs) => {
    const scene = createScene({ route: legs });
    const { x, y, scale } = getFitCamera(scene, VIEWPORT);
    for (const { point } of scene.marks.filter((mark) => !mark.isDimmed)) {
      expect(Math.abs(point.x - x) * scale).toBeLessThan(VIEWPORT.width / 2);
      expect(Math.abs(point.y - y) * scale).toBeLessThan(VIEWPORT.height / 2);
    }
  });

  it('is closer to a route than to the network', () => {
    expect(getFitCamera(createScene({ route }), VIEWPORT).scale).toBeGreaterThan(
      1.5 * getFitCamera(createScene(), VIEWPORT).scale,
    );
  });

  it('keeps the point under the focus still while zooming', () => {
    expect(zoomCamera({ x: 0, y: 0, scale: 1 }, 2, { x: 100, y: -40 }, SCALE_RANGE)).toEqual({
      x: 50,
      y: -20,
      scale: 2,
    });
  });

  it.each([
    [100, SCALE_RANGE.max],
    [0.01, SCALE_RANGE.min],
  ])('limits a zoom by %d to scale %d', (factor, expectedScale) => {
    expect(zoomCamera({ x: 0, y: 0, scale: 1 }, factor, { x: 0, y: 0 }, SCALE_RANGE).scale).toBe(
      expectedScale,
    );
  });

  it('stays within the bounds', () => {
    const bounds = { left: -10, top: -20, right: 10, bottom: 20 };
    expect(clampCamera({ x: 99, y: -99, scale: 1 }, bounds)).toEqual({ x: 10, y: -20, scale: 1 });
  });
});

describe('findTouchedStationId', () => {
  const scene = createScene({ selectedStationId: 'wadi-hof' });

  it.each([
    ['near a mark', { x: -15, y: 10 }, 'wadi-hof'],
    ['on a label', { x: 70, y: 0 }, 'wadi-hof'],
    ['nearer to the next station', { x: 0, y: 30 }, 'helwan-university'],
    ['on empty space', { x: -80, y: 0 }, undefined],
  ])('resolves a touch %s', (_name, touch, expectedId) => {
    expect(findTouchedStationId(scene, getSelectionCamera(scene), touch)).toBe(expectedId);
  });
});
