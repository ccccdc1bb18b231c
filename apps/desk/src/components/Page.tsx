import { Box, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { CircleCheck } from 'lucide-react';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { NavigationType, useLocation, useNavigationType } from 'react-router';
import { useLocale } from '../i18n/i18n';
import { Callout } from './tone';

/** The navigation state that makes the next page confirm a publish. */
export const PUBLISHED_STATE = 'published';

interface PageProps {
  title: string;
  intro?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Page({ title, intro, action, children }: PageProps): ReactElement {
  const { t } = useLocale();
  const location = useLocation();
  const isRevisit = useNavigationType() === NavigationType.Pop;
  const headingRef = useRef<HTMLHeadingElement>(null);
  useDocumentTitle(`${title} · ${t('brand.name')}`);

  useEffect(() => {
    window.scrollTo(0, 0);
    if (!(document.activeElement instanceof HTMLInputElement)) headingRef.current?.focus();
  }, [location.key]);

  return (
    <Stack gap="lg">
      <Group justify="space-between">
        <Box flex="1 1 16rem">
          <Title ref={headingRef} tabIndex={-1}>
            {title}
          </Title>
          {intro && <Text c="dimmed">{intro}</Text>}
        </Box>
        {action}
      </Group>
      {location.state === PUBLISHED_STATE && !isRevisit && (
        <Callout
          key={location.key}
          tone="accent"
          icon={CircleCheck}
          role="alert"
          title={t('review.published')}
        >
          <Text size="sm">{t('review.publishedHint')}</Text>
        </Callout>
      )}
      {children}
    </Stack>
  );
}
