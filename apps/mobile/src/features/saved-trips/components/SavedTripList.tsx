import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import { memo, useState, type ReactElement } from 'react';
import { RowGroup } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { useRecords } from '../../../stores/hooks';
import { useSavedTripText } from '../messages';
import { RenameButton } from './RenameButton';
import { ReorderList } from './ReorderList';
import { SavedTripRow } from './SavedTripRow';

/** The saved trips with renaming, reordering and deleting. */
export const SavedTripList = memo(function SavedTripList(): ReactElement {
  const t = useSavedTripText();
  const trips = useRecords('trips').items;
  const [isReorderRequested, setIsReorderRequested] = useState(false);
  const canReorder = trips.length > 1;
  const isReordering = canReorder && isReorderRequested;

  return (
    <Section
      title={t('title')}
      action={
        canReorder && (
          <Chip
            label={t(isReordering ? 'done' : 'reorder')}
            isSelected={isReordering}
            onPress={() => setIsReorderRequested(!isReordering)}
          />
        )
      }
    >
      {isReordering ? (
        <ReorderList />
      ) : (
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
      )}
    </Section>
  );
});
