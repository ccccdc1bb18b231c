import { groupItems } from '@raseef/shared';
import { router } from 'expo-router';
import MessageSquareTextIcon from 'lucide-react-native/icons/message-square-text';
import PhoneIcon from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { ChannelList } from '../../../components/content/ChannelList';
import { Button } from '../../../components/ui/Button';
import { useHasPainted } from '../../../components/ui/Deferred';
import { NothingPublished } from '../../../components/ui/EmptyState';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { useSectionText } from '../../../i18n/section-messages';
import { useBundle } from '../../../stores/hooks';
import { useContactText } from '../messages';

export function ContactScreen(): ReactElement {
  const t = useContactText();
  const tSection = useSectionText();
  const { channels } = useBundle();
  const channelsByAudience = groupItems(channels, (channel) => channel.audience ?? 'passengers');
  // The first group fills the screen.
  const groups = [...channelsByAudience].slice(0, useHasPainted() ? undefined : 1);
  return (
    <Screen title={tSection('contact')}>
      {channels.length === 0 && <NothingPublished icon={PhoneIcon} />}
      {groups.map(([audience, audienceChannels]) => (
        <Section key={audience} title={t(audience)}>
          <ChannelList channels={audienceChannels} />
        </Section>
      ))}
      <Button
        variant="secondary"
        icon={MessageSquareTextIcon}
        label={t('write')}
        onPress={() => router.push('/complaints')}
      />
    </Screen>
  );
}
