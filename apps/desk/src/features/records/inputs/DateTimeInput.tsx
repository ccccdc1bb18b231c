import { Group, Input, TextInput } from '@mantine/core';
import { formatCairoIsoDate } from '@raseef/shared';
import type { ReactElement } from 'react';
import { getServerTime } from '../../../api/server-clock';
import { useLocale } from '../../../i18n/i18n';

interface DateTimeInputProps {
  label: string;
  description: string;
  error: string | undefined;
  /** ISO 8601 with no offset, which the bundle reads as Cairo time in any browser's zone. */
  value: string;
  onChange: (value: string) => void;
}

export function DateTimeInput({ value, onChange, ...wrapper }: DateTimeInputProps): ReactElement {
  const { t } = useLocale();
  const [day = '', time = ''] = value.split('T');
  const isInvalid = wrapper.error !== undefined;
  const setValue = (newDay: string, newTime: string): void =>
    onChange(newTime === '' ? newDay : `${newDay}T${newTime}`);
  // A time without a day means today.
  const setTime = (newTime: string): void =>
    setValue(day === '' && newTime !== '' ? formatCairoIsoDate(getServerTime()) : day, newTime);
  return (
    <Input.Wrapper {...wrapper} labelElement="div" role="group" aria-label={wrapper.label}>
      <Group gap="xs" mb={4}>
        <TextInput
          type="date"
          flex="3 1 9.5rem"
          miw={0}
          aria-label={t('form.day')}
          aria-description={wrapper.error ?? wrapper.description}
          error={isInvalid}
          value={day}
          onChange={(event) => setValue(event.target.value, time)}
        />
        <TextInput
          type="time"
          flex="2 1 8rem"
          miw={0}
          aria-label={t('form.time')}
          error={isInvalid}
          value={time}
          onChange={(event) => setTime(event.target.value)}
        />
      </Group>
    </Input.Wrapper>
  );
}
