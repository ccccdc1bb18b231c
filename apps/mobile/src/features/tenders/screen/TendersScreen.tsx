import {
  getTenderStatus,
  sortTenders,
  TENDER_STATUSES,
  type Tender,
  type TenderStatus,
} from '@raseef/shared';
import { router } from 'expo-router';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import FolderDownIcon from 'lucide-react-native/icons/folder-down';
import { useState, type ReactElement } from 'react';
import { useCardStyles } from '../../../components/ui/Card';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { EmptyState, NoSearchResults, NothingPublished } from '../../../components/ui/EmptyState';
import { IconButton } from '../../../components/ui/IconButton';
import { ItemList } from '../../../components/ui/ItemList';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { SearchField } from '../../../components/ui/SearchField';
import { Touchable } from '../../../components/ui/Touchable';
import { useTextSearch } from '../../../components/ui/use-text-search';
import { useCommonText } from '../../../i18n/common-messages';
import { useSectionText } from '../../../i18n/section-messages';
import { useBundle, useNow } from '../../../stores/hooks';
import { TenderFacts } from '../components/TenderFacts';
import { useTenderText } from '../messages';

function getSearchTexts({ title, titleAr, reference }: Tender): (string | undefined)[] {
  return [title, titleAr, reference];
}

export function TendersScreen(): ReactElement {
  const t = useTenderText();
  const tCommon = useCommonText();
  const tSection = useSectionText();
  const { tenders } = useBundle();
  const now = useNow();
  const [status, setStatus] = useState<TenderStatus>();
  const { query, setQuery, results } = useTextSearch(tenders, getSearchTexts);
  const visibleTenders = sortTenders(results, now).filter(
    (tender) => status === undefined || getTenderStatus(tender, now) === status,
  );
  const choices = [
    { value: undefined, label: tCommon('all') },
    ...TENDER_STATUSES.map((value) => ({ value, label: t(value) })),
  ];

  function renderEmptyState(): ReactElement {
    if (tenders.length === 0) return <NothingPublished icon={FileTextIcon} />;
    return results.length === 0 ? (
      <NoSearchResults />
    ) : (
      <EmptyState icon={FileTextIcon} title={t('noneWithStatus')} />
    );
  }

  return (
    <ScreenFrame
      title={tSection('tenders')}
      actions={
        <IconButton
          icon={FolderDownIcon}
          label={t('downloads')}
          onPress={() => router.push('/downloads')}
        />
      }
    >
      <ItemList
        items={visibleTenders}
        getKey={(tender) => tender.id}
        renderItem={(tender) => <TenderCard tender={tender} />}
        empty={renderEmptyState()}
        header={
          tenders.length > 0 && (
            <>
              <SearchField
                label={t('search')}
                value={query}
                onChangeText={setQuery}
                resultCount={visibleTenders.length}
              />
              <ChipGroup
                label={t('status')}
                choices={choices}
                value={status}
                onChange={setStatus}
              />
            </>
          )
        }
      />
    </ScreenFrame>
  );
}

function TenderCard({ tender }: { tender: Tender }): ReactElement {
  const cardStyles = useCardStyles();
  return (
    <Touchable
      testID="tender"
      onPress={() => router.push({ pathname: '/tenders/[id]', params: { id: tender.id } })}
      style={[cardStyles.card, cardStyles.padded]}
    >
      <TenderFacts tender={tender} />
    </Touchable>
  );
}
