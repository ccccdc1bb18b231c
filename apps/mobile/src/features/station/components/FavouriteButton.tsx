import StarIcon from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/ui/IconButton';
import { useSaveReporter } from '../../../components/ui/Toast';
import { useRecords } from '../../../stores/hooks';
import { useStationText } from '../messages';

export function FavouriteButton({ stationId }: { stationId: string }): ReactElement {
  const t = useStationText();
  const reportSave = useSaveReporter();
  const { items, save, remove } = useRecords('favourites');
  const favourite = items.find((item) => item.stationId === stationId);

  function toggleFavourite(): Promise<boolean> {
    if (favourite) return reportSave(remove(favourite), t('favouriteRemoved'));
    return reportSave(save({ stationId, addedAt: new Date().toISOString() }), t('favouriteAdded'));
  }

  return (
    <IconButton
      role="switch"
      aria-checked={favourite !== undefined}
      icon={StarIcon}
      colour="primary"
      isFilled={favourite !== undefined}
      label={t('favourite')}
      onPress={toggleFavourite}
    />
  );
}
