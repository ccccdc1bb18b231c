import { formatMoney, LANGUAGES, type Fine } from '@raseef/shared';
import GavelIcon from 'lucide-react-native/icons/gavel';
import type { ReactElement } from 'react';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { NoSearchResults, NothingPublished } from '../../../components/ui/EmptyState';
import { ItemList } from '../../../components/ui/ItemList';
import { ListRow } from '../../../components/ui/ListRow';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { SearchField } from '../../../components/ui/SearchField';
import { useTextSearch } from '../../../components/ui/use-text-search';
import { useFormatters } from '../../../i18n/format';
import { useSectionText } from '../../../i18n/section-messages';
import { useBundle } from '../../../stores/hooks';
import { useFineText } from '../messages';

function getSearchTexts({
  violation,
  violationAr,
  note,
  noteAr,
  amountEGP,
}: Fine): (string | undefined)[] {
  return [
    violation,
    violationAr,
    String(amountEGP),
    ...LANGUAGES.map((language) => formatMoney(amountEGP, language)),
    note,
    noteAr,
  ];
}

export function FinesScreen(): ReactElement {
  const t = useFineText();
  const tSection = useSectionText();
  const { fines } = useBundle();
  const { query, setQuery, results } = useTextSearch(fines, getSearchTexts);
  return (
    <ScreenFrame title={tSection('fines')}>
      <ItemList
        items={results}
        getKey={(fine) => fine.id}
        renderItem={(fine) => <FineRow fine={fine} />}
        header={
          fines.length > 0 && (
            <SearchField
              label={t('search')}
              value={query}
              onChangeText={setQuery}
              resultCount={results.length}
            />
          )
        }
        empty={fines.length === 0 ? <NothingPublished icon={GavelIcon} /> : <NoSearchResults />}
      />
    </ScreenFrame>
  );
}

function FineRow({ fine }: { fine: Fine }): ReactElement {
  const formatters = useFormatters();
  const note = formatters.localize(fine, 'note');
  // A fine charged only by the minute has no fixed part, and "0 EGP" would read as free.
  const hasFixedAmount = fine.amountEGP > 0 || note === undefined;
  return (
    <Card isFlush testID="fine">
      <ListRow
        title={formatters.localize(fine, 'violation')}
        value={hasFixedAmount ? formatters.formatMoney(fine.amountEGP) : undefined}
      >
        {note !== undefined && <Badge tone="warning" label={note} />}
      </ListRow>
    </Card>
  );
}
