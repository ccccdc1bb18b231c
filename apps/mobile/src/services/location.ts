import type { Coordinates } from '@raseef/shared';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';

/**
 * `blocked` can be changed only in the phone's settings. `denied` can be requested again; Android
 * also reports it when an "Only this time" grant has expired.
 */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type PositionResult =
  | { status: 'located'; position: Coordinates; isApproximate: boolean }
  | { status: 'servicesOff' | 'noFix' };

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Requires a granted permission. Settles within `POSITION_TIMEOUT_MS`. */
  getPosition(): Promise<PositionResult>;
}

export const POSITION_TIMEOUT_MS = 10_000;
export const APPROXIMATE_ACCURACY_METRES = 500;
const RECENT_POSITION = { maxAge: 30_000, requiredAccuracy: 100 };

async function readPosition(): Promise<PositionResult> {
  if (!(await hasServicesEnabledAsync())) return { status: 'servicesOff' };
  const { coords } =
    (await getLastKnownPositionAsync(RECENT_POSITION)) ??
    // High accuracy uses GPS, which needs no data connection.
    (await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false }));
  const permission = await getForegroundPermissionsAsync();
  return {
    status: 'located',
    position: { lat: coords.latitude, lng: coords.longitude },
    isApproximate:
      permission.android?.accuracy === 'coarse' ||
      permission.ios?.accuracy === 'reduced' ||
      (coords.accuracy ?? 0) > APPROXIMATE_ACCURACY_METRES,
  };
}

function toPermission({ status, canAskAgain }: LocationPermissionResponse): LocationPermission {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

export const deviceLocation: LocationService = {
  getPermission: () => getForegroundPermissionsAsync().then(toPermission),
  requestPermission: () => requestForegroundPermissionsAsync().then(toPermission),

  // getCurrentPositionAsync has neither a timeout nor a way to cancel.
  getPosition: () =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve({ status: 'noFix' }), POSITION_TIMEOUT_MS);
      readPosition()
        .then(resolve, () => resolve({ status: 'noFix' }))
        .finally(() => clearTimeout(timer));
    }),
};

export type LocateResult = PositionResult | { status: 'denied' | 'blocked' };

/** Prompts only while the permission is undetermined, so a refusal is never asked again. */
export async function locateRider(
  location: LocationService,
  onStep?: (status: 'asking' | 'locating') => void,
): Promise<LocateResult> {
  try {
    let permission = await location.getPermission();
    if (permission === 'undetermined') {
      onStep?.('asking');
      permission = await location.requestPermission();
    }
    if (permission !== 'granted')
      return { status: permission === 'blocked' ? 'blocked' : 'denied' };
    onStep?.('locating');
    return await location.getPosition();
  } catch {
    return { status: 'noFix' };
  }
}
