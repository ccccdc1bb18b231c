import {
  APPROXIMATE_ACCURACY_METRES,
  POSITION_TIMEOUT_MS,
  type LocationPermission,
  type LocationService,
  type PositionResult,
} from '@raseef/mobile/src/services/location';

const PERMISSIONS: Record<PermissionState, LocationPermission> = {
  prompt: 'undetermined',
  granted: 'granted',
  denied: 'blocked',
};

/** A browser returns to `prompt` when its dialog is dismissed, where a phone remembers the refusal. */
let hasPrompted = false;

async function getPermission(): Promise<LocationPermission> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' && hasPrompted ? 'blocked' : PERMISSIONS[state];
}

function getPosition(): Promise<PositionResult> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'located',
          position: { lat: coords.latitude, lng: coords.longitude },
          isApproximate: coords.accuracy > APPROXIMATE_ACCURACY_METRES,
        }),
      ({ code }) =>
        resolve({
          status: code === GeolocationPositionError.POSITION_UNAVAILABLE ? 'servicesOff' : 'noFix',
        }),
      { maximumAge: 0, timeout: POSITION_TIMEOUT_MS },
    );
  });
}

export const browserLocation: LocationService = {
  getPermission,
  getPosition,
  async requestPermission() {
    await getPosition();
    hasPrompted = true;
    return getPermission();
  },
};
