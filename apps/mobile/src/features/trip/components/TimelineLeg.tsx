import { getItemAt, getLine, type Leg } from '@raseef/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LineBadge } from '../../../components/metro/LineBadge';
import { useMetroText } from '../../../components/metro/messages';
import { useNetwork } from '../../../components/metro/use-network';
import { AppText } from '../../../components/ui/AppText';
import { layoutStyles } from '../../../components/ui/Layout';
import { Touchable } from '../../../components/ui/Touchable';
import { useUnitText } from '../../../i18n/unit-messages';
import { openStation } from '../../../navigation/navigation';
import { useBundle } from '../../../stores/hooks';
import { createThemedStyles } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import { useDirections } from '../hooks/use-directions';
import { useTripText } from '../messages';

interface TimelineLegProps {
  leg: Leg;
  legIndex: number;
  closedStationIds: ReadonlySet<string>;
}

export function TimelineLeg({ leg, legIndex, closedStationIds }: TimelineLegProps): ReactElement {
  const t = useTripText();
  const tMetro = useMetroText();
  const tUnit = useUnitText();
  const styles = useStyles();
  const { getStationName, getLineName, formatTermini } = useNetwork();
  const { countStops, describeLeg } = useDirections(closedStationIds);
  const { colour } = getLine(useBundle(), leg.lineId);
  const boardingId = getItemAt(leg.stationIds, 0);
  const alightingId = getItemAt(leg.stationIds, -1);

  return (
    <View testID="trip-leg">
      <View>
        <View style={[styles.rail, { backgroundColor: colour }]} />
        <Touchable
          testID="trip-station"
          aria-label={describeLeg(leg, legIndex)}
          onPress={() => openStation(boardingId)}
          style={styles.endRow}
        >
          <LineBadge lineId={leg.lineId} />
          <View style={layoutStyles.fill}>
            <AppText variant="card">{getStationName(boardingId)}</AppText>
            <AppText variant="label" colour="primary">
              {tMetro('towards', { termini: formatTermini(leg.towardIds) })}
            </AppText>
            <AppText
              variant="caption"
              colour="textMuted"
            >{`${getLineName(leg.lineId)} · ${tUnit('stops', { count: countStops(leg) })}`}</AppText>
          </View>
        </Touchable>
        {leg.stationIds.length > 2 && (
          <View accessible style={styles.stops}>
            {leg.stationIds.slice(1, -1).map((stationId) => (
              <View key={stationId} testID="trip-station" style={styles.stop}>
                <View style={styles.dot} />
                <AppText
                  variant="bodySmall"
                  colour="textMuted"
                  style={closedStationIds.has(stationId) && styles.closed}
                >
                  {getStationName(stationId)}
                </AppText>
                {closedStationIds.has(stationId) && (
                  <AppText variant="captionStrong" colour="danger">
                    {t('passesClosed')}
                  </AppText>
                )}
              </View>
            ))}
          </View>
        )}
      </View>
      <Touchable
        testID="trip-station"
        onPress={() => openStation(alightingId)}
        style={styles.endRow}
      >
        <View style={[styles.ring, { borderColor: colour }]} />
        <View style={layoutStyles.fill}>
          <AppText variant="card">{getStationName(alightingId)}</AppText>
          <AppText variant="caption" colour="textMuted">
            {t('getOff')}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const MARKER_SIZE = 28;
const RAIL_WIDTH = 12;
const DOT_SIZE = 6;

const useStyles = createThemedStyles((colours) => ({
  rail: {
    position: 'absolute',
    start: (MARKER_SIZE - RAIL_WIDTH) / 2,
    top: MARKER_SIZE / 2,
    bottom: -spacing.xs,
    width: RAIL_WIDTH,
  },
  endRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
  stops: { paddingBottom: spacing.sm },
  stop: {
    justifyContent: 'center',
    paddingStart: MARKER_SIZE + spacing.md,
    paddingVertical: spacing.xs,
  },
  dot: {
    position: 'absolute',
    start: (MARKER_SIZE - DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colours.surface,
  },
  ring: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: 7,
    backgroundColor: colours.surface,
  },
  closed: { textDecorationLine: 'line-through' },
}));
