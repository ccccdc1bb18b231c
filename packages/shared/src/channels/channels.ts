import type { Bundle, Channel, ChannelAudience } from '../bundle';

function filterByAudience(channels: Channel[], audience: ChannelAudience): Channel[] {
  return channels.filter((channel) => (channel.audience ?? 'passengers') === audience);
}

/** The contacts for `audience`, or the general ones when the bundle has none for it. */
export function findContacts({ channels }: Bundle, audience: ChannelAudience): Channel[] {
  const contacts = channels.filter(({ kind }) => kind !== 'video' && kind !== 'complaints');
  const ownContacts = filterByAudience(contacts, audience);
  return ownContacts.length > 0 ? ownContacts : filterByAudience(contacts, 'passengers');
}

export function findHotlines(bundle: Bundle, audience: ChannelAudience): Channel[] {
  return findContacts(bundle, audience).filter(({ kind }) => kind === 'phone');
}
