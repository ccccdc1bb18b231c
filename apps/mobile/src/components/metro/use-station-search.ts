import { createPlaceSearch, type PlaceMatch } from '@raseef/shared';
import { useEffect, useMemo, useState } from 'react';
import { useBundle } from '../../stores/hooks';

interface StationSearchState {
  query: string;
  setQuery: (query: string) => void;
  /** Undefined while the query is blank. */
  matches: PlaceMatch[] | undefined;
}

/** Long enough for the list to appear first, and shorter than the time a rider takes to start typing. */
const INDEX_DELAY_MS = 300;

export function useStationSearch(): StationSearchState {
  const bundle = useBundle();
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => createPlaceSearch(bundle), INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [bundle]);

  const matches = useMemo(
    () => (query.trim() === '' ? undefined : createPlaceSearch(bundle).search(query)),
    [bundle, query],
  );
  return { query, setQuery, matches };
}
