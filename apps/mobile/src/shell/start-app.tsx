import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Services } from '../services/services';
import { startBackgroundTasks } from '../stores/background-tasks';
import { createStores } from '../stores/stores';
import { AppProviders } from './AppProviders';
import { RouterRoot } from './RouterRoot';

/** Starts the app with the services that the entry point provides. */
export function startApp(services: Services): void {
  void preventAutoHideAsync();
  const stores = createStores(services);
  startBackgroundTasks(services, stores);
  registerRootComponent(() => (
    <AppProviders services={services} stores={stores}>
      <RouterRoot />
    </AppProviders>
  ));
}
