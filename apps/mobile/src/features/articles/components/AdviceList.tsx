import type { Article } from '@raseef/shared';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { layoutStyles } from '../../../components/ui/Layout';
import { useFormatters } from '../../../i18n/format';
import { useTheme } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { useArticleText } from '../messages';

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
  const { isLargeText } = useTheme();
  const items = useFormatters().localize(article, kind) ?? [];
  const { icon, colour } = APPEARANCE[kind];
  if (items.length === 0) return null;
  return (
    <Card role="group" aria-label={t(kind)}>
      <AppText variant="section" colour={colour} headingLevel={2}>
        {t(kind)}
      </AppText>
      {items.map((item, index) => (
        <View key={index} style={!isLargeText && styles.row}>
          <Icon icon={icon} colour={colour} size={22} />
          <AppText align="natural" style={!isLargeText && layoutStyles.fill}>
            {item}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
