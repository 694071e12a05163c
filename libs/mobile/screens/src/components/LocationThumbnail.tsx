import type { Location } from '@pinfold/domain';
import { useDisplayCategory } from '@pinfold/features/catalog';
import { CategoryGlyph, CategoryTile, createThemedStyles, radii, useColors } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useCoverImage } from '../hooks/useCoverImage';

interface LocationThumbnailProps {
  location: Location;
  size?: number;
  hasCategoryBadge?: boolean;
}

/** The cover, or the category's tile until there is one to show. */
export function LocationThumbnail({
  location,
  size = 52,
  hasCategoryBadge = true,
}: LocationThumbnailProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const category = useDisplayCategory(location.categoryId);
  const coverImage = useCoverImage(location.coverPhotoId, 'thumbnail');

  if (coverImage === null) {
    return <CategoryTile category={category} size={size} />;
  }
  return (
    <View aria-hidden>
      <Image style={[styles.image, { width: size, height: size }]} {...coverImage} />
      {hasCategoryBadge && (
        <View style={[styles.badge, { backgroundColor: category.colorHex }]}>
          <CategoryGlyph iconKey={category.iconKey} colorHex={colors.onAccent} size={12} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  image: { borderRadius: radii.button, backgroundColor: colors.surfaceMuted },
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
