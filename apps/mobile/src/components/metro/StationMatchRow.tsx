import { getDistanceMetres, getStation, type PlaceMatch } from '@raseef/shared';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { isolateText } from '../../i18n/direction';
import { useFormatters } from '../../i18n/format';
import { preventLineBreaks } from '../../i18n/line-breaks';
import { useBundle } from '../../stores/hooks';
import { Badge } from '../ui/Badge';
import { useMetroText } from './messages';
import { StationRow } from './StationRow';
import { WalkWarning } from './WalkWarning';

/** A search result, which says why it matched when that was not by the station's name. */
export function StationMatchRow({
  match,
  onPress,
}: {
  match: PlaceMatch;
  onPress: () => void;
}): ReactElement {
  const t = useMetroText();
  const bundle = useBundle();
  const { localize, formatDistance } = useFormatters();
  const station = getStation(bundle, match.stationId);
  const landmark =
    match.landmarkId === undefined
      ? undefined
      : bundle.landmarks.find(({ id }) => id === match.landmarkId);
  const distanceMetres = landmark ? getDistanceMetres(landmark, station) : 0;
  return (
    <StationRow station={station} onPress={onPress}>
      {match.matchedBy === 'alias' && (
        <Badge tone="neutral" label={t('matchedAlias', { name: isolateText(match.matchedText) })} />
      )}
      {landmark && (
        <Badge
          icon={LandmarkIcon}
          label={t('matchedLandmark', {
            name: localize(landmark, 'name'),
            distance: preventLineBreaks(formatDistance(distanceMetres)),
          })}
        />
      )}
      <WalkWarning distanceMetres={distanceMetres} />
    </StationRow>
  );
}
