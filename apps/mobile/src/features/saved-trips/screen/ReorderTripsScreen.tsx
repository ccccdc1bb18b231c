import { getItemAt } from '@raseef/shared';
import ArrowDownIcon from 'lucide-react-native/icons/arrow-down';
import ArrowUpIcon from 'lucide-react-native/icons/arrow-up';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import GripVerticalIcon from 'lucide-react-native/icons/grip-vertical';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Screen } from '../../../components/ui/Screen';
import { useSaveReporter } from '../../../components/ui/Toast';
import { useServices } from '../../../services/services';
import { useRecords } from '../../../stores/hooks';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';
import { useTripName } from '../hooks/use-trip-name';
import { useSavedTripText } from '../messages';
import { moveTrip } from '../model/saved-trips';

const ROW_GAP = spacing.sm;

export function ReorderTripsScreen(): ReactElement {
  const t = useSavedTripText();
  const { feedback } = useServices();
  const { items: trips, save } = useRecords('trips');
  const getTripName = useTripName();
  const reportSave = useSaveReporter();

  async function moveBy(fromIndex: number, offset: number): Promise<void> {
    const toIndex = Math.max(0, Math.min(trips.length - 1, fromIndex + offset));
    if (toIndex === fromIndex || !(await reportSave(save(...moveTrip(trips, fromIndex, toIndex)))))
      return;
    feedback.announce(
      t('moved', { name: getTripName(getItemAt(trips, fromIndex)), position: toIndex + 1 }),
    );
  }

  return (
    // Around the scroll view, which on Android would otherwise take over a drag.
    <GestureHandlerRootView>
      <Screen title={t('reorderTitle')}>
        {trips.length === 0 && (
          <EmptyState icon={BookmarkIcon} title={t('empty')} body={t('emptyHint')} />
        )}
        <View style={styles.list}>
          {trips.map((trip, index) => (
            <ReorderRow
              key={trip.id}
              name={getTripName(trip)}
              isFirst={index === 0}
              isLast={index === trips.length - 1}
              onMove={(offset) => moveBy(index, offset)}
            />
          ))}
        </View>
      </Screen>
    </GestureHandlerRootView>
  );
}

interface ReorderRowProps {
  name: string;
  isFirst: boolean;
  isLast: boolean;
  onMove: (offset: number) => Promise<void>;
}

function ReorderRow({ name, isFirst, isLast, onMove }: ReorderRowProps): ReactElement {
  const t = useSavedTripText();
  const [rowHeight, setRowHeight] = useState(0);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    zIndex: dragOffset.get() === 0 ? 0 : 1,
    transform: [{ translateY: dragOffset.get() }],
  }));
  const drag = Gesture.Pan()
    .minDistance(0)
    .onUpdate(({ translationY }) => dragOffset.set(translationY))
    .onEnd(({ translationY }, isCompleted) => {
      if (isCompleted) scheduleOnRN(onMove, Math.round(translationY / (rowHeight + ROW_GAP)));
    })
    .onFinalize(() => dragOffset.set(0));

  return (
    <Animated.View
      style={dragStyle}
      onLayout={({ nativeEvent }) => setRowHeight(nativeEvent.layout.height)}
    >
      <Card isFlush>
        <ListRow
          title={name}
          leading={
            <GestureDetector gesture={drag}>
              <View testID="drag-handle" collapsable={false} style={styles.handle}>
                <Icon icon={GripVerticalIcon} colour="textMuted" />
              </View>
            </GestureDetector>
          }
          actions={
            <>
              <IconButton
                variant="plain"
                icon={ArrowUpIcon}
                label={t('moveUp', { name })}
                disabled={isFirst}
                onPress={() => onMove(-1)}
              />
              <IconButton
                variant="plain"
                icon={ArrowDownIcon}
                label={t('moveDown', { name })}
                disabled={isLast}
                onPress={() => onMove(1)}
              />
            </>
          }
        />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: ROW_GAP },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginHorizontal: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
