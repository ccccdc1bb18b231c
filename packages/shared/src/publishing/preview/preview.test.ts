import { describe, expect, it } from 'vitest';
import { createPreview } from '..';
import { createLargeBundleJson, createNotice, createStarterBundle } from '../../../testing';
import { createPlanner } from '../../routing';

const NOW = new Date('2027-01-20T10:00:00Z');
const bundle = createStarterBundle();

function previewChanges(changes) {
  return createPreview(bundle, { ...bundle, ...changes }, NOW);
}

function editFirst(collection, fields) {
  const [first, ...others] = bundle[collection];
  return { [collection]: [{ ...first, ...fields }, ...others] };
}

describe('a preview', () => {
  it('describes a changed price in both languages', () => {
    const { differences } = previewChanges(editFirst('ticketTiers', { priceEGP: 12 }));
    expect(differences.map(({ text }) => text)).toEqual([
      { en: 'Up to 8 stops: 10 → 12 EGP', ar: 'حتى 8 محطات: 10 ← 12 ج.م' },
    ]);
  });

  it('quotes a long text from where it differs', () => {
    const [previous, next] = ['Monday', 'Friday'].map((day) => ({
      ...bundle,
      ...editFirst('articles', { body: `${'Background. '.repeat(30)}It opens on ${day}.` }),
    }));
    expect(createPreview(previous, next, NOW).differences[0].text.en).toMatch(
      /on Monday.*→.*on Friday/,
    );
  });

  it('names the item that was added to a long list', () => {
    const steps = [...bundle.guides[0].steps, 'Keep the receipt'];
    expect(previewChanges(editFirst('guides', { steps })).differences[0].text.en).toContain(
      'Steps (added "Keep the receipt")',
    );
  });

  it('reports rows that only changed their order', () => {
    const { counts } = previewChanges({ fines: [...bundle.fines].reverse() });
    expect(counts).toEqual({ added: 0, changed: 1, removed: 0 });
  });
});

describe('the effect on trips', () => {
  it('counts exactly the trips in a repriced tier', () => {
    const planner = createPlanner(bundle);
    const shortTrips = bundle.stations.flatMap((origin) =>
      bundle.stations.filter(({ id }) => planner.plan(origin.id, id).trip?.stationCount <= 8),
    );
    expect(previewChanges(editFirst('ticketTiers', { priceEGP: 11 })).tripImpact).toEqual({
      tripCount: 84 * 83,
      routeChangeCount: 0,
      priceChangeCount: shortTrips.length,
      isEstimate: false,
    });
  });

  it('includes a closure that has not begun', () => {
    const notices = [createNotice('stationClosed', ['helwan'], { startsAt: '2027-06-01' })];
    expect(previewChanges({ notices }).tripImpact.routeChangeCount).toBe(2 * 83);
  });

  it('includes an hour added to a closure whose end has no time of day', () => {
    const [previous, next] = ['2027-06-01', '2027-06-02T01:00'].map((endsAt) => ({
      ...bundle,
      notices: [createNotice('stationClosed', ['helwan'], { id: 'closure', endsAt })],
    }));
    expect(createPreview(previous, next, NOW).tripImpact.routeChangeCount).toBe(2 * 83);
  });

  it('is absent when no trip can be affected', () => {
    expect(previewChanges(editFirst('fines', { amountEGP: 60 })).tripImpact).toBeUndefined();
  });

  it('is a close estimate on a very large network', () => {
    const large = createLargeBundleJson();
    const [terminusId] = large.lines[0].stationIds;
    const notices = [createNotice('stationClosed', [terminusId])];
    const { isEstimate, routeChangeCount } = createPreview(
      large,
      { ...large, notices },
      NOW,
    ).tripImpact;
    expect(isEstimate).toBe(true);
    expect(routeChangeCount / (2 * 839)).toBeCloseTo(1, 0);
  });
});

describe('warnings', () => {
  const laterTier = { ...bundle.ticketTiers[0], id: 'later', validFrom: '2027-06-01' };

  it.each([
    [
      'a price ten times the last',
      editFirst('ticketTiers', { priceEGP: 100 }),
      'far from the last price',
    ],
    [
      'a later price ten times the last',
      { ticketTiers: [...bundle.ticketTiers, { ...laterTier, maxStations: 38, priceEGP: 200 }] },
      'far from the last price',
    ],
    [
      'a later fare table that covers fewer stops',
      { ticketTiers: [...bundle.ticketTiers, laterTier] },
      'no price',
    ],
    [
      'current fares that were given a later date',
      {
        ticketTiers: bundle.ticketTiers.map((tier) =>
          tier.category === laterTier.category ? { ...tier, validFrom: '2027-06-01' } : tier,
        ),
      },
      'From now, these have no price: Up to 8 stops',
    ],
    [
      'a later plan that replaces all the plans of its category',
      {
        subscriptionPlans: [
          ...bundle.subscriptionPlans,
          { ...bundle.subscriptionPlans[0], id: 'later', validFrom: '2027-06-01' },
        ],
      },
      'From 1 June 2027, these have no price',
    ],
    ['a date decades away', editFirst('articles', { date: '2072-01-01' }), 'Check the year'],
    ['a removed station', { stations: bundle.stations.slice(1) }, 'saved trips'],
    [
      'a station far from its neighbours',
      editFirst('stations', { lat: 31.2 }),
      'nearest neighbour',
    ],
    ['missing Arabic', editFirst('fines', { violationAr: undefined }), 'no Arabic'],
    [
      'a misspelt rider category',
      editFirst('ticketTiers', { category: 'standrd' }),
      'new category',
    ],
    [
      'a picture on another website',
      editFirst('articles', { imageUrls: ['https://photos.example/a.jpg'] }),
      'another website',
    ],
    ['an emptied table', { fines: [] }, 'Everything in Fines'],
  ])('include %s', (_, changes, expected) => {
    const texts = previewChanges(changes).warnings.map(({ text }) => text.en);
    expect(texts).toEqual([expect.stringContaining(expected)]);
  });

  it('are absent for an ordinary price rise', () => {
    expect(previewChanges(editFirst('ticketTiers', { priceEGP: 12 })).warnings).toEqual([]);
  });
});
