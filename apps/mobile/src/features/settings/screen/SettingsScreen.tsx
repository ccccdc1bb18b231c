import { router } from 'expo-router';
import HeartIcon from 'lucide-react-native/icons/heart';
import LockIcon from 'lucide-react-native/icons/lock';
import ScrollTextIcon from 'lucide-react-native/icons/scroll-text';
import { memo, type ReactElement } from 'react';
import { RiderCategoryRow } from '../../../components/metro/RiderCategoryRow';
import { StepFreeRow } from '../../../components/metro/StepFreeRow';
import { RowGroup } from '../../../components/ui/Card';
import { Deferred } from '../../../components/ui/Deferred';
import { ListRow } from '../../../components/ui/ListRow';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { useSectionText } from '../../../i18n/section-messages';
import { useServices } from '../../../services/services';
import { ContentSettings } from '../components/ContentSettings';
import { DeleteDataRow } from '../components/DeleteDataRow';
import { DisplaySettings } from '../components/DisplaySettings';
import { useSettingsText } from '../messages';

export const SettingsScreen = memo(function SettingsScreen(): ReactElement {
  const t = useSettingsText();
  const tSection = useSectionText();
  const { system } = useServices();
  return (
    <Screen isTab title={tSection('settings')}>
      <DisplaySettings />
      <Section title={t('trips')}>
        <RowGroup>
          <RiderCategoryRow />
          <StepFreeRow />
        </RowGroup>
      </Section>
      <Deferred>
        <ContentSettings />
        <Section title={t('about')}>
          <RowGroup>
            <ListRow
              icon={LockIcon}
              title={t('privacy')}
              subtitle={t('privacyHint')}
              onPress={() => router.push('/privacy')}
            />
            <ListRow
              icon={ScrollTextIcon}
              title={t('errorLog')}
              subtitle={t('errorLogHint')}
              onPress={() => router.push('/error-log')}
            />
            <ListRow
              icon={HeartIcon}
              title={t('credits')}
              subtitle={t('appVersion', { version: system.appVersion })}
              onPress={() => router.push('/credits')}
            />
            <DeleteDataRow />
          </RowGroup>
        </Section>
      </Deferred>
    </Screen>
  );
});
