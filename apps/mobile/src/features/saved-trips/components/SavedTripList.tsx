import { router } from 'expo-router';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import { memo, type ReactElement } from 'react';
import { RowGroup } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { useRecords } from '../../../stores/hooks';
import { useSavedTripText } from '../messages';
import { RenameButton } from './RenameButton';
import { SavedTripRow } from './SavedTripRow';

/** The saved trips with renaming, reordering and deleting. */
export const SavedTripList = memo(function SavedTripList(): ReactElement {
  const t = useSavedTripText();
  const trips = useRecords('trips').items;

  return (
    <Section
      title={t('title')}
      action={
        trips.length > 1 && (
          <Chip label={t('reorder')} onPress={() => router.push('/reorder-trips')} />
        )
      }
    >
      <RowGroup>
        {trips.length === 0 && (
          <ListRow
            icon={BookmarkIcon}
            tone="neutral"
            title={t('empty')}
            subtitle={t('emptyHint')}
          />
        )}
        {trips.map((trip) => (
          <SavedTripRow key={trip.id} trip={trip} renameButton={<RenameButton trip={trip} />} />
        ))}
      </RowGroup>
    </Section>
  );
});
