import type { NoticeKind } from '@raseef/shared';
import { Accessibility, Ban, Clock, Info, RouteOff, type LucideIcon } from 'lucide-react';
import type { Tone } from '../../components/tone';

/** In the order that the desk offers them: the most urgent first. */
export const NOTICE_STYLES: Record<NoticeKind, { icon: LucideIcon; tone: Tone }> = {
  stationClosed: { icon: Ban, tone: 'danger' },
  sectionClosed: { icon: RouteOff, tone: 'danger' },
  delay: { icon: Clock, tone: 'warning' },
  elevatorOut: { icon: Accessibility, tone: 'warning' },
  info: { icon: Info, tone: 'accent' },
};
