import { findHotlines } from '@raseef/shared';
import { Redirect } from 'expo-router';
import CopyIcon from 'lucide-react-native/icons/copy';
import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import PhoneIcon from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ExternalPage } from '../../../components/content/ExternalPage';
import { useHandoff } from '../../../components/content/use-handoff';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { layoutStyles, Row } from '../../../components/ui/Layout';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { useAnnouncement } from '../../../components/ui/use-announcement';
import { useCommonText } from '../../../i18n/common-messages';
import { useFormatters } from '../../../i18n/format';
import { useRouteParam } from '../../../navigation/navigation';
import { useBundle, useRecords } from '../../../stores/hooks';
import { createThemedStyles, useTheme } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { useIsKeyboardOpen } from '../hooks/use-is-keyboard-open';
import { useComplaintText } from '../messages';
import { findPortal } from '../model/complaint-rules';

export function PortalScreen(): ReactElement {
  const t = useComplaintText();
  const tCommon = useCommonText();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const bundle = useBundle();
  const { localize } = useFormatters();
  const { openLink, copyText } = useHandoff();
  const draftId = useRouteParam('draft');
  const draft = useRecords('complaintDrafts').items.find(({ id }) => id === draftId);
  const portal = findPortal(bundle);
  const [hotline] = findHotlines(bundle, 'complaints');
  const isKeyboardOpen = useIsKeyboardOpen();
  useAnnouncement(draft && `${t('notSent')}. ${t('notSentHint')}`);
  if (!portal || !draft) return <Redirect href="/complaints" />;

  const copyProps = {
    icon: CopyIcon,
    label: t('copyAgain'),
    onPress: () => copyText(draft.text.trim()),
  };
  return (
    <ScreenFrame
      title={t('portal')}
      // The portal's form needs all the room above the keyboard.
      footer={
        !isKeyboardOpen && (
          <Row style={styles.actions}>
            {isLargeText ? (
              <IconButton {...copyProps} colour="primary" />
            ) : (
              <Button {...copyProps} variant="secondary" style={layoutStyles.fill} />
            )}
            <IconButton
              icon={ExternalLinkIcon}
              label={tCommon('openInBrowser')}
              onPress={() => openLink(portal.url)}
            />
            {hotline && (
              <IconButton
                icon={PhoneIcon}
                label={localize(hotline, 'label')}
                onPress={() => openLink(hotline.url)}
              />
            )}
          </Row>
        )
      }
    >
      <View accessible style={[styles.reminder, isKeyboardOpen && styles.hidden]}>
        <AppText variant="label" colour="warning" maxScale={1.4}>
          {t('notSent')}
        </AppText>
        <AppText variant="caption" maxScale={1.4}>
          {t('notSentHint')}
        </AppText>
      </View>
      <ExternalPage url={portal.url} title={localize(portal, 'label')} />
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colours) => ({
  actions: { justifyContent: 'space-around' },
  hidden: { display: 'none' },
  reminder: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colours.warningTint,
  },
}));
