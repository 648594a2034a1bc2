import { useCallback, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/theme';

/** Only the column of handles drags, which leaves the rest of the list to scrolling and pull to refresh. */
const DRAG_AREA = { right: 0, width: MIN_TOUCH_SIZE + SPACING.xl };

/** A FlatList whose rows are dragged by their `DragHandle`. A drop calls `onMove(item, targetItem)`. */
export function DraggableList({ data, onMove, onRefresh, ...listProps }) {
  const [isDragging, setIsDragging] = useState(false);
  // On Android, pull to refresh would intercept a row that is dragged down at the top of the list.
  const refreshControl = useRefreshControl(onRefresh, { isEnabled: !isDragging });
  // The vertical threshold leaves horizontal movement to the swipeable rows.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-10, 10]).hitSlop(DRAG_AREA), []);

  const handleDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }, []);
  const handleDragEnd = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, false);
  }, []);

  return (
    <ReorderableList
      {...listProps}
      data={data}
      panGesture={panGesture}
      refreshControl={refreshControl}
      onDragStart={handleDragStart}
      onDragEnd={handleDragEnd}
      onReorder={({ from, to }) => data[from] && data[to] && onMove(data[from], data[to])}
    />
  );
}
