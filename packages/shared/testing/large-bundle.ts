import { ARTICLE_SECTIONS, getAdjacentPairs, getItemAt, type Article, type Bundle } from '../src';
import { createRandomIndexes } from './random';
import { createStarterBundle } from './starter-bundle';

const TARGET_SIZE_BYTES = 3_000_000;
const ARTICLE_WORD_COUNT = 250;
const CONNECTED_STATION_IDS = ['sadat', 'heliopolis'];
/** The first copy keeps the real ids and names. */
const DISTRICTS = [
  ['', ''],
  ['North', 'شمال'],
  ['South', 'جنوب'],
  ['East', 'شرق'],
  ['West', 'غرب'],
  ['Heights', 'المرتفعات'],
  ['Harbour', 'الميناء'],
  ['Oasis', 'الواحة'],
  ['Canal', 'القناة'],
  ['Delta', 'الدلتا'],
] as const;

function getCopyId(id: string, copyIndex: number): string {
  return copyIndex === 0 ? id : `${id}-${copyIndex}`;
}

function copyDistrict(source: Bundle, copyIndex: number) {
  const [suffix, suffixAr] = getItemAt(DISTRICTS, copyIndex);
  const mapId = (id: string) => getCopyId(id, copyIndex);
  const rename = (record: { id: string; name: string; nameAr?: string }) => ({
    id: mapId(record.id),
    name: `${record.name} ${suffix}`.trim(),
    nameAr: `${record.nameAr} ${suffixAr}`.trim(),
  });
  const mapEnds = (record: { lineId: string; fromId: string; toId: string }) => ({
    lineId: mapId(record.lineId),
    fromId: mapId(record.fromId),
    toId: mapId(record.toId),
  });
  const mapSpan =
    1.2 *
    Math.max(
      ...source.stations.flatMap(({ map }) => [Math.abs(map?.x ?? 0), Math.abs(map?.y ?? 0)]),
    );
  const lngOffset = copyIndex * 0.3;
  return {
    lines: source.lines.map((line) => ({
      ...line,
      ...rename(line),
      number: line.number + copyIndex * source.lines.length,
      stationIds: line.stationIds.map(mapId),
      runs: line.runs?.map((run) => run.map(mapId)),
    })),
    stations: source.stations.map((station) => ({
      ...station,
      ...rename(station),
      lng: station.lng + lngOffset,
      lineIds: station.lineIds.map(mapId),
      aliases: station.aliases?.map((alias) =>
        `${alias} ${/[a-z]/i.test(alias) ? suffix : suffixAr}`.trim(),
      ),
      map: station.map && {
        ...station.map,
        x: station.map.x + (copyIndex % 3) * mapSpan,
        y: station.map.y + Math.floor(copyIndex / 3) * 2 * mapSpan,
      },
    })),
    segments: source.segments.map((segment) => ({ ...segment, ...mapEnds(segment) })),
    serviceHours: source.serviceHours.map((hours) => ({
      ...hours,
      ...mapEnds(hours),
      id: mapId(hours.id),
    })),
    landmarks: source.landmarks.map((landmark) => ({
      ...landmark,
      ...rename(landmark),
      lng: landmark.lng + lngOffset,
      stationId: mapId(landmark.stationId),
    })),
    offices: source.offices.map((office) => ({
      ...office,
      ...rename(office),
      stationId: mapId(office.stationId),
    })),
    fines: source.fines.map((fine) => ({ ...fine, id: mapId(fine.id) })),
  };
}

/** Joins the copies with one line through each copy of `stationId`. */
function addConnectingLine(bundle: Bundle, stationId: string): void {
  const lineId = `express-${stationId}`;
  const stationIds = DISTRICTS.map((_district, copyIndex) => getCopyId(stationId, copyIndex));
  const number = bundle.lines.length + 1;
  bundle.lines.push({ id: lineId, number, name: `Line ${number}`, colour: '#7C3AED', stationIds });
  bundle.segments.push(
    ...getAdjacentPairs(stationIds).map(([fromId, toId]) => ({
      lineId,
      fromId,
      toId,
      minutes: 12,
    })),
  );
  for (const station of bundle.stations.filter(({ id }) => stationIds.includes(id))) {
    station.lineIds.push(lineId);
    station.isInterchange = true;
  }
}

function createArticle(source: Bundle, index: number): Article {
  const pickWords = (texts: (string | undefined)[], count: number) => {
    const words = texts.join(' ').match(/\p{L}+/gu) ?? [];
    return createRandomIndexes(index, count, words.length)
      .map((wordIndex) => words[wordIndex])
      .join(' ');
  };
  const bodies = source.articles.map((article) => article.body);
  const bodiesAr = source.articles.map((article) => article.bodyAr);
  return {
    id: `generated-${index}`,
    section: getItemAt(ARTICLE_SECTIONS, index % ARTICLE_SECTIONS.length),
    title: pickWords(bodies, 6),
    titleAr: pickWords(bodiesAr, 6),
    body: pickWords(bodies, ARTICLE_WORD_COUNT),
    bodyAr: pickWords(bodiesAr, ARTICLE_WORD_COUNT),
    date: '2026-12-01',
    imageUrls: [],
  };
}

/** Ten connected copies of the real network (840 stations), padded with articles to 3 MB. */
export function createLargeBundleJson(): Bundle {
  const source = createStarterBundle();
  const copies = DISTRICTS.map((_district, copyIndex) => copyDistrict(source, copyIndex));
  const names = Object.keys(getItemAt(copies, 0)) as (keyof ReturnType<typeof copyDistrict>)[];
  const bundle: Bundle = {
    ...source,
    articles: [...source.articles],
    ...Object.fromEntries(
      names.map((name) => [name, copies.flatMap<unknown>((copy) => copy[name])]),
    ),
  };
  for (const stationId of CONNECTED_STATION_IDS) addConnectingLine(bundle, stationId);

  let sizeBytes = Buffer.byteLength(JSON.stringify(bundle));
  for (let index = 0; sizeBytes < TARGET_SIZE_BYTES; index += 1) {
    const article = createArticle(source, index);
    bundle.articles.push(article);
    sizeBytes += Buffer.byteLength(JSON.stringify(article));
  }
  return JSON.parse(JSON.stringify(bundle));
}
