import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createLargeBundleJson,
  createMutationArbitrary,
  createNotice,
  createSpecOnlyBundleJson,
  createStarterBundleJson,
} from '../../testing';
import { findSubstitutes, getRideStops, getTripAdvice, getTripTiming } from '../routing';
import { getStationTrainTimes } from '../service';
import { parseBundle } from './parse-bundle';

function getProblems(mutate) {
  const json = createSpecOnlyBundleJson();
  mutate(json);
  return parseBundle(json).problems ?? [];
}

describe('parseBundle', () => {
  it.each([
    ['the starter content', createStarterBundleJson],
    ['a bundle without optional fields', createSpecOnlyBundleJson],
    ['a bundle of 840 stations', createLargeBundleJson],
  ])('accepts %s', (_name, createJson) => {
    expect(parseBundle(createJson()).problems).toBeUndefined();
  });

  it('defaults transferMinutes to 5', () => {
    const { bundle } = parseBundle({ ...createSpecOnlyBundleJson(), config: {} });
    expect(bundle.config.transferMinutes).toBe(5);
  });

  it('returns an empty array for an omitted optional collection', () => {
    expect(parseBundle(createSpecOnlyBundleJson()).bundle.notices).toEqual([]);
  });

  it('removes unknown fields', () => {
    const json = createSpecOnlyBundleJson();
    json.stations[0].platformCount = 2;
    expect(parseBundle(json).bundle.stations[0]).not.toHaveProperty('platformCount');
  });

  it.each([null, undefined, 'text', 5, []])('rejects the non-object %j', (json) => {
    expect(parseBundle(json).ok).toBe(false);
  });

  it.each([
    ['a missing field', (json) => delete json.stations[1].lat, 'stations[1].lat'],
    ['a missing collection', (json) => delete json.fines, 'fines'],
    [
      'a number given as a string',
      (json) => (json.fines[0].amountEGP = '250'),
      'fines[0].amountEGP',
    ],
    ['a negative price', (json) => (json.ticketTiers[0].priceEGP = -1), 'ticketTiers[0].priceEGP'],
    ['a fraction of a piastre', (json) => (json.fines[0].amountEGP = 1.045), 'fines[0].amountEGP'],
    ['a latitude out of range', (json) => (json.stations[0].lat = 300), 'stations[0].lat'],
    ['an unknown enum value', (json) => (json.tenders[0].status = 'pending'), 'tenders[0].status'],
    [
      'a date that does not exist',
      (json) => (json.articles[0].date = '2027-02-30'),
      'articles[0].date',
    ],
    ['a script link', (json) => (json.channels[0].url = 'javascript:alert(1)'), 'channels[0].url'],
    [
      'a media path that leaves the root',
      (json) => (json.galleryItems[0].url = '../a.jpg'),
      'galleryItems[0].url',
    ],
    ['a duplicate id', (json) => json.fines.push(json.fines[0]), 'fines[1].id'],
    [
      'two prices for one tier',
      (json) => json.ticketTiers.push({ ...json.ticketTiers[0], id: 't2' }),
      'ticketTiers[1].maxStations',
    ],
    [
      'an unknown station reference',
      (json) => (json.offices[0].stationId = 's9'),
      'offices[0].stationId',
    ],
    ['a missing segment', (json) => json.segments.shift(), 'lines[0].stationIds[1]'],
    [
      'a segment between non-neighbours',
      (json) => json.segments.push({ fromId: 's1', toId: 's3', lineId: 'l1', minutes: 1 }),
      'segments[4]',
    ],
    [
      'a station repeated on a run',
      (json) => json.lines[0].stationIds.push('s2'),
      'lines[0].stationIds[3]',
    ],
    [
      'a line that omits its station',
      (json) => json.stations[0].lineIds.push('l2'),
      'stations[0].lineIds[1]',
    ],
    [
      'a closed section without a line',
      (json) => (json.notices = [createNotice('sectionClosed', ['s1', 's2'])]),
      'notices[0].lineId',
    ],
    [
      'a closed section off its line',
      (json) => (json.notices = [createNotice('sectionClosed', ['s1', 's4'], { lineId: 'l1' })]),
      'notices[0].stationIds',
    ],
    [
      'a notice that ends before it starts',
      (json) => (json.notices = [createNotice('info', [], { endsAt: '2026-01-01' })]),
      'notices[0].endsAt',
    ],
  ])('reports the path of %s', (_name, mutate, expectedPath) => {
    expect(getProblems(mutate).map(({ path }) => path)).toEqual([expectedPath]);
  });

  it('names the offending value', () => {
    const [problem] = getProblems((json) => (json.lines[0].colour = 'blue'));
    expect(problem.message).toContain('"blue"');
  });

  it('reports field and relation problems together', () => {
    const problems = getProblems((json) => {
      json.stations[0].lat = 'north';
      json.segments.pop();
    });
    expect(problems.map(({ code }) => code)).toEqual(['invalidType', 'missingSegment']);
  });
});

describe('mutated bundles', () => {
  const json = {
    ...createSpecOnlyBundleJson(),
    notices: [
      createNotice('stationClosed', ['s3']),
      createNotice('sectionClosed', ['s2', 's5'], { lineId: 'l2', endsAt: '2027-06-01' }),
    ],
    serviceHours: [
      {
        id: 'h1',
        lineId: 'l1',
        fromId: 's1',
        toId: 's3',
        firstDeparture: '05:15',
        lastDeparture: '00:05',
        validFrom: '2026-10-30',
      },
    ],
  };
  json.lines[0].runs = [
    ['s1', 's2', 's3'],
    ['s1', 's2'],
  ];
  const at = new Date('2027-03-01T10:00:00Z');

  function exerciseRules(bundle) {
    for (const { id: originId } of bundle.stations) {
      getStationTrainTimes(bundle, originId, at);
      for (const { id: destId } of bundle.stations) {
        const request = { originId, destId, at, stepFree: true };
        const advice = getTripAdvice(bundle, request);
        findSubstitutes(bundle, request);
        if (advice.kind !== 'trip') continue;
        getRideStops(bundle, advice.trip.legs);
        getTripTiming(bundle, advice.trip.legs, at);
      }
    }
  }

  it('never make parseBundle or the rules throw', () => {
    let acceptedCount = 0;
    fc.assert(
      fc.property(createMutationArbitrary(json), (mutatedJson) => {
        const result = parseBundle(mutatedJson);
        if (!result.ok) return;
        acceptedCount += 1;
        exerciseRules(result.bundle);
      }),
      { seed: 1, numRuns: 2000 },
    );
    expect(acceptedCount).toBeGreaterThan(100);
  });
});
