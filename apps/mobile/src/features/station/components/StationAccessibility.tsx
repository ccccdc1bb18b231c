import {
  FEATURE_TYPES,
  getStepFreeStatus,
  type Station,
  type StationUse,
  type StepFreeStatus,
} from '@raseef/shared';
import AccessibilityIcon from 'lucide-react-native/icons/accessibility';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { FEATURE_ICONS } from '../../../components/metro/feature-icons';
import { useMetroText } from '../../../components/metro/messages';
import { Badge } from '../../../components/ui/Badge';
import { RowGroup } from '../../../components/ui/Card';
import { Row } from '../../../components/ui/Layout';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { useServiceState } from '../../../stores/hooks';
import type { Tone } from '../../../theme/tokens';
import { useStationText } from '../messages';

const STATUS_TONES: Record<StepFreeStatus, Tone> = {
  stepFree: 'primary',
  hasSteps: 'warning',
  elevatorOut: 'danger',
  notSurveyed: 'neutral',
};

export function StationAccessibility({ station }: { station: Station }): ReactElement {
  const t = useStationText();
  const tMetro = useMetroText();
  const service = useServiceState();
  const uses: StationUse[] = station.isInterchange ? ['entry', 'change'] : ['entry'];
  const features = FEATURE_TYPES.filter((feature) => station.accessibility.includes(feature));

  return (
    <Section title={t('accessibility')}>
      <RowGroup>
        {uses.map((use) => {
          const status = getStepFreeStatus(station, use, service);
          return (
            <ListRow
              key={use}
              icon={use === 'entry' ? AccessibilityIcon : RepeatIcon}
              tone={STATUS_TONES[status]}
              title={t(use)}
              subtitle={tMetro(status)}
            />
          );
        })}
        <ListRow
          title={t('features')}
          subtitle={features.length === 0 ? tMetro('notSurveyed') : undefined}
        >
          <Row wraps gap="xs">
            {features.map((feature) => (
              <Badge key={feature} icon={FEATURE_ICONS[feature]} label={tMetro(feature)} />
            ))}
          </Row>
        </ListRow>
      </RowGroup>
    </Section>
  );
}
