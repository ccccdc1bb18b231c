import { BottomSheetScrollView, useBottomSheet } from '@gorhom/bottom-sheet';
import { useFocusEffect } from 'expo-router';
import ListIcon from 'lucide-react-native/icons/list';
import SearchIcon from 'lucide-react-native/icons/search';
import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Layout';
import { MapSheet } from '../../../components/ui/MapSheet';
import { OfflineBanner } from '../../../components/ui/OfflineBanner';
import { useContentPadding } from '../../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { useTabBarClearance } from '../../../components/ui/use-tab-bar-clearance';
import { useSectionText } from '../../../i18n/section-messages';
import { spacing } from '../../../theme/tokens';
import { showList } from '../hooks/use-map-params';
import { useMapText } from '../messages';

/** The handle and the row of buttons. */
const HEADER_HEIGHT = 92;

export function useCollapsedSheetHeight(): number {
  return useTabBarClearance() + HEADER_HEIGHT;
}

export function NetworkSheet({
  onSearch,
  children,
}: {
  onSearch: () => void;
  children: ReactNode;
}): ReactElement {
  const t = useMapText();
  const tSection = useSectionText();
  const collapsedHeight = useCollapsedSheetHeight();
  const snapPoints = useMemo(() => [collapsedHeight, '55%', '90%'], [collapsedHeight]);
  const [snapIndex, setSnapIndex] = useState(0);
  // The sheet must not cover a route or a station that another screen shows on the map.
  useFocusEffect(useCallback(() => setSnapIndex(0), []));

  function handleSearch(): void {
    setSnapIndex(0);
    onSearch();
  }

  return (
    <MapSheet snapPoints={snapPoints} snapIndex={snapIndex} onSnapIndexChange={setSnapIndex}>
      <View style={styles.header}>
        <ScreenHeader
          isTab
          title={tSection('map')}
          actions={
            <Row>
              <IconButton icon={SearchIcon} label={t('search')} onPress={handleSearch} />
              <IconButton
                icon={ListIcon}
                isDirectional
                label={t('showList')}
                onPress={() => showList()}
              />
            </Row>
          }
        />
      </View>
      <SheetContent>{children}</SheetContent>
    </MapSheet>
  );
}

/** Empty while the sheet is collapsed, when its content would only show around the tab bar. */
function SheetContent({ children }: { children: ReactNode }): ReactElement {
  const { animatedIndex } = useBottomSheet();
  const contentPadding = useContentPadding(true);
  const [isRaised, setIsRaised] = useState(false);
  useAnimatedReaction(
    () => animatedIndex.get() > 0.02,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsRaised, current);
    },
  );
  return (
    <>
      {isRaised && <OfflineBanner />}
      <BottomSheetScrollView contentContainerStyle={contentPadding}>
        {isRaised && children}
      </BottomSheetScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // The handle already provides the header's top padding, and must stay above it.
  header: { marginTop: -spacing.md, zIndex: -1 },
});
