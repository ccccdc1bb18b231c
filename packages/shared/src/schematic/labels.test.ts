import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import initializeCanvasKit from 'canvaskit-wasm';
import { describe, expect, it } from 'vitest';
import { createStarterBundle } from '../../testing';
import { getAdjacentPairs, getLineRuns, LANGUAGES } from '../bundle';
import { createPlanner } from '../routing';
import { NORMAL_SERVICE } from '../service';
import { getMapZoom, projectBox } from './camera';
import { getFitCamera, getMaxScale, getSelectionCamera } from './fit-camera';
import { createSquare, getDistance, interpolatePoints } from './geometry';
import { createMapScene } from './scene';
import { SYMBOL_SIZES } from './symbols';

const canvasKit = await initializeCanvasKit();
const fonts = canvasKit.TypefaceFontProvider.Make();
for (const weight of ['400Regular', '600SemiBold']) {
  const asset = `@expo-google-fonts/ibm-plex-sans-arabic/${weight}/IBMPlexSansArabic_${weight}.ttf`;
  fonts.registerFont(readFileSync(createRequire(import.meta.url).resolve(asset)), weight);
}
const widths = new Map();

/** Shapes `text` with Skia and the app's fonts. */
function measureText(text, isProminent) {
  const weight = isProminent ? '600SemiBold' : '400Regular';
  if (!widths.has(weight + text)) {
    const textStyle = { fontFamilies: [weight], fontSize: SYMBOL_SIZES.fontSize };
    const builder = canvasKit.ParagraphBuilder.MakeFromFontProvider(
      new canvasKit.ParagraphStyle({ textStyle }),
      fonts,
    );
    builder.addText(text);
    const paragraph = builder.build();
    paragraph.layout(2000);
    widths.set(weight + text, paragraph.getLongestLine());
  }
  return widths.get(weight + text);
}

const bundle = createStarterBundle();
const geographicBundle = createStarterBundle({
  stations: bundle.stations.map(({ map, ...station }) => station),
});
const SMALL_PHONE_VIEWPORT = { width: 296, height: 434 };
const ROUTE_VIEWPORT = { width: 276, height: 440 };

function createScene(language, options = {}, source = bundle) {
  const defaults = { service: NORMAL_SERVICE, isStepFreeOnly: false, textScale: 1, measureText };
  return createMapScene(source, { ...defaults, language, ...options });
}

function getVisibleLabels(scene, scale) {
  return scene.labels.filter((label) => getMapZoom(scale) >= label.minZoom);
}

function getNamedIds(scene, scale) {
  return getVisibleLabels(scene, scale).map((label) => label.mark.stationId);
}

function samplePolyline(points) {
  return getAdjacentPairs(points).flatMap(([from, to]) => {
    const count = Math.ceil(getDistance(from, to));
    return Array.from({ length: count }, (_, index) => interpolatePoints(from, to, index / count));
  });
}

function intersects(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Compares every visible label with the others and with all undimmed shapes, at 50 scales. */
function findOverlaps(scene) {
  const isBright = (shape) => !shape.isDimmed;
  const linePoints = scene.strokes
    .filter(isBright)
    .flatMap((stroke) => samplePolyline(stroke.points));
  const scales = Array.from({ length: 50 }, (_, index) => getMaxScale(scene) / 1.05 ** index);
  return scales.flatMap((scale) => {
    const project = (point, box) => projectBox({ x: 0, y: 0, scale }, point, box);
    const labels = getVisibleLabels(scene, scale);
    const boxes = [
      ...labels.map(({ mark, box }) => project(mark.point, box)),
      ...linePoints.map((point) => project(point, createSquare(SYMBOL_SIZES.lineWidth / 2))),
      ...scene.marks
        .filter(isBright)
        .map(({ point, radius }) => project(point, createSquare(radius))),
      ...scene.badges
        .filter(isBright)
        .map(({ point, offset }) => project(point, createSquare(SYMBOL_SIZES.badgeRadius, offset))),
    ];
    return labels
      .filter((_, index) =>
        boxes.some((box) => box !== boxes[index] && intersects(box, boxes[index])),
      )
      .map(({ mark }) => `${mark.stationId} at scale ${scale}`);
  });
}

describe.each(LANGUAGES)('labels in %s', (language) => {
  const scene = createScene(language);
  const planRoute = (originId, destId) => createPlanner(bundle).plan(originId, destId).trip.legs;

  it('overlap no label, line, mark or badge at any zoom', () => {
    expect(findOverlaps(scene)).toEqual([]);
  });

  it('overlap nothing while a route is drawn', () => {
    expect(findOverlaps(createScene(language, { route: planRoute('maadi', 'stadium') }))).toEqual(
      [],
    );
  });

  it('overlap nothing on a map drawn from coordinates', () => {
    expect(findOverlaps(createScene(language, {}, geographicBundle))).toEqual([]);
  });

  it.each([SMALL_PHONE_VIEWPORT, { width: 406, height: 700 }])(
    'name exactly the termini, interchanges and fork when fitted to %j',
    (viewport) => {
      const expectedIds = new Set([
        ...bundle.lines.flatMap(getLineRuns).flatMap((run) => [run[0], run.at(-1)]),
        ...bundle.stations.filter((station) => station.isInterchange).map(({ id }) => id),
        'kit-kat',
      ]);
      expect(new Set(getNamedIds(scene, getFitCamera(scene, viewport).scale))).toEqual(expectedIds);
    },
  );

  it('name every station in a close-up', () => {
    const closeUp = createScene(language, { selectedStationId: 'sadat' });
    expect(getNamedIds(closeUp, getSelectionCamera(closeUp).scale)).toHaveLength(
      bundle.stations.length,
    );
  });

  it('name every station of a map drawn from coordinates at the closest zoom', () => {
    const geographicScene = createScene(language, {}, geographicBundle);
    expect(getNamedIds(geographicScene, getMaxScale(geographicScene))).toHaveLength(
      bundle.stations.length,
    );
  });

  it('name the ends and changes of every fitted route from Helwan', () => {
    const unnamedIds = bundle.stations.slice(1).flatMap(({ id }) => {
      const route = planRoute('helwan', id);
      const routeScene = createScene(language, { route });
      const namedIds = getNamedIds(routeScene, getFitCamera(routeScene, ROUTE_VIEWPORT).scale);
      return [...route.map((leg) => leg.stationIds[0]), id].filter(
        (end) => !namedIds.includes(end),
      );
    });
    expect(unnamedIds).toEqual([]);
  });
});
