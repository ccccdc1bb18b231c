import { expect, it } from 'vitest';
import { createStarterBundle } from '../../testing';
import {
  createDirectionsUrl,
  createTripMapUrl,
  getDistanceMetres,
  sortStationsByDistance,
} from '.';

const PYRAMIDS = { lat: 29.97917, lng: 31.13421 };

it('measures one degree of latitude as 111.195 km', () => {
  expect(getDistanceMetres({ lat: 30, lng: 31 }, { lat: 31, lng: 31 })).toBeCloseTo(111_195, 0);
});

it('sorts the nearest station first', () => {
  const [nearest] = sortStationsByDistance(createStarterBundle().stations, PYRAMIDS);
  expect(nearest.station.id).toBe('sakiat-mekky');
});

it('puts both points in a trip URL', () => {
  expect(createTripMapUrl({ lat: 30, lng: 31.5 }, PYRAMIDS)).toContain(
    'origin=30.00000,31.50000&destination=29.97917,31.13421',
  );
});

it('omits the origin from a directions URL', () => {
  expect(createDirectionsUrl(PYRAMIDS)).toBe(
    'https://www.google.com/maps/dir/?api=1&destination=29.97917,31.13421',
  );
});
