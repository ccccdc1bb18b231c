import type { LucideIcon } from 'lucide-react-native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { spacing, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { layoutStyles } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Takes the icon's position. */
  leading?: ReactNode;
  /** A short trailing text, which moves under the title when the text is large. */
  value?: string;
  /** Replaces the chevron. It must not be a control. */
  indicator?: ReactNode;
  /** Controls beside the pressable area, since screen readers cannot reach nested ones. */
  actions?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  indicator,
  actions,
  children,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { isLargeText } = useTheme();
  const valueText = value !== undefined && (
    <AppText
      variant="label"
      colour="primary"
      align={isLargeText ? 'start' : 'end'}
      style={!isLargeText && styles.value}
    >
      {value}
    </AppText>
  );
  const hasChevron = onPress !== undefined && indicator === undefined && !actions;
  const content = (
    <>
      {icon && !isLargeText ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={layoutStyles.fill}>
        <AppText variant="label">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" colour="textMuted">
            {subtitle}
          </AppText>
        )}
        {isLargeText && valueText}
        {children}
      </View>
      {!isLargeText && valueText}
      {hasChevron ? (
        <Icon icon={ChevronRightIcon} size={18} colour="textMuted" isDirectional />
      ) : (
        indicator
      )}
    </>
  );
  const style = [styles.row, Boolean(actions) && !isLargeText && styles.besideActions];
  const body = onPress ? (
    <Touchable {...accessibilityProps} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
  if (!actions) return body;
  return (
    <View style={!isLargeText && layoutStyles.row}>
      {body}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  besideActions: { flex: 1, paddingEnd: 0 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', paddingEnd: spacing.xs },
  value: { maxWidth: '40%' },
});
