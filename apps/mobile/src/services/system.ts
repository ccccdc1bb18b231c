import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

type Unsubscribe = () => void;

export interface SystemService {
  appVersion: string;
  getLanguageCode(): string | undefined;
  createUuid(): string;
  isForeground(): boolean;
  /** False only when the device is known to have no connection. */
  isConnected(): Promise<boolean>;
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export const deviceSystem: SystemService = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguageCode: () => getLocales()[0].languageCode ?? undefined,
  createUuid: () => randomUUID(),
  isForeground: () => AppState.currentState === 'active',
  isConnected: () =>
    getNetworkStateAsync().then(
      (state) => state.isConnected !== false,
      () => true,
    ),

  subscribeToConnectivity(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected !== undefined) listener(isConnected);
    });
    return () => subscription.remove();
  },

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};

export function getConfiguredApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('EXPO_PUBLIC_API_URL was not set at build time');
  return apiUrl;
}
