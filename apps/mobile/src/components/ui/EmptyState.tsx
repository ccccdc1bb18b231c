import type { LucideIcon } from 'lucide-react-native';
import SearchXIcon from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useCommonText } from '../../i18n/common-messages';
import { useTheme } from '../../theme/theme';
import { spacing, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { useAnnouncement } from './use-announcement';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  body?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, tone, children }: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" style={styles.container}>
      <Column accessible gap="sm" style={styles.message}>
        <IconTile icon={icon} tone={tone} size={72} isRound />
        <AppText variant="card" align="center" style={styles.text}>
          {title}
        </AppText>
        {body !== undefined && (
          <AppText variant="bodySmall" colour="textMuted" align="center" style={styles.text}>
            {body}
          </AppText>
        )}
      </Column>
      {children}
    </Column>
  );
}

export function NothingPublished({ icon }: { icon: LucideIcon }): ReactElement {
  const t = useCommonText();
  return <EmptyState icon={icon} title={t('nothingPublished')} body={t('nothingPublishedHint')} />;
}

export function NoSearchResults(): ReactElement {
  const t = useCommonText();
  return (
    <EmptyState
      icon={SearchXIcon}
      tone="neutral"
      title={t('noResults')}
      body={t('noResultsHint')}
    />
  );
}

export function LoadingState({ label }: { label: string }): ReactElement {
  const { colours } = useTheme();
  useAnnouncement(label);
  return (
    <Column style={styles.container}>
      <ActivityIndicator
        accessible
        accessibilityLabel={label}
        size="large"
        color={colours.primary}
      />
      <AppText aria-hidden colour="textMuted" align="center">
        {label}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.xl },
  message: { alignItems: 'center' },
  text: { alignSelf: 'stretch' },
});
