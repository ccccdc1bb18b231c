import { ActionIcon, Button, Group, Stack, Text } from '@mantine/core';
import { Trash2 } from 'lucide-react';
import { useId, type ReactElement, type ReactNode } from 'react';
import { Link } from 'react-router';
import { useLocale } from '../i18n/i18n';

interface RowProps {
  leading: ReactNode;
  title: string;
  /** Tags and short facts under the title. */
  details: ReactNode;
  actions: ReactNode;
  children?: ReactNode;
}

export function Row({ leading, title, details, actions, children }: RowProps): ReactElement {
  const titleId = useId();
  return (
    <li className="row">
      {leading}
      <Stack gap={4} flex="1 1 11rem" miw={0}>
        <Text id={titleId} fw={600}>
          <bdi>{title}</bdi>
        </Text>
        <Group gap="4px 8px" c="dimmed" fz="sm">
          {details}
        </Group>
      </Stack>
      <Group role="group" aria-labelledby={titleId} gap="xs" justify="flex-end" ms="auto">
        {actions}
      </Group>
      {children}
    </li>
  );
}

export function EditLink({ recordId }: { recordId: string }): ReactElement {
  const { t } = useLocale();
  return (
    <Button component={Link} to={`edit/${encodeURIComponent(recordId)}`} variant="light">
      {t('common.edit')}
    </Button>
  );
}

export function RemoveButton({ onClick }: { onClick: () => void }): ReactElement {
  const { t } = useLocale();
  const label = t('common.remove');
  return (
    <ActionIcon c="var(--danger)" color="red" aria-label={label} title={label} onClick={onClick}>
      <Trash2 />
    </ActionIcon>
  );
}
