import { Button, TextInput } from '@mantine/core';
import { createTextSearch, LANGUAGES, type Bundle } from '@raseef/shared';
import { findRecordTitle, PART_LABELS } from '@raseef/shared/publishing';
import { useQuery } from '@tanstack/react-query';
import { Plus, Search, SearchX } from 'lucide-react';
import { useMemo, useState, type ReactElement } from 'react';
import { Link } from 'react-router';
import { contentQuery } from '../../api/queries';
import { Page } from '../../components/Page';
import { EmptyState, QueryState } from '../../components/states';
import { useLocale } from '../../i18n/i18n';
import { ReviewDialog } from '../review/ReviewDialog';
import { useReview } from '../review/use-review';
import { COLLECTION_ICONS, type EditorialCollection } from './collections';
import { RecordRow, type EditorialRecord } from './RecordRow';

interface RecordListProps {
  collection: EditorialCollection;
  bundle: Bundle;
  onRemove: (recordId: string) => void;
}

function listSearchTexts(record: EditorialRecord): (string | undefined)[] {
  const titles = LANGUAGES.map((language) => findRecordTitle(record, language));
  return 'reference' in record ? [...titles, record.reference] : titles;
}

function RecordList({ collection, bundle, onRemove }: RecordListProps): ReactElement {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  const records: EditorialRecord[] = bundle[collection];
  const index = useMemo(() => createTextSearch(records, listSearchTexts), [records]);
  const matches = searchText.trim() === '' ? records : index.search(searchText);

  if (records.length === 0) {
    return <EmptyState icon={COLLECTION_ICONS[collection]} text={t(`${collection}.empty`)} />;
  }
  return (
    <>
      <TextInput
        type="search"
        radius="lg"
        aria-label={t('records.search')}
        placeholder={t('records.search')}
        leftSection={<Search />}
        value={searchText}
        onChange={(event) => setSearchText(event.target.value)}
      />
      {matches.length === 0 ? (
        <EmptyState icon={SearchX} text={t('records.noMatches')} />
      ) : (
        <ul className="card rows">
          {matches.map((record) => (
            <RecordRow
              key={record.id}
              collection={collection}
              record={record}
              onRemove={() => onRemove(record.id)}
            />
          ))}
        </ul>
      )}
    </>
  );
}

export function RecordListPage({ collection }: { collection: EditorialCollection }): ReactElement {
  const { t, language } = useLocale();
  const query = useQuery(contentQuery);
  const review = useReview(`/${collection}`);

  function reviewRemoval(key: string, baseVersion: number): void {
    review.openChange({ kind: 'record', baseVersion, collection, key, record: null });
  }

  return (
    <Page
      title={PART_LABELS[collection][language]}
      intro={t(`${collection}.intro`)}
      action={
        <Button component={Link} to="new" leftSection={<Plus />}>
          {t(`${collection}.add`)}
        </Button>
      }
    >
      <QueryState query={query}>
        {(bundle) => (
          <RecordList
            collection={collection}
            bundle={bundle}
            onRemove={(recordId) => reviewRemoval(recordId, bundle.bundleVersion)}
          />
        )}
      </QueryState>
      <ReviewDialog review={review} />
    </Page>
  );
}
