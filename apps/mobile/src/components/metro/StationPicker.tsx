import StarIcon from 'lucide-react-native/icons/star';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useCommonText } from '../../i18n/common-messages';
import { useBundle, useRecords } from '../../stores/hooks';
import { spacing } from '../../theme/tokens';
import { AppModal, ModalHeader } from '../ui/AppModal';
import { AppText } from '../ui/AppText';
import { Canvas } from '../ui/Canvas';
import { Card } from '../ui/Card';
import { NoSearchResults } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ItemList } from '../ui/ItemList';
import { layoutStyles, Row } from '../ui/Layout';
import { SearchField } from '../ui/SearchField';
import { SegmentedTabs } from '../ui/SegmentedTabs';
import { LineBadge } from './LineBadge';
import { useMetroText } from './messages';
import { NearestToMeRow } from './NearestToMeRow';
import { createGroupedItems, createMatchItems, type PickerItem } from './picker-items';
import { StationMatchRow } from './StationMatchRow';
import { useNetwork } from './use-network';
import { useStationSearch } from './use-station-search';

interface StationPickerProps {
  title: string;
  offersNearest: boolean;
  onSelect: (stationId: string) => void;
  onClose: () => void;
}

/** More tabs would leave no room for the list above the keyboard. */
const MAX_LINE_TAB_COUNT = 6;

export function StationPicker({
  title,
  offersNearest,
  onSelect,
  onClose,
}: StationPickerProps): ReactElement {
  const t = useMetroText();
  const tCommon = useCommonText();
  const { lines } = useBundle();
  const { hasStations, getLineName } = useNetwork();
  const favourites = useRecords('favourites').items;
  const { query, setQuery, matches } = useStationSearch();
  const [lineId, setLineId] = useState<string>();
  const inputRef = useRef<TextInput>(null);

  const items = useMemo(() => {
    if (matches) return createMatchItems(matches);
    const selectedLines = lines.filter(({ id }) => id === lineId);
    if (selectedLines.length > 0)
      return createGroupedItems({ lines: selectedLines, favouriteIds: [], offersNearest: false });
    const favouriteIds = favourites
      .map(({ stationId }) => stationId)
      .filter((id) => hasStations(id));
    return createGroupedItems({ lines, favouriteIds, offersNearest });
  }, [favourites, hasStations, lineId, lines, matches, offersNearest]);

  const lineChoices = [
    { value: undefined, label: tCommon('all') },
    ...lines.map(({ id }) => ({ value: id, label: getLineName(id) })),
  ];
  const hasLineTabs = !matches && lines.length <= MAX_LINE_TAB_COUNT;

  function renderItem(item: PickerItem): ReactElement {
    if (item.type === 'heading') {
      return (
        <Row style={styles.heading}>
          {item.lineId === undefined ? (
            <Icon icon={StarIcon} isFilled />
          ) : (
            <LineBadge lineId={item.lineId} />
          )}
          <AppText variant="card" headingLevel={3} style={layoutStyles.fill}>
            {item.lineId === undefined ? t('favourites') : getLineName(item.lineId)}
          </AppText>
        </Row>
      );
    }
    return (
      <Card isFlush>
        {item.type === 'nearest' ? (
          <NearestToMeRow onSelect={onSelect} onClose={onClose} />
        ) : (
          <StationMatchRow match={item.match} onPress={() => onSelect(item.match.stationId)} />
        )}
      </Card>
    );
  }

  return (
    // autoFocus does not raise the keyboard inside a modal on Android.
    <AppModal label={title} onClose={onClose} onShow={() => inputRef.current?.focus()}>
      <Canvas>
        <ModalHeader title={title} onClose={onClose} />
        <View style={styles.search}>
          <SearchField
            ref={inputRef}
            label={t('searchStations')}
            value={query}
            onChangeText={setQuery}
            resultCount={items.length}
            onSubmitEditing={() => matches?.[0] && onSelect(matches[0].stationId)}
          />
          {hasLineTabs && (
            <SegmentedTabs
              label={t('line')}
              choices={lineChoices}
              value={lineId}
              onChange={setLineId}
            />
          )}
        </View>
        <ItemList
          items={items}
          getKey={(item) => item.key}
          getItemType={(item) => item.type}
          renderItem={renderItem}
          empty={<NoSearchResults />}
          isRefreshable={false}
          scrollResetKey={query}
        />
      </Canvas>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  search: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  heading: { paddingTop: spacing.md },
});
