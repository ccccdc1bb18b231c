import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/theme';
import { radii, TONES, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles, Row } from './Layout';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export const Badge = memo(function Badge({
  label,
  tone = 'primary',
  icon,
}: BadgeProps): ReactElement {
  const { colours } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colours[background] }]}>
      {icon && <Icon icon={icon} size={14} colour={foreground} />}
      <AppText variant="captionStrong" colour={foreground} style={layoutStyles.shrink}>
        {label}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: radii.sm,
    paddingHorizontal: 10,
    paddingVertical: 3,
    marginVertical: 2,
  },
});
