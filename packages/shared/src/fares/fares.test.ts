import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createStarterBundle } from '../../testing';
import {
  comparePassWithTickets,
  findFareEGP,
  findMatchingPlans,
  getSubscriptionPlans,
  getTicketTiers,
} from '.';

const NOW = new Date('2027-03-01T10:00:00Z');

describe('ticket tiers', () => {
  const bundle = createStarterBundle({
    ticketTiers: [
      { id: 'long', maxStations: 20, priceEGP: 12 },
      { id: 'short', maxStations: 8, priceEGP: 10 },
      { id: 'new', maxStations: 10, priceEGP: 14, validFrom: '2027-07-01' },
      { id: 'senior', maxStations: 20, priceEGP: 5, category: 'senior' },
    ],
  });
  const getFare = (stopCount, category = 'standard', at = NOW) =>
    findFareEGP(getTicketTiers(bundle, category, at), stopCount);

  it('compares tiers in rising maxStations', () => {
    expect([getFare(8), getFare(9)]).toEqual([10, 12]);
  });

  it('has no fare beyond the last tier', () => {
    expect(getFare(21)).toBeUndefined();
  });

  it("uses a category's own tiers", () => {
    expect(getFare(8, 'senior')).toBe(5);
  });

  it('charges the standard fare to a category without tiers', () => {
    expect(getFare(8, 'student')).toBe(10);
  });

  it('switches tables at midnight in Cairo', () => {
    const fares = ['2027-06-30T20:59:59Z', '2027-06-30T21:00:00Z'].map((at) =>
      getFare(8, 'standard', new Date(at)),
    );
    expect(fares).toEqual([10, 14]);
  });

  it('replaces the whole earlier table', () => {
    expect(getFare(15, 'standard', new Date('2027-08-01'))).toBeUndefined();
  });
});

describe('subscription plans', () => {
  const plans = getSubscriptionPlans(createStarterBundle(), NOW).filter(
    ({ category }) => category === 'standard',
  );

  it('matches plans with enough zones, cheapest first', () => {
    expect(findMatchingPlans(plans, 3).map((plan) => plan.priceEGP)).toEqual([
      510, 600, 1250, 1670,
    ]);
  });

  it('matches none beyond the widest plan', () => {
    expect(findMatchingPlans(plans, 7)).toEqual([]);
  });
});

describe('comparePassWithTickets', () => {
  it('compares a month of tickets with the pass', () => {
    expect(comparePassWithTickets({ period: 'month', priceEGP: 390 }, 10, 10)).toMatchObject({
      rideCount: 42,
      ticketsCostEGP: 420,
      savingEGP: 30,
      breakEvenRidesPerWeek: 10,
    });
  });

  it('has no break-even point when tickets are free', () => {
    expect(
      comparePassWithTickets({ period: 'month', priceEGP: 390 }, 0, 10).breakEvenRidesPerWeek,
    ).toBeUndefined();
  });

  it('shows a saving exactly from the break-even point on', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('month', 'quarter'),
        fc.nat(2000),
        fc.integer({ min: 1, max: 3000 }),
        fc.nat(40),
        (period, priceEGP, farePiastres, ridesPerWeek) => {
          const comparison = comparePassWithTickets(
            { period, priceEGP },
            farePiastres / 100,
            ridesPerWeek,
          );
          expect(comparison.savingEGP > 0).toBe(ridesPerWeek >= comparison.breakEvenRidesPerWeek);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });
});
