import { getStation, getStepFreeStatus, type Line } from '@raseef/shared';
import AccessibilityIcon from 'lucide-react-native/icons/accessibility';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineBadges } from '../../../components/metro/LineBadge';
import { useMetroText } from '../../../components/metro/messages';
import { useNetwork } from '../../../components/metro/use-network';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { layoutStyles, Row } from '../../../components/ui/Layout';
import { Touchable } from '../../../components/ui/Touchable';
import { openStation } from '../../../navigation/navigation';
import { useBundle, useServiceState } from '../../../stores/hooks';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';

export function LineStops({
  line,
  stationIds,
}: {
  line: Line;
  stationIds: string[];
}): ReactElement[] {
  const t = useMetroText();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const bundle = useBundle();
  const service = useServiceState();
  const { getStationName } = useNetwork();

  return stationIds.map((stationId, index) => {
    const station = getStation(bundle, stationId);
    const otherLineIds = station.lineIds.filter((id) => id !== line.id);
    const isInterchange = otherLineIds.length > 0;
    const status = service.closedStationIds.has(stationId)
      ? 'closed'
      : getStepFreeStatus(station, 'entry', service);
    const isDisrupted = status === 'closed' || status === 'elevatorOut';
    const symbols = (
      <Row>
        <LineBadges lineIds={otherLineIds} />
        {status === 'stepFree' && (
          <View role="img" aria-label={t(status)}>
            <Icon icon={AccessibilityIcon} colour="textMuted" />
          </View>
        )}
      </Row>
    );
    return (
      <Touchable key={stationId} onPress={() => openStation(stationId)} style={styles.row}>
        <View
          style={[
            styles.rail,
            index === 0 && styles.firstRail,
            index === stationIds.length - 1 && styles.lastRail,
            { backgroundColor: line.colour },
          ]}
        />
        <View style={[styles.mark, !isInterchange && { borderColor: line.colour }]} />
        <View style={layoutStyles.fill}>
          <AppText variant="label">{getStationName(stationId)}</AppText>
          {isDisrupted && (
            <AppText variant="captionStrong" colour="danger">
              {t(status)}
            </AppText>
          )}
          {isLargeText && symbols}
        </View>
        {!isLargeText && symbols}
      </Touchable>
    );
  });
}

const MARK_SIZE = 18;
const RAIL_WIDTH = 8;

const useStyles = createThemedStyles((colours) => ({
  row: {
    ...layoutStyles.row,
    minHeight: 52,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  rail: {
    position: 'absolute',
    top: -1,
    bottom: 0,
    start: spacing.gutter + (MARK_SIZE - RAIL_WIDTH) / 2,
    width: RAIL_WIDTH,
  },
  firstRail: { top: '50%' },
  lastRail: { bottom: '50%' },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colours.text,
    backgroundColor: colours.surface,
  },
}));
