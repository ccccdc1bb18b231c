import { Box, Button, Group, Stack, Text, Title } from '@mantine/core';
import type { Bundle, Language } from '@raseef/shared';
import { MEGABYTE, PART_LABELS, SIZE_LIMITS, TABLE_NAMES } from '@raseef/shared/publishing';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { fetchWorkbook, reviewTablesFile } from '../../api/client';
import { contentQuery } from '../../api/queries';
import { ErrorCallout } from '../../components/ErrorCallout';
import { FilePicker } from '../../components/FilePicker';
import { Page } from '../../components/Page';
import { QueryState } from '../../components/states';
import { Tag } from '../../components/tone';
import { useLocale } from '../../i18n/i18n';
import { ReviewDialog } from '../review/ReviewDialog';
import { useReview } from '../review/use-review';

interface StepProps {
  title: string;
  hint: string;
  children: ReactNode;
}

async function saveWorkbook(language: Language): Promise<void> {
  const file = await fetchWorkbook(language);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

function Step({ title, hint, children }: StepProps): ReactElement {
  return (
    <Stack className="card" gap="sm">
      <Title order={2}>{title}</Title>
      <Text c="dimmed" flex={1}>
        {hint}
      </Text>
      {children}
    </Stack>
  );
}

function RowCounts({ bundle }: { bundle: Bundle }): ReactElement {
  const { t, language } = useLocale();
  return (
    <Stack className="card">
      <Title order={2}>{t('tables.contents')}</Title>
      <Box
        component="ul"
        className="columns"
        m={0}
        p={0}
        style={{ '--column-width': '13rem', columnGap: 48 }}
      >
        {TABLE_NAMES.map((name) => (
          <Group key={name} component="li" justify="space-between" wrap="nowrap">
            {PART_LABELS[name][language]}
            <Tag tone="neutral">{bundle[name].length}</Tag>
          </Group>
        ))}
      </Box>
    </Stack>
  );
}

export function TablesPage(): ReactElement {
  const { t, language } = useLocale();
  const query = useQuery(contentQuery);
  const download = useMutation({ mutationFn: saveWorkbook });
  const review = useReview('/tables');
  const megabytes = SIZE_LIMITS.workbook / MEGABYTE;
  return (
    <Page title={t('tables.title')} intro={t('tables.intro')}>
      <div className="columns">
        <Step title={t('tables.downloadTitle')} hint={t('tables.downloadHint')}>
          {download.error && <ErrorCallout error={download.error} />}
          <Button
            variant="light"
            mih="52px"
            leftSection={<Download />}
            loading={download.isPending}
            onClick={() => download.mutate(language)}
          >
            {t('tables.download')}
          </Button>
        </Step>
        <Step title={t('tables.uploadTitle')} hint={t('tables.uploadHint', { megabytes })}>
          <FilePicker
            mih="52px"
            accept=".xlsx,.csv"
            onPick={(file) => review.openLoader(() => reviewTablesFile(file))}
          >
            {t('tables.upload')}
          </FilePicker>
        </Step>
      </div>
      <QueryState query={query}>{(bundle) => <RowCounts bundle={bundle} />}</QueryState>
      <ReviewDialog review={review} conflictHint={t('tables.conflictHint')} />
    </Page>
  );
}
