import { Group, Stack, Text } from '@mantine/core';
import {
  ACTION_LABELS,
  countOmittedDifferences,
  PART_LABELS,
  type ChangeSummary,
  type DifferenceAction,
} from '@raseef/shared/publishing';
import type { ReactElement } from 'react';
import { Tag, type Tone } from '../../components/tone';
import { useLocale } from '../../i18n/i18n';

const ACTION_TONES: Record<DifferenceAction, Tone> = {
  added: 'accent',
  changed: 'neutral',
  removed: 'danger',
};

export function DifferenceList({ summary }: { summary: ChangeSummary }): ReactElement {
  const { t, language } = useLocale();
  const omittedCount = countOmittedDifferences(summary);
  return (
    <Stack gap="sm">
      <Stack component="ul" gap="sm" m={0} p={0}>
        {summary.differences.map(({ action, part, text }, index) => (
          <Group key={index} component="li" gap="4px 10px" align="baseline">
            <Tag tone={ACTION_TONES[action]}>
              {ACTION_LABELS[action][language]} · {PART_LABELS[part][language]}
            </Tag>
            <Text flex="1 1 16rem" fz="0.9375rem">
              {text[language]}
            </Text>
          </Group>
        ))}
      </Stack>
      {omittedCount > 0 && (
        <Text size="sm" c="dimmed">
          {t('review.omitted', { total: omittedCount })}
        </Text>
      )}
    </Stack>
  );
}
