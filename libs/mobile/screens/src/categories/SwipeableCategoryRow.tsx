import {
  Icon,
  MAX_BAR_FONT_SCALE,
  spacing,
  Text,
  Touchable,
  useColors,
  type Action,
  type ColorRole,
  type Glyph,
} from '@pinfold/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAppNavigation } from '../navigation/routes';
import { CategoryRow } from './CategoryRow';

const ACTION_WIDTH = 72;

interface SwipeAction extends Action {
  glyph: Glyph;
  background: ColorRole;
}

interface SwipeableCategoryRowProps {
  categoryId: string;
  locationCount: number;
  /** The row closes when this turns false. */
  canStayOpen: boolean;
  onSwipeStart: (categoryId: string) => void;
  onDelete: (categoryId: string) => void;
}

export const SwipeableCategoryRow = memo(function SwipeableCategoryRow({
  categoryId,
  locationCount,
  canStayOpen,
  onSwipeStart,
  onDelete,
}: SwipeableCategoryRowProps): ReactElement {
  const navigation = useAppNavigation();
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  // A quick swipe can end before the state has been rendered.
  const isSwipedRef = useRef(false);

  const actions: SwipeAction[] = [
    {
      label: 'Edit',
      glyph: Pencil,
      background: 'textSecondary',
      onPress: () => navigation.navigate('CategoryEditor', { categoryId }),
    },
    { label: 'Delete', glyph: Trash2, background: 'error', onPress: () => onDelete(categoryId) },
  ];

  useEffect(() => {
    if (isSwiped && !canStayOpen) {
      swipeable.current?.close();
    }
  }, [isSwiped, canStayOpen]);

  function handleSwipeStart(): void {
    isSwipedRef.current = true;
    setIsSwiped(true);
    onSwipeStart(categoryId);
  }

  function handleClose(): void {
    isSwipedRef.current = false;
    setIsSwiped(false);
  }

  function renderAction({ label, glyph, background, onPress }: SwipeAction): ReactElement {
    return (
      <Touchable
        key={label}
        onPress={() => {
          swipeable.current?.close();
          onPress();
        }}
        style={[styles.action, { backgroundColor: colors[background] }]}
      >
        <Icon glyph={glyph} color="onPrimary" />
        <Text variant="barLabel" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {label}
        </Text>
      </Touchable>
    );
  }

  // A closed row has no buttons for a screen reader to find; the fixed width lets it be measured.
  function renderActions(): ReactElement {
    return (
      <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
        {isSwiped && actions.map(renderAction)}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={handleClose}
    >
      <CategoryRow
        categoryId={categoryId}
        locationCount={locationCount}
        actions={actions}
        isSwipedRef={isSwipedRef}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
