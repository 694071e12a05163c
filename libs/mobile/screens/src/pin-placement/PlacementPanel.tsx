import type { CoverFile } from '@pinfold/domain';
import {
  Button,
  createThemedStyles,
  IconTile,
  radii,
  RowContent,
  spacing,
  useIsCompactWidth,
  useScreenLayout,
} from '@pinfold/ui';
import Move from 'lucide-react-native/icons/move';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DraftCoverImage } from '../location-editor/cover/DraftCoverImage';

const TILE_SIZE = 52;

interface PlacementPanelProps {
  cover: CoverFile | null;
  isZoomedOut: boolean;
  onZoomIn: () => void;
  onConfirm: () => void;
}

export function PlacementPanel({
  cover,
  isZoomedOut,
  onZoomIn,
  onConfirm,
}: PlacementPanelProps): ReactElement {
  const styles = useStyles();
  const { gutter } = useScreenLayout();
  const { bottom } = useSafeAreaInsets();
  const padding = { paddingHorizontal: gutter, paddingBottom: Math.max(bottom, spacing.lg) };
  // Enlarged text would otherwise leave too little height for the map.
  const hasDetails = !useIsCompactWidth();
  const hint = isZoomedOut ? 'Tap the area to get closer.' : 'Move the map, or tap the spot.';
  const tile = cover ? (
    <DraftCoverImage cover={cover} style={styles.cover} />
  ) : (
    <IconTile glyph={Move} size={TILE_SIZE} />
  );

  return (
    <View style={[styles.panel, padding]}>
      <RowContent
        isFlush
        title={cover ? 'Where was it taken?' : 'Where is the place?'}
        subtitle={hasDetails ? hint : undefined}
        leading={hasDetails && tile}
      />
      {isZoomedOut ? (
        <Button label="Zoom in" glyph={ZoomIn} variant="tonal" onPress={onZoomIn} />
      ) : (
        <Button label="Use this spot" onPress={onConfirm} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: spacing.xs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  cover: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.field },
}));
