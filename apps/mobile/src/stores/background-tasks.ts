import { getThumbnailUrl, MINUTE_MS, sortNewestFirst, type Bundle } from '@raseef/shared';
import { resolveBackendUrl } from '../services/content-api';
import { didSucceed } from '../services/did-succeed';
import type { Services } from '../services/services';
import { loadStores, type Stores } from './stores';

const REFRESH_INTERVAL_MS = 3 * MINUTE_MS;
/** Bounds the mobile data that a new bundle can cost. */
const MAX_PREFETCHED_IMAGE_COUNT = 30;

function prefetchThumbnails({ contentApi, graphics }: Services, bundle: Bundle): void {
  const urls = sortNewestFirst(bundle.articles)
    .flatMap((article) => article.imageUrls.slice(0, 1))
    .slice(0, MAX_PREFETCHED_IMAGE_COUNT)
    .flatMap((url) => resolveBackendUrl(contentApi, getThumbnailUrl(url)) ?? []);
  if (urls.length > 0) void didSucceed(graphics.prefetchImages(urls));
}

/** Starts the minute clock and the periodic refresh. Returns a function that stops both. */
function startTimers({ clock, content }: Stores): () => void {
  let clockTimer: ReturnType<typeof setTimeout>;
  function advanceClock(): void {
    clock.setState({ now: new Date() });
    clockTimer = setTimeout(advanceClock, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  clockTimer = setTimeout(advanceClock, MINUTE_MS - (Date.now() % MINUTE_MS));
  const refreshTimer = setInterval(content.getState().refresh, REFRESH_INTERVAL_MS);
  return () => {
    clearTimeout(clockTimer);
    clearInterval(refreshTimer);
  };
}

/** Keeps the stores current while the app runs. Returns a function that stops doing so. */
export function startBackgroundTasks(services: Services, stores: Stores): () => void {
  const { clock, content, downloads } = stores;
  let stopTimers = startTimers(stores);

  async function synchronizeStores(): Promise<void> {
    await loadStores(stores);
    await Promise.all([content.getState().refresh(), downloads.getState().removeMissingFiles()]);
  }

  const unsubscribers = [
    services.system.subscribeToForeground((isForeground) => {
      stopTimers();
      if (!isForeground) return void content.getState().flush();
      clock.setState({ now: new Date() });
      stopTimers = startTimers(stores);
      void synchronizeStores();
    }),
    services.system.subscribeToConnectivity((isConnected) => {
      if (!isConnected) content.setState({ isOffline: true });
      else if (content.getState().isOffline) void content.getState().refresh();
    }),
    content.subscribe(({ bundle }, previous) => {
      if (!bundle || bundle === previous.bundle) return;
      // A new notice may have started since the last tick.
      clock.setState({ now: new Date() });
      prefetchThumbnails(services, bundle);
    }),
  ];

  void synchronizeStores();
  return () => {
    stopTimers();
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
