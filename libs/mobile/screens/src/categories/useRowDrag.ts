import { useServices } from '@pinfold/services';
import { useCallback, useMemo, useRef, useState } from 'react';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useAutoScroll, type AutoScrollProps } from './useAutoScroll';

/** The dragged row, and the index that it takes if it is dropped now. */
interface DropTarget {
  rowId: string;
  index: number;
}

interface Drag extends DropTarget {
  /** The row's top when the drag started, plus the distance scrolled since. */
  originTop: number;
  translationY: number;
}

export interface DragHandlers {
  startDrag: (rowId: string, index: number) => void;
  updateDrag: (translationY: number) => void;
  endDrag: () => void;
}

interface RowDrag {
  dropTarget: DropTarget | null;
  /** The dragged row's distance from the top of the first row. */
  draggedRowTop: SharedValue<number>;
  handlers: DragHandlers;
  /** For the scroll view, whose content starts with the rows. */
  scrollViewProps: AutoScrollProps;
}

/** Tracks a drag among rows of equal height. */
export function useRowDrag(
  rowCount: number,
  rowHeight: number,
  onDrop: (rowId: string, toIndex: number) => void,
): RowDrag {
  const { haptics } = useServices();
  const currentDrag = useRef<Drag | null>(null);
  const draggedRowTop = useSharedValue(0);
  const [dropTarget, setDropTarget] = useState<DropTarget | null>(null);

  const applyDrag = useCallback(
    (drag: Drag) => {
      const top = clamp(drag.originTop + drag.translationY, 0, (rowCount - 1) * rowHeight);
      const index = Math.round(top / rowHeight);
      draggedRowTop.set(top);
      if (index !== currentDrag.current?.index) {
        haptics.playLightImpact();
        setDropTarget({ rowId: drag.rowId, index });
      }
      currentDrag.current = { ...drag, index };
    },
    [rowCount, rowHeight, draggedRowTop, haptics],
  );

  const handlers = useMemo<DragHandlers>(
    () => ({
      startDrag: (rowId, index) =>
        applyDrag({ rowId, index, originTop: index * rowHeight, translationY: 0 }),
      updateDrag: (translationY) => {
        if (currentDrag.current) {
          applyDrag({ ...currentDrag.current, translationY });
        }
      },
      endDrag: () => {
        if (currentDrag.current) {
          onDrop(currentDrag.current.rowId, currentDrag.current.index);
        }
        currentDrag.current = null;
        setDropTarget(null);
      },
    }),
    [applyDrag, rowHeight, onDrop],
  );

  const scrollViewProps = useAutoScroll(dropTarget !== null, (scrollToward) => {
    const drag = currentDrag.current;
    if (drag) {
      const distance = scrollToward(drag.originTop + drag.translationY + rowHeight / 2);
      applyDrag({ ...drag, originTop: drag.originTop + distance });
    }
  });

  return { dropTarget, draggedRowTop, handlers, scrollViewProps };
}
