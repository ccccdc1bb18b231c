import { Loader, Stack, Text } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useLocale } from '../i18n/i18n';
import { ErrorCallout } from './ErrorCallout';
import { IconTile } from './tone';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

export function LoadingState({ label }: { label: string }): ReactElement {
  return (
    <Stack role="status" align="center" py="xl" gap="sm">
      <Loader color="var(--accent)" />
      <Text c="dimmed">{label}</Text>
    </Stack>
  );
}

export function EmptyState({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <Stack className="card" role="status" align="center" py="xl" gap="sm">
      <IconTile tone="accent" icon={icon} />
      <Text c="dimmed" ta="center">
        {text}
      </Text>
    </Stack>
  );
}

/** Shows the query's data. After a failed refresh the last data stays, below the error. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactElement {
  const { t } = useLocale();
  const { data, error, refetch } = query;
  return (
    <>
      {error && <ErrorCallout error={error} onRetry={() => refetch()} />}
      {data === undefined && !error && <LoadingState label={t('common.loading')} />}
      {data !== undefined && children(data)}
    </>
  );
}
