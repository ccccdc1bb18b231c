import { encodeRoute, type Size } from '@raseef/shared';
import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { useMemo, useState, type ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { StationPicker } from '../../../components/metro/StationPicker';
import { layoutStyles } from '../../../components/ui/Layout';
import { useLocale } from '../../../i18n/locale';
import { useBundle, useServiceState } from '../../../stores/hooks';
import { useTheme } from '../../../theme/theme';
import { InteractiveMap } from '../components/InteractiveMap';
import { MapOverlay } from '../components/MapOverlay';
import { NetworkSheet, useCollapsedSheetHeight } from '../components/NetworkSheet';
import { NetworkSummary } from '../components/NetworkSummary';
import { createDrawing } from '../drawing/create-drawing';
import { createTextShaper } from '../drawing/text';
import { setMapFocus, useMapFocus } from '../hooks/use-map-params';
import { useStepFreeFilter } from '../hooks/use-step-free-filter';
import { useMapText } from '../messages';

/** Larger labels would leave few stations named. Zooming and the list form serve larger text. */
const MAX_LABEL_TEXT_SCALE = 1.2;

export function DiagramView({ fonts }: { fonts: SkTypefaceFontProvider }): ReactElement {
  const t = useMapText();
  const bundle = useBundle();
  const service = useServiceState();
  const { language } = useLocale();
  const { colours, scheme, textScale } = useTheme();
  const { station, route } = useMapFocus();
  const sheetHeight = useCollapsedSheetHeight();
  const [size, setSize] = useState<Size>();
  const [overlayHeight, setOverlayHeight] = useState(0);
  const [isStepFreeOnly, setIsStepFreeOnly] = useStepFreeFilter();
  const [isSearching, setIsSearching] = useState(false);
  const [searchCount, setSearchCount] = useState(0);

  // Shaping is most of a drawing's cost, so the next route or selection reuses it.
  const shapeText = useMemo(() => createTextShaper(fonts), [fonts]);
  const { scene, drawing } = useMemo(
    () =>
      createDrawing(bundle, {
        shapeText,
        scheme,
        language,
        service,
        route,
        isStepFreeOnly,
        selectedStationId: station?.id,
        textScale: Math.min(textScale, MAX_LABEL_TEXT_SCALE),
        riverName: t('river'),
      }),
    [bundle, isStepFreeOnly, language, route, scheme, service, shapeText, station, t, textScale],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A tab in the background can be laid out with no area.
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  function handleSearchResult(stationId: string): void {
    setIsSearching(false);
    setSearchCount(searchCount + 1);
    setMapFocus(stationId);
  }

  return (
    <GestureHandlerRootView
      role="main"
      onLayout={handleLayout}
      style={[layoutStyles.fill, { backgroundColor: colours.surface }]}
    >
      {size && (
        <InteractiveMap
          scene={scene}
          drawing={drawing}
          size={size}
          sheetHeight={sheetHeight}
          routeCardHeight={route && overlayHeight}
          focusKey={[station?.id, route && encodeRoute(route), searchCount].join()}
        />
      )}
      <MapOverlay
        station={station}
        route={route}
        isStepFreeOnly={isStepFreeOnly}
        onShowAllStations={() => setIsStepFreeOnly(false)}
        onHeightChange={setOverlayHeight}
      />
      <NetworkSheet onSearch={() => setIsSearching(true)}>
        <NetworkSummary isStepFreeOnly={isStepFreeOnly} onStepFreeOnlyChange={setIsStepFreeOnly} />
      </NetworkSheet>
      {isSearching && (
        <StationPicker
          title={t('search')}
          offersNearest={false}
          onSelect={handleSearchResult}
          onClose={() => setIsSearching(false)}
        />
      )}
    </GestureHandlerRootView>
  );
}
