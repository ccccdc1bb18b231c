import { getLinkAddress, getUrlHost, type Channel, type ChannelKind } from '@raseef/shared';
import type { LucideIcon } from 'lucide-react-native';
import CirclePlayIcon from 'lucide-react-native/icons/circle-play';
import GlobeIcon from 'lucide-react-native/icons/globe';
import MailIcon from 'lucide-react-native/icons/mail';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import MessageSquareTextIcon from 'lucide-react-native/icons/message-square-text';
import PhoneIcon from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { isolateText } from '../../i18n/direction';
import { useFormatters } from '../../i18n/format';
import { allowAddressBreak } from '../../i18n/line-breaks';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { useHandoff } from './use-handoff';

const CHANNEL_ICONS: Record<ChannelKind, LucideIcon> = {
  video: CirclePlayIcon,
  social: GlobeIcon,
  messaging: MessageCircleIcon,
  complaints: MessageSquareTextIcon,
  phone: PhoneIcon,
  email: MailIcon,
};

/** Renders nothing when there are no channels. */
export function ChannelList({ channels }: { channels: Channel[] }): ReactElement | null {
  const { localize } = useFormatters();
  const { openLink } = useHandoff();
  if (channels.length === 0) return null;
  return (
    <RowGroup>
      {channels.map((channel) => (
        <ListRow
          key={channel.id}
          icon={CHANNEL_ICONS[channel.kind]}
          title={localize(channel, 'label')}
          subtitle={isolateText(
            getUrlHost(channel.url) ?? allowAddressBreak(getLinkAddress(channel.url)),
          )}
          onPress={() => openLink(channel.url)}
        />
      ))}
    </RowGroup>
  );
}
