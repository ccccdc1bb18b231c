import type { GuideTopic } from '@raseef/shared';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/format';
import { useBundle } from '../../stores/hooks';
import { createThemedStyles } from '../../theme/theme';
import { radii } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { NothingPublished } from '../ui/EmptyState';
import { Column, layoutStyles, Row } from '../ui/Layout';
import { MarkdownBody } from './MarkdownBody';

function StepList({ steps }: { steps: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <Column role="list" gap="lg">
      {steps.map((step, index) => (
        <Row key={index} accessible role="listitem" gap="md" style={layoutStyles.alignTop}>
          <View style={styles.number}>
            <AppText variant="label" colour="primary" align="center" maxScale={1.3}>
              {index + 1}
            </AppText>
          </View>
          <AppText align="natural" style={styles.step}>
            {step}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

/** The bundle's guides on one topic, or an empty state with `icon`. */
export function GuideList({ topic, icon }: { topic: GuideTopic; icon: LucideIcon }): ReactElement {
  const { localize } = useFormatters();
  const guides = useBundle().guides.filter((guide) => guide.topic === topic);
  if (guides.length === 0) return <NothingPublished icon={icon} />;
  return (
    <Column>
      {guides.map((guide) => {
        const steps = localize(guide, 'steps');
        const body = localize(guide, 'body');
        return (
          <Card key={guide.id} isRaised>
            <AppText variant="section" headingLevel={2}>
              {localize(guide, 'title')}
            </AppText>
            {steps && <StepList steps={steps} />}
            {body !== undefined && <MarkdownBody markdown={body} />}
          </Card>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles((colours) => ({
  number: {
    width: 32,
    height: 32,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colours.primaryTint,
  },
  step: { flex: 1, paddingTop: 3 },
}));
