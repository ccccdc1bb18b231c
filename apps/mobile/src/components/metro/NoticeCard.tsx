import type { Notice, NoticeKind } from '@raseef/shared';
import type { LucideIcon } from 'lucide-react-native';
import AccessibilityIcon from 'lucide-react-native/icons/accessibility';
import BanIcon from 'lucide-react-native/icons/ban';
import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import ClockIcon from 'lucide-react-native/icons/clock';
import InfoIcon from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useFormatters } from '../../i18n/format';
import type { Tone } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { useMetroText } from './messages';
import { useNetwork } from './use-network';

export const NOTICE_APPEARANCE: Record<NoticeKind, { icon: LucideIcon; tone: Tone }> = {
  info: { icon: InfoIcon, tone: 'info' },
  delay: { icon: ClockIcon, tone: 'warning' },
  elevatorOut: { icon: AccessibilityIcon, tone: 'warning' },
  stationClosed: { icon: BanIcon, tone: 'danger' },
  sectionClosed: { icon: BanIcon, tone: 'danger' },
};

/** Returns a function that describes a notice's kind and scope, such as "Station closed · Sadat". */
export function useNoticeSummary(): (notice: Notice) => string {
  const t = useMetroText();
  const { formatStationList, getLineName, getStationName } = useNetwork();
  return ({ kind, lineId, stationIds }) => {
    const stations =
      kind === 'sectionClosed'
        ? stationIds.map(getStationName).join(' – ')
        : formatStationList(stationIds);
    return [t(kind), lineId && getLineName(lineId), stations].filter(Boolean).join(' · ');
  };
}

export function NoticeCard({
  notice,
  isPlanned = false,
}: {
  notice: Notice;
  isPlanned?: boolean;
}): ReactElement {
  const t = useMetroText();
  const { localize, formatIsoDate } = useFormatters();
  const summarizeNotice = useNoticeSummary();
  const { icon, tone } = NOTICE_APPEARANCE[notice.kind];
  const details = [
    isPlanned ? `${t('planned')}: ${summarizeNotice(notice)}` : summarizeNotice(notice),
    isPlanned && t('noticeFrom', { date: formatIsoDate(notice.startsAt) }),
    notice.endsAt === undefined
      ? t('untilFurtherNotice')
      : t('noticeUntil', { date: formatIsoDate(notice.endsAt) }),
  ];
  return (
    <Callout
      icon={isPlanned ? CalendarClockIcon : icon}
      tone={isPlanned ? 'info' : tone}
      title={localize(notice, 'title')}
      body={localize(notice, 'body')}
    >
      <AppText variant="caption" colour="textMuted">
        {details.filter(Boolean).join('\n')}
      </AppText>
    </Callout>
  );
}
