import { formatCairoIsoDate, NOTICE_KINDS, type Bundle } from '@raseef/shared';
import { draftNotice, type JsonRecord } from '@raseef/shared/publishing';
import { useQuery } from '@tanstack/react-query';
import { SearchX } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { useLocation, useParams, useSearchParams } from 'react-router';
import { contentQuery } from '../../api/queries';
import { getServerTime } from '../../api/server-clock';
import { Page } from '../../components/Page';
import { EmptyState, QueryState } from '../../components/states';
import { useLocale } from '../../i18n/i18n';
import type { FormCollection } from './collections';
import { createId } from './model/attachments';
import { RecordForm, type RecordFormProps } from './RecordForm';
import { findRecord } from './use-record-editor';

type RecordFormPageProps = Omit<RecordFormProps, 'initialBase'>;

function createNewRecord(
  collection: FormCollection,
  noticeKind: string | null,
  bundle: Bundle,
): JsonRecord {
  const date = formatCairoIsoDate(getServerTime());
  const defaults: Record<FormCollection, JsonRecord> = {
    notices: draftNotice(
      { kind: NOTICE_KINDS.find((kind) => kind === noticeKind) ?? 'info' },
      bundle,
    ),
    articles: { date },
    tenders: { status: 'open' },
    galleryItems: { type: 'photo', date },
    guides: {},
  };
  return { id: createId(), ...defaults[collection] };
}

function LoadedForm({ bundle, ...props }: RecordFormPageProps & { bundle: Bundle }): ReactElement {
  const { t } = useLocale();
  const { recordId } = useParams();
  const [searchParams] = useSearchParams();
  // Held in state, so the form survives if a colleague removes the record meanwhile.
  const [record] = useState(() =>
    recordId === undefined
      ? createNewRecord(props.collection, searchParams.get('kind'), bundle)
      : findRecord(bundle, props.collection, recordId),
  );
  if (!record) return <EmptyState icon={SearchX} text={t('records.notFound')} />;
  return <RecordForm {...props} initialBase={{ bundle, record }} />;
}

export function RecordFormPage(props: RecordFormPageProps): ReactElement {
  const { t } = useLocale();
  const { recordId } = useParams();
  const { pathname, search } = useLocation();
  const { data, error, refetch, isFetchedAfterMount } = useQuery(contentQuery);
  // An edit that began from the list's cached copy would conflict with changes made before it.
  const isAwaitingRecord = recordId !== undefined && !isFetchedAfterMount;
  const query = { data: isAwaitingRecord ? undefined : data, error, refetch };
  return (
    <Page title={t(`${props.collection}.${recordId === undefined ? 'add' : 'edit'}`)}>
      <QueryState query={query}>
        {(bundle) => <LoadedForm key={pathname + search} {...props} bundle={bundle} />}
      </QueryState>
    </Page>
  );
}
