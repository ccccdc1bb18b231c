import NavigationIcon from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useStores } from '../../../stores/hooks';
import { useCurrentRide } from '../hooks/use-current-ride';
import { useRideText } from '../messages';

/** Reopens the ride guide. Renders nothing when no ride is in progress. */
export function ResumeRideRow(): ReactElement | null {
  const t = useRideText();
  const { overlays } = useStores();
  if (!useCurrentRide()) return null;
  return (
    <Card isFlush>
      <ListRow
        icon={NavigationIcon}
        title={t('inProgress')}
        subtitle={t('resume')}
        onPress={() => overlays.setState({ isRideGuideOpen: true })}
      />
    </Card>
  );
}
