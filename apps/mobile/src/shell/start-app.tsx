import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { Deferred } from '../components/ui/Deferred';
import { didSucceed } from '../services/did-succeed';
import type { Services } from '../services/services';
import { startBackgroundTasks } from '../stores/background-tasks';
import { createStores, loadStores } from '../stores/stores';
import { FONT_ASSETS } from '../theme/fonts';
import { AppProviders } from './AppProviders';

/** Starts the app with the services that the entry point provides. */
export function startApp(services: Services): void {
  void preventAutoHideAsync();
  void didSucceed(services.files.deletePartialFiles());
  const stores = createStores(services);
  // Text falls back to the system font if the app's own cannot be loaded.
  const preparation = Promise.allSettled([loadFonts(FONT_ASSETS), loadStores(stores)]);

  // Created here, so that the router's modules are evaluated while storage and fonts load.
  const routerRoot = <ExpoRoot context={require.context('../../app')} />;

  function BackgroundTasks(): null {
    useEffect(() => startBackgroundTasks(services, stores), []);
    return null;
  }

  function App(): ReactElement | null {
    const [isReady, setIsReady] = useState(false);
    useEffect(() => void preparation.then(() => setIsReady(true)), []);
    useEffect(() => {
      if (isReady) hideSplashScreen();
    }, [isReady]);

    if (!isReady) return null;
    return (
      <AppProviders services={services} stores={stores}>
        {routerRoot}
        <Deferred>
          <BackgroundTasks />
        </Deferred>
      </AppProviders>
    );
  }

  registerRootComponent(App);
}
