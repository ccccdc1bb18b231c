import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import type { GraphicsService } from '../../../services/graphics';
import { useServices } from '../../../services/services';
import type { DiagramView } from '../screen/DiagramView';

type ResourceState =
  | { status: 'loading' | 'failed' }
  | { status: 'ready'; DiagramView: typeof DiagramView; fonts: SkTypefaceFontProvider };

async function loadResources(graphics: GraphicsService): Promise<ResourceState> {
  await graphics.load();
  const { DiagramView, loadFonts } = await import('../diagram');
  return { status: 'ready', DiagramView, fonts: await loadFonts() };
}

/** Loads Skia, the gesture libraries and the fonts when the map is first opened, not at launch. */
export function useDiagramResources(): [ResourceState, retry: () => void] {
  const { graphics } = useServices();
  const [state, setState] = useState<ResourceState>({ status: 'loading' });
  useEffect(() => {
    if (state.status !== 'loading') return;
    loadResources(graphics).then(setState, () => setState({ status: 'failed' }));
  }, [graphics, state.status]);
  return [state, () => setState({ status: 'loading' })];
}
