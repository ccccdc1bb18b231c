import {
  getChangeStationIds,
  getItemAt,
  getPathStationIds,
  type LegPath,
  type Station,
} from '@raseef/shared';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineBadges } from '../../../components/metro/LineBadge';
import { useNetwork } from '../../../components/metro/use-network';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { layoutStyles } from '../../../components/ui/Layout';
import { Touchable } from '../../../components/ui/Touchable';
import { useUnitText } from '../../../i18n/unit-messages';
import { openStation } from '../../../navigation/navigation';
import { spacing } from '../../../theme/tokens';
import { setMapFocus } from '../hooks/use-map-params';
import { useMapText } from '../messages';

/** A card with larger text would cover the map that it describes. */
const MAX_TEXT_SCALE = 1.4;

export function RouteCard({ route }: { route: LegPath[] }): ReactElement {
  const t = useMapText();
  const tUnit = useUnitText();
  const { formatTripEnds, formatStationList } = useNetwork();
  const stationIds = getPathStationIds(route);
  const changeIds = getChangeStationIds(route);
  const changes =
    changeIds.length > 0 ? t('changeAt', { stations: formatStationList(changeIds) }) : t('direct');
  return (
    <FocusCard clearLabel={t('clearRoute')}>
      <Caption
        title={formatTripEnds({
          originId: getItemAt(stationIds, 0),
          destId: getItemAt(stationIds, -1),
        })}
        subtitle={`${tUnit('stops', { count: stationIds.length - 1 })} · ${changes}`}
      />
    </FocusCard>
  );
}

export function StationCard({ station }: { station: Station }): ReactElement {
  const t = useMapText();
  const { getStationName } = useNetwork();
  return (
    <FocusCard clearLabel={t('clearStation')}>
      <Touchable onPress={() => openStation(station.id)} style={styles.station}>
        <LineBadges lineIds={station.lineIds} />
        <Caption title={getStationName(station.id)} subtitle={t('openStation')} />
      </Touchable>
    </FocusCard>
  );
}

function FocusCard({
  clearLabel,
  children,
}: {
  clearLabel: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card isRaised style={styles.card}>
      {children}
      <IconButton
        variant="plain"
        icon={XIcon}
        label={clearLabel}
        onPress={() => setMapFocus(undefined)}
      />
    </Card>
  );
}

function Caption({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return (
    <View style={layoutStyles.fill}>
      <AppText variant="label" maxScale={MAX_TEXT_SCALE}>
        {title}
      </AppText>
      <AppText variant="caption" colour="textMuted" maxScale={MAX_TEXT_SCALE}>
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...layoutStyles.row, gap: 0, paddingVertical: spacing.sm, paddingEnd: spacing.xs },
  station: { ...layoutStyles.row, flex: 1, gap: spacing.md },
});
