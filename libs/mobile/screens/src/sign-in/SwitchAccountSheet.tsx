import { formatCount } from '@pinfold/domain';
import type { LocalRecordsChoice } from '@pinfold/features/account';
import {
  selectCategories,
  selectLocations,
  useCatalogState,
  type CatalogState,
} from '@pinfold/features/catalog';
import { countRemoteOnlyPhotos, isWaitingToSync } from '@pinfold/features/sync';
import { Button, IconTile, Notice, Sheet, sizes, type SheetVisibility } from '@pinfold/ui';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

interface SwitchAccountSheetProps extends SheetVisibility {
  email: string;
  onChoose: (choice: LocalRecordsChoice) => void;
}

function describeRecords(state: CatalogState): string {
  const locations = formatCount(selectLocations(state).length, 'place');
  const categoryCount = selectCategories(state).length;
  return categoryCount === 0
    ? locations
    : `${locations} and ${formatCount(categoryCount, 'category', 'categories')}`;
}

function countUnsyncedLocations(state: CatalogState): number {
  return selectLocations(state).filter((location) => isWaitingToSync(state, location)).length;
}

export function SwitchAccountSheet({
  email,
  onChoose,
  ...visibility
}: SwitchAccountSheetProps): ReactElement {
  const records = useCatalogState(describeRecords);
  const unsyncedCount = useCatalogState(countUnsyncedLocations);
  const remotePhotoCount = useCatalogState(({ photos }) => countRemoteOnlyPhotos(photos));
  const syncedNote = unsyncedCount === 0 ? ' No place has unsynced edits.' : '';

  return (
    <Sheet
      title="Bring your places along?"
      description={`This device has ${records} from a different account. Add them to ${email}, or remove them from this device.${syncedNote}`}
      illustration={<IconTile glyph={Users} size={sizes.sheetTile} />}
      {...visibility}
    >
      {(closeSheet) => (
        <>
          {unsyncedCount > 0 && (
            <Notice
              tone="warning"
              title={`${formatCount(unsyncedCount, 'place has', 'places have')} unsynced edits`}
              detail="Removing loses those edits for good."
            />
          )}
          {remotePhotoCount > 0 && (
            <Notice
              tone="primary"
              title={`${formatCount(remotePhotoCount, 'photo isn’t', 'photos aren’t')} on this device`}
              detail="Only downloaded photos can come along."
            />
          )}
          <Button label="Add to this account" onPress={() => closeSheet(() => onChoose('keep'))} />
          <Button
            label="Remove from this device"
            variant="destructive"
            onPress={() => closeSheet(() => onChoose('remove'))}
          />
          <Button label="Cancel" variant="neutral" onPress={closeSheet} />
        </>
      )}
    </Sheet>
  );
}
