import { getLine, getLocalized } from '@raseef/shared';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { useBundle } from '../../stores/hooks';
import { getReadableTextColour } from '../../theme/contrast';
import { useTheme } from '../../theme/theme';
import { MAX_SYMBOL_TEXT_SCALE, radii } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Layout';

/** A line is always shown by its number as well as its colour. */
export const LineBadge = memo(function LineBadge({
  lineId,
  size = 28,
}: {
  lineId: string;
  size?: number;
}): ReactElement {
  const line = getLine(useBundle(), lineId);
  const { language } = useLocale();
  return (
    <View
      role="img"
      aria-label={getLocalized(line, 'name', language)}
      style={[styles.badge, { minWidth: size, height: size, backgroundColor: line.colour }]}
    >
      <AppText
        variant={size < 28 ? 'captionStrong' : 'label'}
        align="center"
        maxScale={Math.max(1.15, size / 24)}
        style={{ color: getReadableTextColour(line.colour) }}
      >
        {line.number}
      </AppText>
    </View>
  );
});

/** With large text the badges grow, and stand above one another to leave the text its width. */
export function LineBadges({
  lineIds,
  size = 28,
}: {
  lineIds: string[];
  size?: number;
}): ReactNode {
  const { textScale, isLargeText } = useTheme();
  const scaledSize = Math.round(size * Math.min(textScale, MAX_SYMBOL_TEXT_SCALE));
  const badges = lineIds.map((lineId) => (
    <LineBadge key={lineId} lineId={lineId} size={scaledSize} />
  ));
  const Group = isLargeText ? Column : Row;
  return badges.length > 1 ? <Group gap="xs">{badges}</Group> : badges;
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
