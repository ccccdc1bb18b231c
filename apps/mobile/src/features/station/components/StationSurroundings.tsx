import {
  formatCoordinates,
  getDistanceMetres,
  getStation,
  type Bundle,
  type Station,
} from '@raseef/shared';
import CopyIcon from 'lucide-react-native/icons/copy';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useHandoff } from '../../../components/content/use-handoff';
import { StationRow } from '../../../components/metro/StationRow';
import { WalkWarning } from '../../../components/metro/WalkWarning';
import { Card, RowGroup } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { isolateText } from '../../../i18n/direction';
import { useFormatters } from '../../../i18n/format';
import { openStation } from '../../../navigation/navigation';
import { useBundle } from '../../../stores/hooks';
import { useStationText } from '../messages';

function findNeighbourIds(bundle: Bundle, station: Station): string[] {
  const segments = bundle.segments.filter(
    ({ fromId, toId }) => fromId === station.id || toId === station.id,
  );
  return [...new Set(segments.map(({ fromId, toId }) => (fromId === station.id ? toId : fromId)))];
}

/** A titled group of rows, left out when it has none. */
function RowSection({
  title,
  children,
}: {
  title: string;
  children: ReactElement[];
}): ReactElement | null {
  if (children.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}

export function StationSurroundings({ station }: { station: Station }): ReactElement {
  const t = useStationText();
  const bundle = useBundle();
  const { localize, formatDistance } = useFormatters();
  const { copyText } = useHandoff();
  const coordinates = formatCoordinates(station).replace(',', ', ');
  const landmarks = bundle.landmarks
    .filter(({ stationId }) => stationId === station.id)
    .map((landmark) => ({ landmark, distanceMetres: getDistanceMetres(station, landmark) }))
    .sort((left, right) => left.distanceMetres - right.distanceMetres);

  return (
    <>
      <RowSection title={t('landmarks')}>
        {landmarks.map(({ landmark, distanceMetres }) => (
          <ListRow
            key={landmark.id}
            title={localize(landmark, 'name')}
            subtitle={localize(landmark, 'category')}
            value={formatDistance(distanceMetres)}
          >
            <WalkWarning distanceMetres={distanceMetres} />
          </ListRow>
        ))}
      </RowSection>
      <RowSection title={t('neighbours')}>
        {findNeighbourIds(bundle, station).map((id) => (
          <StationRow key={id} station={getStation(bundle, id)} onPress={() => openStation(id)} />
        ))}
      </RowSection>
      <RowSection title={t('office')}>
        {bundle.offices
          .filter(({ stationId }) => stationId === station.id)
          .map((office) => (
            <ListRow
              key={office.id}
              icon={CreditCardIcon}
              title={localize(office, 'name')}
              subtitle={localize(office, 'hours')}
            />
          ))}
      </RowSection>
      <Card isFlush>
        <ListRow
          icon={MapPinIcon}
          title={t('coordinates')}
          subtitle={isolateText(coordinates)}
          actions={
            <IconButton
              variant="plain"
              icon={CopyIcon}
              colour="textMuted"
              label={t('copyCoordinates')}
              onPress={() => copyText(coordinates)}
            />
          }
        />
      </Card>
    </>
  );
}
