import { formatCount } from '@pinfold/domain';
import { useDisplayCategory } from '@pinfold/features/catalog';
import { CategoryTile, createThemedStyles, RowContent, Switch, type Action } from '@pinfold/ui';
import { useState, type ReactElement, type RefObject } from 'react';
import { Pressable, View } from 'react-native';
import { useSetVisibility } from '../hooks/useSetVisibility';
import { useAppNavigation } from '../navigation/routes';
import { getAccessibilityActionProps } from './accessibilityActions';

interface CategoryRowProps {
  categoryId: string | null;
  locationCount: number;
  /** Offered to screen readers in place of the swipe. */
  actions?: readonly Action[];
  /**
   * A swipe ends as a press on the control where it started; that press is ignored. Gesture
   * Handler's `Pressable` would cancel it for the row, but not for the switch.
   */
  isSwipedRef?: RefObject<boolean>;
}

export function CategoryRow({
  categoryId,
  locationCount,
  actions = [],
  isSwipedRef,
}: CategoryRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const category = useDisplayCategory(categoryId);
  const setVisibility = useSetVisibility();
  const [isPressed, setIsPressed] = useState(false);
  const countText = formatCount(locationCount, 'place');

  function handlePress(): void {
    if (!isSwipedRef?.current) {
      navigation.navigate('CategoryLocations', { categoryId });
    }
  }

  function handleSwitchChange(isVisibleOnMap: boolean): void {
    if (!isSwipedRef?.current) {
      setVisibility([category], isVisibleOnMap);
    }
  }

  // The switch is beside the button: screen readers cannot reach a control nested in another.
  return (
    <View style={[styles.row, isPressed && styles.pressed]}>
      <Pressable
        role="button"
        onPress={handlePress}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={styles.button}
        {...getAccessibilityActionProps(actions)}
      >
        <RowContent
          title={category.name}
          subtitle={category.isVisibleOnMap ? countText : `${countText} · hidden on map`}
          leading={<CategoryTile category={category} />}
        />
      </Pressable>
      <Switch
        label={`Show ${category.name} on the map`}
        isOn={category.isVisibleOnMap}
        onChange={handleSwitchChange}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', paddingRight: 14, backgroundColor: colors.surface },
  button: { flex: 1 },
  pressed: { backgroundColor: colors.surfaceMuted },
}));
