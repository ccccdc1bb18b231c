import { deviceGraphics, type GraphicsService } from '@raseef/mobile/src/services/graphics';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

export const browserGraphics: GraphicsService = {
  ...deviceGraphics,
  load: () => LoadSkiaWeb({ locateFile: () => '/canvaskit.wasm' }),
};
