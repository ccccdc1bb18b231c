import type { LucideIcon } from 'lucide-react-native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import InfoIcon from 'lucide-react-native/icons/info';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { radii, spacing, TONES, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, layoutStyles } from './Layout';
import { useAnnouncement } from './use-announcement';

interface CalloutProps {
  title: string;
  body?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Speaks the text when it appears or changes. */
  isAnnounced?: boolean;
  children?: ReactNode;
}

const DEFAULT_ICONS: Record<Tone, LucideIcon> = {
  primary: CircleCheckIcon,
  info: InfoIcon,
  neutral: InfoIcon,
  warning: TriangleAlertIcon,
  danger: CircleAlertIcon,
};

export function Callout({
  title,
  body,
  tone = 'info',
  icon,
  isAnnounced = false,
  children,
}: CalloutProps): ReactElement {
  const { colours, isLargeText } = useTheme();
  const { foreground, background } = TONES[tone];
  useAnnouncement(isAnnounced ? [title, body].filter(Boolean).join('. ') : undefined);
  return (
    <Column
      style={[
        styles.callout,
        { backgroundColor: colours[background], borderColor: `${colours[foreground]}33` },
      ]}
    >
      <View accessible style={[styles.message, isLargeText && styles.stacked]}>
        <Icon icon={icon ?? DEFAULT_ICONS[tone]} colour={foreground} size={22} />
        <View style={!isLargeText && layoutStyles.fill}>
          <AppText variant="label" colour={foreground}>
            {title}
          </AppText>
          {body !== undefined && (
            <AppText variant="bodySmall" align="natural">
              {body}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  callout: { borderRadius: radii.lg, borderWidth: 1, padding: spacing.lg },
  message: { flexDirection: 'row', gap: spacing.md },
  stacked: { flexDirection: 'column', gap: spacing.xs },
});
