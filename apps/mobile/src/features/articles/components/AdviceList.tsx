import type { Article } from '@raseef/shared';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { layoutStyles, Row } from '../../../components/ui/Layout';
import { useFormatters } from '../../../i18n/format';
import { useTheme } from '../../../theme/theme';
import { useArticleText } from '../messages';

const FIRST_LINE_HEIGHT = 24;
const APPEARANCE = {
  dos: { icon: CircleCheckIcon, colour: 'primary' },
  donts: { icon: CircleXIcon, colour: 'danger' },
} as const;

/** An article's do's or don'ts. Renders nothing when it has none. */
export function AdviceList({
  article,
  kind,
}: {
  article: Article;
  kind: keyof typeof APPEARANCE;
}): ReactElement | null {
  const t = useArticleText();
  const { textScale } = useTheme();
  const items = useFormatters().localize(article, kind) ?? [];
  const { icon, colour } = APPEARANCE[kind];
  if (items.length === 0) return null;
  return (
    <Card role="group" aria-label={t(kind)}>
      <AppText variant="section" colour={colour} headingLevel={2}>
        {t(kind)}
      </AppText>
      {items.map((item, index) => (
        <Row key={index} gap="md" style={layoutStyles.alignTop}>
          <View style={{ height: FIRST_LINE_HEIGHT * textScale, justifyContent: 'center' }}>
            <Icon icon={icon} colour={colour} size={22} />
          </View>
          <AppText align="natural" style={layoutStyles.fill}>
            {item}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}
