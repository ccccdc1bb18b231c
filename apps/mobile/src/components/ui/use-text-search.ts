import { createTextSearch, type TextSearch } from '@raseef/shared';
import { useMemo, useState } from 'react';

interface TextSearchState<Item> {
  query: string;
  setQuery: (query: string) => void;
  /** Every item while the query is blank; otherwise the matches, best first. */
  results: readonly Item[];
}

/** `getTexts` must keep its identity between renders. The index is built at the first keystroke. */
export function useTextSearch<Item>(
  items: readonly Item[],
  getTexts: (item: Item) => (string | undefined)[],
): TextSearchState<Item> {
  const [query, setQuery] = useState('');
  const getIndex = useMemo(() => {
    let index: TextSearch<Item> | undefined;
    return () => (index ??= createTextSearch(items, getTexts));
  }, [items, getTexts]);
  const results = useMemo(
    () => (query.trim() === '' ? items : getIndex().search(query)),
    [getIndex, items, query],
  );
  return { query, setQuery, results };
}
