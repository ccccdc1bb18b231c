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

/** Returns a function that says when a notice ends. */
export function useNoticeEnd(): (notice: Notice) => string {
  const t = useMetroText();
  const { formatIsoDate } = useFormatters();
  return ({ endsAt }) =>
    endsAt === undefined
      ? t('untilFurtherNotice')
      : t('noticeUntil', { date: formatIsoDate(endsAt) });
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
  const { formatStationList, getLineName, getStationName } = useNetwork();
  const describeEnd = useNoticeEnd();
  const { kind, lineId, stationIds } = notice;
  const stations =
    kind === 'sectionClosed'
      ? stationIds.map(getStationName).join(' – ')
      : formatStationList(stationIds);
  const details = [
    [t(kind), lineId && getLineName(lineId), stations].filter(Boolean).join(' · '),
    isPlanned && t('noticeFrom', { date: formatIsoDate(notice.startsAt) }),
    describeEnd(notice),
  ];
  return (
    <Callout
      {...(isPlanned ? { icon: CalendarClockIcon } : NOTICE_APPEARANCE[kind])}
      title={localize(notice, 'title')}
      body={localize(notice, 'body')}
    >
      <AppText variant="caption" colour="textMuted">
        {details.filter(Boolean).join('\n')}
      </AppText>
    </Callout>
  );
}
