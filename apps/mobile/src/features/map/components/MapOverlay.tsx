import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '../../../components/ui/Chip';
import { Column } from '../../../components/ui/Layout';
import { spacing } from '../../../theme/tokens';
import type { MapFocus } from '../hooks/use-map-params';
import { useMapText } from '../messages';
import { RouteCard, StationCard } from './FocusCards';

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

  return (
    <Column
      gap="sm"
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.overlay, { top }]}
    >
      {route ? <RouteCard route={route} /> : station && <StationCard station={station} />}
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

const styles = StyleSheet.create({
  overlay: { position: 'absolute', start: spacing.lg, end: spacing.lg, pointerEvents: 'box-none' },
  filter: { alignSelf: 'flex-start' },
});
