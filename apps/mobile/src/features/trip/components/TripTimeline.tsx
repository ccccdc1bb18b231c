import type { Leg } from '@raseef/shared';
import FootprintsIcon from 'lucide-react-native/icons/footprints';
import { Fragment, type ReactElement } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { layoutStyles, Row } from '../../../components/ui/Layout';
import { useUnitText } from '../../../i18n/unit-messages';
import { useBundle } from '../../../stores/hooks';
import { createThemedStyles } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import { useTripText } from '../messages';
import { TimelineLeg } from './TimelineLeg';

interface TripTimelineProps {
  legs: Leg[];
  closedStationIds: ReadonlySet<string>;
}

export function TripTimeline({ legs, closedStationIds }: TripTimelineProps): ReactElement {
  const t = useTripText();
  const tUnit = useUnitText();
  const styles = useStyles();
  const { transferMinutes } = useBundle().config;
  return (
    <Card style={styles.card}>
      {legs.map((leg, legIndex) => (
        <Fragment key={legIndex}>
          {legIndex > 0 && (
            <Row testID="trip-change" gap="md" style={styles.change}>
              <Icon icon={FootprintsIcon} colour="textMuted" />
              <AppText variant="label" style={layoutStyles.fill}>
                {t('changeHere', { duration: tUnit('minutes', { count: transferMinutes }) })}
              </AppText>
            </Row>
          )}
          <TimelineLeg leg={leg} legIndex={legIndex} closedStationIds={closedStationIds} />
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { paddingBottom: spacing.sm },
  change: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colours.surfaceMuted },
}));
