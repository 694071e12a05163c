import type { DisplayCategory, MapCatalog } from '@pinfold/domain';
import { radii, shadows, spacing, useScreenLayout } from '@pinfold/ui';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { HiddenCategoryNotice } from '../components/HiddenCategoryNotice';
import { useSetVisibility } from '../hooks/useSetVisibility';
import { CategoryChips } from './CategoryChips';
import { MapHint } from './MapHint';
import { SearchButton } from './SearchButton';

interface MapMessageProps {
  catalog: MapCatalog;
  selectedCategory: DisplayCategory | undefined;
}

type MapHeaderProps = MapMessageProps & Pick<ViewProps, 'onLayout'>;

/** What floats along the top of the map. */
export function MapHeader({ catalog, selectedCategory, onLayout }: MapHeaderProps): ReactElement {
  const { isTablet, topInset } = useScreenLayout();

  return (
    <View onLayout={onLayout} style={[styles.header, { paddingTop: topInset + spacing.sm }]}>
      {!isTablet && <SearchButton />}
      {catalog.usedCategories.length > 0 && <CategoryChips categories={catalog.usedCategories} />}
      <MapMessage catalog={catalog} selectedCategory={selectedCategory} />
    </View>
  );
}

function MapMessage({ catalog, selectedCategory }: MapMessageProps): ReactElement | null {
  const setVisibility = useSetVisibility();

  if (catalog.locations.length === 0) {
    return (
      <View style={[styles.message, styles.emptyHint]}>
        <MapHint
          glyph={MapPinPlus}
          title="No places yet."
          description="Long-press the map or tap + to add one."
        />
      </View>
    );
  }
  if (selectedCategory?.isVisibleOnMap === false) {
    return (
      <View style={[styles.message, styles.notice]}>
        <HiddenCategoryNotice category={selectedCategory} />
      </View>
    );
  }
  if (catalog.visibleLocations.length === 0) {
    const showAll = (): void => setVisibility([...catalog.categoriesById.values()], true);
    return (
      <View style={styles.message}>
        <MapHint
          glyph={EyeOff}
          title="All places are hidden."
          action={{ label: 'Show all', onPress: showAll }}
        />
      </View>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  header: { gap: 6, marginBottom: 'auto', pointerEvents: 'box-none' },
  message: { maxWidth: 400, marginHorizontal: spacing.lg },
  emptyHint: { marginTop: spacing.sm },
  notice: { borderRadius: radii.field, boxShadow: shadows.floating },
});
