import { MAX_NETWORK_DISTANCE_METRES, type StationDistance } from '@raseef/shared';
import AccessibilityIcon from 'lucide-react-native/icons/accessibility';
import InfoIcon from 'lucide-react-native/icons/info';
import RouteIcon from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { StationRow } from '../../../components/metro/StationRow';
import { useNetwork } from '../../../components/metro/use-network';
import { AppText } from '../../../components/ui/AppText';
import { Callout } from '../../../components/ui/Callout';
import { RowGroup } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { IconButton } from '../../../components/ui/IconButton';
import { Column, layoutStyles, Row } from '../../../components/ui/Layout';
import { ListRow } from '../../../components/ui/ListRow';
import { useAnnouncement } from '../../../components/ui/use-announcement';
import { useFormatters } from '../../../i18n/format';
import { openStation } from '../../../navigation/navigation';
import { useOpenTrip } from '../../../navigation/use-open-trip';
import { useNearestText } from '../messages';
import { OpenSettingsButton } from './OpenSettingsButton';

export interface NearestListProps {
  nearest: StationDistance[];
  isApproximate: boolean;
  isStepFreeOnly: boolean;
  onStepFreeOnlyChange: (isStepFreeOnly: boolean) => void;
}

export function NearestList({
  nearest,
  isApproximate,
  isStepFreeOnly,
  onStepFreeOnlyChange,
}: NearestListProps): ReactElement {
  const t = useNearestText();
  const { formatDistance } = useFormatters();
  const { getStationName } = useNetwork();
  const openTrip = useOpenTrip();
  const [closest] = nearest;
  useAnnouncement(
    closest && `${getStationName(closest.station.id)}, ${formatDistance(closest.distanceMetres)}`,
  );

  return (
    <Column>
      {closest && closest.distanceMetres > MAX_NETWORK_DISTANCE_METRES && (
        <Callout
          title={t('far')}
          body={t('farHint', { distance: formatDistance(closest.distanceMetres) })}
        />
      )}
      {isApproximate && (
        <Callout isAnnounced tone="warning" title={t('approximate')} body={t('approximateHint')}>
          <OpenSettingsButton />
        </Callout>
      )}
      <Row wraps style={layoutStyles.spread}>
        <AppText variant="caption" colour="textMuted">
          {t('straightLine')}
        </AppText>
        <Chip
          role="switch"
          icon={AccessibilityIcon}
          label={t('stepFreeOnly')}
          isSelected={isStepFreeOnly}
          onPress={() => onStepFreeOnlyChange(!isStepFreeOnly)}
        />
      </Row>
      <RowGroup testID="nearest-stations">
        {!closest && <ListRow icon={InfoIcon} tone="neutral" title={t('noStepFree')} />}
        {nearest.map(({ station, distanceMetres }) => (
          <StationRow
            key={station.id}
            station={station}
            subtitle={formatDistance(distanceMetres)}
            onPress={() => openStation(station.id)}
            actions={
              <IconButton
                variant="plain"
                icon={RouteIcon}
                colour="primary"
                label={t('startFrom', { station: getStationName(station.id) })}
                onPress={() => openTrip({ originId: station.id })}
              />
            }
          />
        ))}
      </RowGroup>
    </Column>
  );
}
