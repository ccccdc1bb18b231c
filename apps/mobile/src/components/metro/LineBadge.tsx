import { getLine, getLocalized } from '@raseef/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/locale';
import { useBundle } from '../../stores/hooks';
import { getReadableTextColour } from '../../theme/contrast';
import { radii } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Layout';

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
        maxScale={1.15}
        style={{ color: getReadableTextColour(line.colour) }}
      >
        {line.number}
      </AppText>
    </View>
  );
});

export function LineBadges({ lineIds, size }: { lineIds: string[]; size?: number }): ReactElement {
  return (
    <Row gap="xs">
      {lineIds.map((lineId) => (
        <LineBadge key={lineId} lineId={lineId} size={size} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
