import { getDistanceMetres, getStation, type Coordinates } from '@raseef/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/format';
import { openStation } from '../../navigation/navigation';
import { useBundle } from '../../stores/hooks';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { layoutStyles, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { LineBadges } from './LineBadge';
import { useMetroText } from './messages';
import { WalkWarning } from './WalkWarning';

interface StationPlaceCardProps {
  title: string;
  subtitle: string;
  stationId: string;
  /** Absent for something inside the station. */
  position?: Coordinates;
}

/** A landmark, office or shop, which opens its station. */
export function StationPlaceCard({
  title,
  subtitle,
  stationId,
  position,
}: StationPlaceCardProps): ReactElement {
  const t = useMetroText();
  const { localize, formatDistance } = useFormatters();
  const station = getStation(useBundle(), stationId);
  const stationName = localize(station, 'name');
  const distanceMetres = getDistanceMetres(position ?? station, station);
  return (
    <Card isFlush>
      <ListRow title={title} subtitle={subtitle} onPress={() => openStation(stationId)}>
        <Row style={styles.station}>
          <LineBadges lineIds={station.lineIds} size={22} />
          <AppText variant="bodySmall" style={layoutStyles.fill}>
            {position
              ? t('distanceFrom', {
                  distance: formatDistance(distanceMetres),
                  station: stationName,
                })
              : stationName}
          </AppText>
        </Row>
        <WalkWarning distanceMetres={distanceMetres} />
      </ListRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  station: { marginVertical: spacing.xs },
});
