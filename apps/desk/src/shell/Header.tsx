import {
  ActionIcon,
  Button,
  Group,
  Text,
  useComputedColorScheme,
  useMantineColorScheme,
} from '@mantine/core';
import { Moon, Sun } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { setLanguage, useLocale } from '../i18n/i18n';

export function Header({ children }: { children?: ReactNode }): ReactElement {
  const { t, language } = useLocale();
  const { setColorScheme } = useMantineColorScheme();
  const isDark = useComputedColorScheme() === 'dark';
  const otherLanguage = language === 'ar' ? 'en' : 'ar';
  return (
    <Group component="header" justify="space-between" py="lg" gap={4}>
      <Group gap="xs" wrap="nowrap">
        <img src={`${import.meta.env.BASE_URL}icon.svg`} alt="" width={42} height={42} />
        <div>
          <Text fw={600} size="lg" lh={1.25}>
            {t('brand.name')}
          </Text>
          <Text c="dimmed" fz="0.8125rem" lh={1.4}>
            {t('brand.product')}
          </Text>
        </div>
      </Group>
      <Group gap={0} ms="auto">
        <Button
          variant="subtle"
          px="xs"
          lang={otherLanguage}
          onClick={() => setLanguage(otherLanguage)}
        >
          {t('shell.otherLanguage')}
        </Button>
        <ActionIcon
          aria-label={isDark ? t('shell.useLight') : t('shell.useDark')}
          onClick={() => setColorScheme(isDark ? 'light' : 'dark')}
        >
          {isDark ? <Sun /> : <Moon />}
        </ActionIcon>
        {children}
      </Group>
    </Group>
  );
}
