import {
  countCairoDays,
  formatCairoClockTime,
  fromCairoDateTime,
  getItemAt,
  MINUTE_MS,
  toCairoDateTime,
} from '@raseef/shared';
import ClockIcon from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ChipGroup, type Choice } from '../../../components/ui/ChipGroup';
import { Column } from '../../../components/ui/Layout';
import { Sheet } from '../../../components/ui/Sheet';
import { useNow } from '../../../stores/hooks';
import { useTheme } from '../../../theme/theme';
import { useDayLabel } from '../hooks/use-day-label';
import { useTripText } from '../messages';

interface DepartureSheetProps {
  departureAt: Date | undefined;
  /** Undefined means now. */
  onConfirm: (departureAt: Date | undefined) => void;
  onClose: () => void;
}

const DAY_COUNT = 7;
const MINUTE_STEP = 5;

function createNumberChoices(count: number, step: number): Choice<number>[] {
  return Array.from({ length: count }, (_item, index) => ({
    value: index * step,
    label: String(index * step).padStart(2, '0'),
  }));
}

const HOUR_CHOICES = createNumberChoices(24, 1);
const MINUTE_CHOICES = createNumberChoices(60 / MINUTE_STEP, MINUTE_STEP);

/** Picks a time in Cairo. The system's picker would use the phone's time zone. */
export function DepartureSheet({
  departureAt,
  onConfirm,
  onClose,
}: DepartureSheetProps): ReactElement {
  const t = useTripText();
  const getDayLabel = useDayLabel();
  const { textScale } = useTheme();
  const now = useNow();
  const stepMs = MINUTE_STEP * MINUTE_MS;
  const initialAt = departureAt ?? new Date((Math.floor(now.getTime() / stepMs) + 1) * stepMs);
  const [dayOffset, setDayOffset] = useState(countCairoDays(now, initialAt));
  const [hour, setHour] = useState(toCairoDateTime(initialAt).hour);
  const [minute, setMinute] = useState(toCairoDateTime(initialAt).minute);

  const today = toCairoDateTime(now);
  const getInstantOn = (offset: number): Date =>
    fromCairoDateTime({ ...today, day: today.day + offset, hour, minute });
  // A time that has passed today means tomorrow.
  const dayOffsets = Array.from({ length: DAY_COUNT }, (_item, offset) => offset).filter(
    (offset) => getInstantOn(offset) > now,
  );
  const selectedOffset = Math.max(dayOffset, getItemAt(dayOffsets, 0));
  const selectedAt = getInstantOn(selectedOffset);
  const gridChipStyle = {
    flexBasis: `${Math.min(14 * textScale, 22)}%`,
    paddingHorizontal: 0,
  } as const;

  return (
    <Sheet
      title={t('departureTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t('confirmDeparture', { time: formatCairoClockTime(selectedAt) })}
          onPress={() => onConfirm(selectedAt)}
        />
      }
    >
      {departureAt && (
        <Button
          variant="secondary"
          icon={ClockIcon}
          label={t('leaveNow')}
          onPress={() => onConfirm(undefined)}
        />
      )}
      <ChipGroup
        label={t('day')}
        choices={dayOffsets.map((offset) => ({
          value: offset,
          label: getDayLabel(getInstantOn(offset)),
        }))}
        value={selectedOffset}
        onChange={setDayOffset}
        chipStyle={{ flexGrow: 0 }}
      />
      <Column gap="sm">
        <AppText variant="label">{t('hour')}</AppText>
        <ChipGroup
          label={t('hour')}
          choices={HOUR_CHOICES}
          value={hour}
          onChange={setHour}
          chipStyle={gridChipStyle}
        />
      </Column>
      <Column gap="sm">
        <AppText variant="label">{t('minute')}</AppText>
        <ChipGroup
          label={t('minute')}
          choices={MINUTE_CHOICES}
          value={minute}
          onChange={setMinute}
          chipStyle={gridChipStyle}
        />
      </Column>
    </Sheet>
  );
}
