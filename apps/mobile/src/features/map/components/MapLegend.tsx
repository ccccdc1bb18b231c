import type { Line } from '@raseef/shared';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { layoutStyles, Row } from '../../../components/ui/Layout';
import { Section } from '../../../components/ui/Section';
import { useTheme } from '../../../theme/theme';
import { useMapText } from '../messages';

/** Shows each symbol on a piece of `line`. */
export function MapLegend({ line }: { line: Line }): ReactElement {
  const t = useMapText();
  const { colours } = useTheme();
  const entries = [
    {
      name: 'stop',
      symbol: <Circle r={5} fill={colours.surface} stroke={line.colour} strokeWidth={2.5} />,
    },
    {
      name: 'fork',
      symbol: <Circle r={8} fill={colours.surface} stroke={line.colour} strokeWidth={3.5} />,
    },
    {
      name: 'interchange',
      symbol: <Circle r={8} fill={colours.surface} stroke={colours.text} strokeWidth={3.5} />,
    },
    {
      name: 'closedStation',
      symbol: (
        <>
          <Circle r={10} fill={colours.danger} />
          <Path
            d="M-4 -4L4 4M-4 4L4 -4"
            stroke={colours.surface}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </>
      ),
    },
    { name: 'closedSection', symbol: null },
  ] as const;

  return (
    <Section title={t('legend')}>
      <Card>
        {entries.map(({ name, symbol }) => (
          <Row key={name} gap="lg">
            <Svg width={44} height={24} viewBox="-22 -12 44 24">
              <Path
                d="M-22 0H22"
                stroke={line.colour}
                strokeWidth={7}
                strokeDasharray={name === 'closedSection' ? [4, 4] : undefined}
              />
              {symbol}
            </Svg>
            <AppText variant="bodySmall" style={layoutStyles.fill}>
              {t(name)}
            </AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
