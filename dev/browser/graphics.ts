import { deviceGraphics, type GraphicsService } from '@raseef/mobile/src/services/graphics';
import { FONT_ASSETS } from '@raseef/mobile/src/theme/fonts';

const CANVAS_KIT_URL = '/canvaskit.wasm';
/** Leaves the launch to the first screen. */
const PRELOAD_DELAY_MS = 2500;

function importSkiaLoader(): Promise<typeof import('@shopify/react-native-skia/lib/module/web')> {
  return import('@shopify/react-native-skia/lib/module/web');
}

/** Answers every later request for `url` from memory. Skia loads its files with the global fetch. */
async function keepInMemory(url: string): Promise<void> {
  const response = await fetch(url);
  if (!response.ok) return;
  const blob = await response.blob();
  const nextFetch = globalThis.fetch;
  globalThis.fetch = async (input, init) =>
    input === url ? new Response(blob) : nextFetch(input, init);
}

// A phone has the map's code and fonts in the app package. A browser must fetch them while it is
// online. None of the code runs until the map opens, which also retries whatever fails here.
setTimeout(() => {
  void Promise.allSettled([
    importSkiaLoader(),
    import('@raseef/mobile/src/features/map/diagram'),
    ...[CANVAS_KIT_URL, ...Object.values(FONT_ASSETS).map(String)].map(keepInMemory),
  ]);
}, PRELOAD_DELAY_MS);

export const browserGraphics: GraphicsService = {
  ...deviceGraphics,
  async load() {
    const { LoadSkiaWeb } = await importSkiaLoader();
    await LoadSkiaWeb({ locateFile: () => CANVAS_KIT_URL });
  },
};
