import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';
import { deviceLocation, locateRider } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const FIX = { coords: { latitude: 30.04, longitude: 31.23, accuracy: 10 } };

beforeEach(() => {
  jest.useFakeTimers();
  getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  hasServicesEnabledAsync.mockResolvedValue(true);
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockResolvedValue(FIX);
});

it('returns a fresh position', async () => {
  expect(await locateRider(deviceLocation)).toEqual({
    status: 'located',
    position: { lat: 30.04, lng: 31.23 },
    isApproximate: false,
  });
});

it('uses a recent position without waiting for a fix', async () => {
  getLastKnownPositionAsync.mockResolvedValue(FIX);
  await locateRider(deviceLocation);
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('never prompts again after a refusal, even where Android would allow it', async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  expect(await locateRider(deviceLocation)).toEqual({ status: 'denied' });
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a restricted permission as blocked', async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
  expect(await locateRider(deviceLocation)).toEqual({ status: 'blocked' });
});

it('does not count the permission dialog against the timeout', async () => {
  getForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'undetermined' });
  requestForegroundPermissionsAsync.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 30_000, { status: 'granted' })),
  );
  const result = locateRider(deviceLocation);
  await jest.advanceTimersByTimeAsync(30_000);
  expect((await result).status).toBe('located');
});

it('gives up after 10 s without a fix', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = locateRider(deviceLocation);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await result).toEqual({ status: 'noFix' });
});

it('reports no fix when the provider fails', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Google Play services is missing'));
  expect(await locateRider(deviceLocation)).toEqual({ status: 'noFix' });
});

it('reports that location is turned off', async () => {
  hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await locateRider(deviceLocation)).toEqual({ status: 'servicesOff' });
});

it('flags a position under an approximate permission', async () => {
  const details = Platform.select({
    android: { android: { accuracy: 'coarse' } },
    ios: { ios: { accuracy: 'reduced' } },
  });
  getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });
  expect((await locateRider(deviceLocation)).isApproximate).toBe(true);
});
