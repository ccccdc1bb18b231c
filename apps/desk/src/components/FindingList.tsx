import { Stack, Text } from '@mantine/core';
import type { Finding } from '@raseef/shared/publishing';
import type { ReactElement } from 'react';
import { useLocale } from '../i18n/i18n';

export function FindingList({ findings }: { findings: Finding[] }): ReactElement | null {
  const { language } = useLocale();
  if (findings.length === 0) return null;
  return (
    <Stack component="ul" gap="xs" m={0} p={0} style={{ listStyle: 'none' }}>
      {findings.map(({ location, text }, index) => (
        <li key={index}>
          {location && (
            <Text size="sm" fw={600}>
              {location[language]}
            </Text>
          )}
          <Text size="sm">{text[language]}</Text>
        </li>
      ))}
    </Stack>
  );
}
