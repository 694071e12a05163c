import { formatCount, type Category } from '@pinfold/domain';
import {
  CategoryTile,
  createThemedStyles,
  durations,
  Icon,
  RowContent,
  shadows,
} from '@pinfold/ui';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { getAccessibilityActionProps } from './accessibilityActions';
import type { DragHandlers } from './useRowDrag';

interface ReorderRowProps {
  category: Category;
  locationCount: number;
  index: number;
  rowCount: number;
  rowHeight: number;
  /** Undefined unless this row is being dragged. */
  draggedTop?: SharedValue<number>;
  dragHandlers: DragHandlers;
  onMove: (categoryId: string, toIndex: number) => void;
  onHeightChange: (height: number) => void;
}

export const ReorderRow = memo(function ReorderRow({
  category,
  locationCount,
  index,
  rowCount,
  rowHeight,
  draggedTop,
  dragHandlers,
  onMove,
  onHeightChange,
}: ReorderRowProps): ReactElement {
  const styles = useStyles();

  const position = useAnimatedStyle(() => {
    const translateY =
      draggedTop?.get() ?? withTiming(index * rowHeight, { duration: durations.short });
    return { transform: [{ translateY }] };
  });

  // With no minimum distance, the handle takes the touch before the scroll view can.
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onStart(() => dragHandlers.startDrag(category.id, index))
    .onUpdate(({ translationY }) => dragHandlers.updateDrag(translationY))
    .onEnd(dragHandlers.endDrag);

  const moveActions = [
    { label: 'Move up', toIndex: index - 1 },
    { label: 'Move down', toIndex: index + 1 },
    { label: 'Move to top', toIndex: 0 },
    { label: 'Move to bottom', toIndex: rowCount - 1 },
  ]
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < rowCount && toIndex !== index)
    .map(({ label, toIndex }) => ({ label, onPress: () => onMove(category.id, toIndex) }));

  return (
    <Animated.View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.row, draggedTop && styles.draggedRow, position]}
    >
      <View accessible style={styles.content}>
        <RowContent
          title={category.name}
          subtitle={formatCount(locationCount, 'place')}
          maxLineCount={1}
          leading={<CategoryTile category={category} />}
        />
      </View>
      <GestureDetector gesture={dragGesture}>
        <View
          accessible
          role="button"
          aria-label={`Reorder ${category.name}`}
          style={styles.handle}
          {...getAccessibilityActionProps(moveActions)}
        >
          <Icon glyph={GripHorizontal} size={22} color={draggedTop ? 'primary' : 'textSecondary'} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  draggedRow: { zIndex: 1, backgroundColor: colors.primaryContainer, boxShadow: shadows.floating },
  content: { flex: 1 },
  handle: { width: 56, alignItems: 'center', justifyContent: 'center' },
}));
