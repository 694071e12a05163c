import { formatCount, type Location } from '@pinfold/domain';
import { ConfirmationSheet, IconTile, sizes, type SheetVisibility } from '@pinfold/ui';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { LocationThumbnail } from './LocationThumbnail';

interface DeleteLocationsSheetProps extends SheetVisibility {
  locations: readonly Location[];
  onConfirm: () => void;
}

export function DeleteLocationsSheet({
  locations,
  ...sheetProps
}: DeleteLocationsSheetProps): ReactElement {
  const [location] = locations;

  if (location && locations.length === 1) {
    return (
      <ConfirmationSheet
        illustration={
          <LocationThumbnail location={location} size={sizes.sheetTile} hasCategoryBadge={false} />
        }
        title={`Delete “${location.name}”?`}
        description="Its notes and photo are deleted with it."
        confirmLabel="Delete place"
        {...sheetProps}
      />
    );
  }
  return (
    <ConfirmationSheet
      illustration={<IconTile glyph={Trash2} tone="error" size={sizes.sheetTile} />}
      title={`Delete ${formatCount(locations.length, 'place')}?`}
      description="Their notes and photos are deleted with them."
      confirmLabel="Delete places"
      {...sheetProps}
    />
  );
}
