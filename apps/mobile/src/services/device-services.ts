import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { deviceCalendar } from './calendar';
import { createContentApi } from './content-api';
import { deviceFeedback } from './feedback';
import { deviceFiles } from './files';
import { deviceGraphics } from './graphics';
import { deviceHandoff } from './handoff';
import { deviceLocation } from './location';
import { ProviderMap } from './ProviderMap';
import type { Services } from './services';
import { deviceStorage } from './storage';
import { deviceSystem } from './system';
import { WebPage } from './WebPage';

export function createDeviceServices(apiUrl: string): Services {
  // Google's map crashes the app when it mounts without a key. Apple's needs none.
  const canShowMap =
    Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return {
    calendar: deviceCalendar,
    contentApi: createContentApi(apiUrl),
    feedback: deviceFeedback,
    files: deviceFiles,
    graphics: deviceGraphics,
    handoff: deviceHandoff,
    location: deviceLocation,
    storage: deviceStorage,
    system: deviceSystem,
    // Wrapped so that react-native-maps is evaluated when a map first renders, not at launch.
    ProviderMap: canShowMap ? (props) => createElement(ProviderMap, props) : undefined,
    WebPage,
  };
}
