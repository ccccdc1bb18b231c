import { Button, Stack, Title } from '@mantine/core';
import type { ReactElement } from 'react';
import { useLocale } from '../i18n/i18n';

export function CrashPage(): ReactElement {
  const { t } = useLocale();
  return (
    <Stack component="main" align="center" p="xl">
      <Title ta="center">{t('shell.crashed')}</Title>
      <Button component="a" href={import.meta.env.BASE_URL}>
        {t('shell.home')}
      </Button>
    </Stack>
  );
}
