import { getChangeStationIds, getItemAt, getPathStationIds, type LegPath } from '@raseef/shared';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StationRow } from '../../../components/metro/StationRow';
import { useNetwork } from '../../../components/metro/use-network';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { Column } from '../../../components/ui/Layout';
import { ListRow } from '../../../components/ui/ListRow';
import { useUnitText } from '../../../i18n/unit-messages';
import { openStation } from '../../../navigation/navigation';
import { spacing } from '../../../theme/tokens';
import { setMapFocus, type MapFocus } from '../hooks/use-map-params';
import { useMapText } from '../messages';

interface MapOverlayProps extends MapFocus {
  isStepFreeOnly: boolean;
  onShowAllStations: () => void;
  onHeightChange: (height: number) => void;
}

/** Says what the map is showing when that is not simply the whole network. */
export function MapOverlay({
  station,
  route,
  isStepFreeOnly,
  onShowAllStations,
  onHeightChange,
}: MapOverlayProps): ReactElement {
  const t = useMapText();
  const top = useSafeAreaInsets().top + spacing.md;
  const clearButton = (
    <IconButton
      variant="plain"
      icon={XIcon}
      label={t(route ? 'clearRoute' : 'clearStation')}
      onPress={() => setMapFocus(undefined)}
    />
  );
  const row = route ? (
    <RouteRow route={route} actions={clearButton} />
  ) : (
    station && (
      <StationRow station={station} actions={clearButton} onPress={() => openStation(station.id)} />
    )
  );

  return (
    <Column
      gap="sm"
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.overlay, { top }]}
    >
      {row && (
        <Card isRaised isFlush>
          {row}
        </Card>
      )}
      {isStepFreeOnly && (
        <Chip
          isSelected
          role="switch"
          icon={XIcon}
          label={t('stepFreeOnly')}
          onPress={onShowAllStations}
          style={styles.filter}
        />
      )}
    </Column>
  );
}

function RouteRow({ route, actions }: { route: LegPath[]; actions: ReactNode }): ReactElement {
  const t = useMapText();
  const tUnit = useUnitText();
  const { formatTripEnds, formatStationList } = useNetwork();
  const stationIds = getPathStationIds(route);
  const changes =
    route.length > 1
      ? t('changeAt', { stations: formatStationList(getChangeStationIds(route)) })
      : t('direct');
  return (
    <ListRow
      title={formatTripEnds({
        originId: getItemAt(stationIds, 0),
        destId: getItemAt(stationIds, -1),
      })}
      subtitle={`${tUnit('stops', { count: stationIds.length - 1 })} · ${changes}`}
      actions={actions}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', start: spacing.lg, end: spacing.lg, pointerEvents: 'box-none' },
  filter: { alignSelf: 'flex-start' },
});
