import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { getLine, isStationUsable, sortStationsByDistance, type Coordinates } from '@raseef/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useNetwork } from '../../../components/metro/use-network';
import { MapSheet } from '../../../components/ui/MapSheet';
import { useContentPadding } from '../../../components/ui/ScreenFrame';
import { ScrollArea } from '../../../components/ui/ScrollArea';
import { openStation } from '../../../navigation/navigation';
import { useServices } from '../../../services/services';
import { useBundle, useServiceState } from '../../../stores/hooks';
import { useTheme } from '../../../theme/theme';
import { NearestList, type NearestListProps } from '../components/NearestList';
import { useNearestText } from '../messages';

interface NearestMapViewProps extends Omit<NearestListProps, 'nearest'> {
  position: Coordinates;
}

const NEAREST_COUNT = 5;
const SNAP_POINTS = ['22%', '50%', '100%'];

export function NearestMapView({ position, ...listProps }: NearestMapViewProps): ReactElement {
  const t = useNearestText();
  const bundle = useBundle();
  const service = useServiceState();
  const { ProviderMap } = useServices();
  const { colours, scheme, isLargeText } = useTheme();
  const { getStationName } = useNetwork();
  const contentPadding = useContentPadding();
  const { isStepFreeOnly } = listProps;
  const [snapIndex, setSnapIndex] = useState(isLargeText ? 2 : 1);
  const [height, setHeight] = useState(0);

  const nearest = useMemo(() => {
    const candidates = bundle.stations.filter(
      (station) => !isStepFreeOnly || isStationUsable(station, 'entry', service, true),
    );
    return sortStationsByDistance(candidates, position).slice(0, NEAREST_COUNT);
  }, [bundle, isStepFreeOnly, position, service]);

  const markers = useMemo(
    () =>
      nearest.map(({ station }) => ({
        id: station.id,
        position: station,
        title: getStationName(station.id),
        colour:
          station.lineIds[0] === undefined
            ? colours.textMuted
            : getLine(bundle, station.lineIds[0]).colour,
      })),
    [bundle, colours, getStationName, nearest],
  );

  const list = <NearestList nearest={nearest} {...listProps} />;
  if (!ProviderMap) return <ScrollArea contentContainerStyle={contentPadding}>{list}</ScrollArea>;

  return (
    <GestureHandlerRootView onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <ProviderMap
        rider={{ position, title: t('you'), colour: colours.accent }}
        stations={markers}
        colourScheme={scheme}
        insets={{ top: 0, bottom: height / 2 }}
        onStationPress={openStation}
      />
      <MapSheet snapPoints={SNAP_POINTS} snapIndex={snapIndex} onSnapIndexChange={setSnapIndex}>
        <BottomSheetScrollView contentContainerStyle={contentPadding}>{list}</BottomSheetScrollView>
      </MapSheet>
    </GestureHandlerRootView>
  );
}
