import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { useCardStyles } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Section } from '../../../components/ui/Section';
import { Touchable } from '../../../components/ui/Touchable';
import { useSectionText } from '../../../i18n/section-messages';
import { openTab } from '../../../navigation/navigation';
import { useTheme } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { useHomeText } from '../messages';
import { SECTION_GROUPS, SECTION_ICONS, type SectionName } from '../model/sections';

const MIN_TILE_WIDTH = 100;

function openSection(section: SectionName): void {
  if (section === 'trip' || section === 'map') openTab(`/${section}`);
  else router.push(`/${section}`);
}

export function SectionTiles(): ReactElement {
  const t = useHomeText();
  const tSection = useSectionText();
  const cardStyles = useCardStyles();
  const { textScale } = useTheme();
  const { width } = useWindowDimensions();
  const maxColumnCount = Math.max(
    1,
    Math.floor((width - 2 * spacing.gutter) / (MIN_TILE_WIDTH * textScale)),
  );

  return (
    <>
      {SECTION_GROUPS.map(({ titleKey, columnCount, sections }) => {
        // Slightly under an equal share leaves room for the gaps; flexGrow takes up the rest.
        const flexBasis = `${90 / Math.min(columnCount, maxColumnCount)}%` as const;
        return (
          <Section key={titleKey} title={t(titleKey)}>
            <View style={styles.grid}>
              {sections.map((section) => (
                <Touchable
                  key={section}
                  testID="section-tile"
                  onPress={() => openSection(section)}
                  style={[cardStyles.card, styles.tile, { flexBasis }]}
                >
                  <IconTile icon={SECTION_ICONS[section]} />
                  <AppText variant={columnCount === 2 ? 'label' : 'captionStrong'} align="center">
                    {tSection(section)}
                  </AppText>
                </Touchable>
              ))}
            </View>
          </Section>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
});
