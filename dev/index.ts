import '@expo/metro-runtime';
import { createContentApi } from '@raseef/mobile/src/services/content-api';
import { deviceStorage } from '@raseef/mobile/src/services/storage';
import { deviceSystem } from '@raseef/mobile/src/services/system';
import { startApp } from '@raseef/mobile/src/shell/start-app';
import { enableScreens } from 'react-native-screens';
import { BrowserMap } from './browser/BrowserMap';
import { BrowserWebPage } from './browser/BrowserWebPage';
import { browserCalendar } from './browser/calendar';
import { browserFeedback } from './browser/feedback';
import { browserFiles } from './browser/files';
import { browserGraphics } from './browser/graphics';
import { browserHandoff } from './browser/handoff';
import { browserLocation } from './browser/location';

declare global {
  /** Lets one exported preview run against the API that a test has started. */
  var RASEEF_API_URL: string | undefined;
}

// Removes inactive tabs from the page, as a phone does by default.
enableScreens();

startApp({
  contentApi: createContentApi(
    globalThis.RASEEF_API_URL ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
  ),
  storage: deviceStorage,
  system: deviceSystem,
  calendar: browserCalendar,
  feedback: browserFeedback,
  files: browserFiles,
  graphics: browserGraphics,
  handoff: browserHandoff,
  location: browserLocation,
  ProviderMap: BrowserMap,
  WebPage: BrowserWebPage,
});
