import { Badge, Group, MultiSelect, Text, type ComboboxItem } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import {
  createPlaceSearch,
  getBundleIndex,
  getLocalized,
  type Bundle,
  type Language,
} from '@raseef/shared';
import { getFieldLabel, getReferenceName } from '@raseef/shared/publishing';
import { useState, type ReactElement } from 'react';
import { useLocale } from '../../i18n/i18n';

interface StationsInputProps {
  bundle: Bundle;
  description: string | undefined;
  error: string | undefined;
  autoFocus: boolean;
  maxValues: number | undefined;
  value: string[];
  onChange: (stationIds: string[]) => void;
}

const MAX_OPTION_COUNT = 6;

function StationOption({ bundle, stationId }: { bundle: Bundle; stationId: string }): ReactElement {
  const { language } = useLocale();
  const lineIds = getBundleIndex(bundle).stationsById.get(stationId)?.lineIds ?? [];
  return (
    <Group gap="0 8px" w="100%">
      <Text fw={600}>{getReferenceName(bundle, 'stations', stationId, language)}</Text>
      <Text size="sm" me="auto">
        {getReferenceName(bundle, 'stations', stationId, language === 'ar' ? 'en' : 'ar')}
      </Text>
      <Group gap={4} wrap="nowrap">
        {bundle.lines
          .filter(({ id }) => lineIds.includes(id))
          .map((line) => (
            <Badge
              key={line.id}
              color={line.colour}
              title={getLocalized(line, 'name', language)}
              size="lg"
              circle
              autoContrast
            >
              {line.number}
            </Badge>
          ))}
      </Group>
    </Group>
  );
}

function createOptions(stationIds: string[], bundle: Bundle, language: Language): ComboboxItem[] {
  return [...new Set(stationIds)].map((id) => ({
    value: id,
    label: getReferenceName(bundle, 'stations', id, language),
  }));
}

/** Finds stations with the riders' own search: either script, old names and typing mistakes. */
export function StationsInput({ bundle, ...inputProps }: StationsInputProps): ReactElement {
  const { t, language } = useLocale();
  const [isOpen, dropdown] = useDisclosure();
  const [searchText, setSearchText] = useState('');
  const allIds = bundle.stations.map(({ id }) => id);
  const interchangeIds = bundle.stations
    .filter((station) => station.isInterchange)
    .map(({ id }) => id);

  function findOptions({ search }: { search: string }): ComboboxItem[] {
    const matches = createPlaceSearch(bundle).search(search);
    const ids = search.trim() === '' ? interchangeIds : matches.map(({ stationId }) => stationId);
    const unpickedIds = ids.filter((id) => !inputProps.value.includes(id));
    return createOptions(unpickedIds, bundle, language).slice(0, MAX_OPTION_COUNT);
  }

  return (
    <MultiSelect
      {...inputProps}
      label={getFieldLabel('stationIds', language)}
      placeholder={t('notices.searchStations')}
      nothingFoundMessage={searchText && t('notices.noStations')}
      data={createOptions(allIds, bundle, language)}
      searchable
      withScrollArea={false}
      selectFirstOptionOnChange={searchText !== ''}
      searchValue={searchText}
      onSearchChange={setSearchText}
      filter={findOptions}
      renderOption={({ option }) => <StationOption bundle={bundle} stationId={option.value} />}
      dropdownOpened={isOpen}
      onDropdownOpen={dropdown.open}
      onDropdownClose={dropdown.close}
      onOptionSubmit={dropdown.close}
      comboboxProps={{ withinPortal: false, shadow: 'md', middlewares: { flip: false } }}
    />
  );
}
