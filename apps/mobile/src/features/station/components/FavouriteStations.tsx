import type { ReactElement } from 'react';
import { useMetroText } from '../../../components/metro/messages';
import { StationRow } from '../../../components/metro/StationRow';
import { UnavailableRow } from '../../../components/metro/UnavailableRow';
import { useNetwork } from '../../../components/metro/use-network';
import { RowGroup } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { openStation } from '../../../navigation/navigation';
import { useRecords } from '../../../stores/hooks';

/** The favourites on Home. Renders nothing when there are none. */
export function FavouriteStations(): ReactElement | null {
  const tMetro = useMetroText();
  const { findStation } = useNetwork();
  const { items: favourites, remove } = useRecords('favourites');
  if (favourites.length === 0) return null;
  return (
    <Section title={tMetro('favourites')}>
      <RowGroup>
        {favourites.map((favourite) => {
          const station = findStation(favourite.stationId);
          return station ? (
            <StationRow
              key={station.id}
              station={station}
              onPress={() => openStation(station.id)}
            />
          ) : (
            <UnavailableRow
              key={favourite.stationId}
              name={tMetro('removedStation')}
              onDelete={() => remove(favourite)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
