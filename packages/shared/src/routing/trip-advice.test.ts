import { describe, expect, it } from 'vitest';
import { createNotice, createStarterBundle, markStepFree } from '../../testing';
import { findSubstitutes } from './substitutes';
import { getTripAdvice } from './trip-advice';

const at = new Date('2027-03-01T10:00:00Z');
const stations = markStepFree(createStarterBundle().stations).map((station) =>
  station.id === 'helwan' ? { ...station, stepFreeEntry: false } : station,
);
const createBundle = (...notices) => createStarterBundle({ stations, notices });
const sadatClosure = createNotice('stationClosed', ['sadat']);
const sectionClosure = createNotice('sectionClosed', ['maadi', 'dar-el-salam'], {
  lineId: 'line-1',
});

describe('getTripAdvice', () => {
  it('returns the replaced route of a diverted trip', () => {
    const advice = getTripAdvice(createBundle(sadatClosure), {
      originId: 'maadi',
      destId: 'dokki',
      at,
    });
    expect(advice).toMatchObject({
      trip: { minutes: 38 },
      tripWithoutClosures: { minutes: 28 },
      notices: [sadatClosure],
    });
  });

  it('mentions a closed station that the train passes', () => {
    const advice = getTripAdvice(createBundle(sadatClosure), {
      originId: 'maadi',
      destId: 'ghamra',
      at,
    });
    expect(advice).toMatchObject({ tripWithoutClosures: undefined, notices: [sadatClosure] });
  });

  it('omits a delay on another line', () => {
    const bundle = createBundle(createNotice('delay', [], { lineId: 'line-2' }));
    expect(getTripAdvice(bundle, { originId: 'maadi', destId: 'ghamra', at }).notices).toEqual([]);
  });

  it('names the closure that leaves no route', () => {
    const advice = getTripAdvice(createBundle(sectionClosure), {
      originId: 'helwan',
      destId: 'sadat',
      at,
    });
    expect(advice).toEqual({ kind: 'noRoute', reason: 'disrupted', notices: [sectionClosure] });
  });

  it('names the outage behind a step-free detour', () => {
    const bundle = createBundle(createNotice('elevatorOut', ['nasser']));
    const advice = getTripAdvice(bundle, {
      originId: 'maadi',
      destId: 'stadium',
      at,
      stepFree: true,
    });
    expect(advice.stepFree).toMatchObject({
      isConfirmed: true,
      obstacles: [{ stationId: 'nasser', use: 'change', status: 'elevatorOut' }],
    });
  });

  it('falls back to an unconfirmed ordinary trip when no step-free route exists', () => {
    const advice = getTripAdvice(createBundle(), {
      originId: 'helwan',
      destId: 'maadi',
      at,
      stepFree: true,
    });
    expect(advice.stepFree).toMatchObject({
      isConfirmed: false,
      obstacles: [{ stationId: 'helwan', use: 'entry', status: 'hasSteps' }],
    });
  });
});

describe('findSubstitutes', () => {
  const describeSubstitute = ({ end, station }) => `${end}:${station.id}`;

  it('offers the nearest open stations for a closed destination', () => {
    const substitutes = findSubstitutes(createBundle(sadatClosure), {
      originId: 'maadi',
      destId: 'sadat',
      at,
    });
    expect(substitutes.map(describeSubstitute)).toEqual([
      'destId:saad-zaghloul',
      'destId:opera',
      'destId:mohamed-naguib',
    ]);
  });

  it('offers the nearest step-free station for an origin with steps', () => {
    const [nearest] = findSubstitutes(createBundle(), {
      originId: 'helwan',
      destId: 'maadi',
      at,
      stepFree: true,
    });
    expect(describeSubstitute(nearest)).toBe('originId:ain-helwan');
  });

  it('offers the stations at both ends of a closed section', () => {
    const substitutes = findSubstitutes(createBundle(sectionClosure), {
      originId: 'helwan',
      destId: 'sadat',
      at,
    });
    expect(substitutes.map(describeSubstitute)).toEqual(
      expect.arrayContaining(['originId:dar-el-salam', 'destId:maadi']),
    );
  });
});
