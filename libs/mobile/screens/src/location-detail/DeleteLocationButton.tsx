import type { Location } from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { deleteLocations } from '@pinfold/features/catalog';
import { TextButton, useSheetState } from '@pinfold/ui';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { DeleteLocationsSheet } from '../components/DeleteLocationsSheet';
import { useUndoableWrite } from '../hooks/useWrite';
import { useAppNavigation } from '../navigation/routes';

export function DeleteLocationButton({ location }: { location: Location }): ReactElement {
  const navigation = useAppNavigation();
  const { catalog } = useFeatures();
  const runUndoableWrite = useUndoableWrite();
  const sheet = useSheetState();

  function deleteLocation(): void {
    if (runUndoableWrite('Place deleted', () => deleteLocations(catalog, [location.id]))) {
      navigation.goBack();
    }
  }

  return (
    <>
      <TextButton label="Delete place" glyph={Trash2} color="error" onPress={sheet.open} />
      <DeleteLocationsSheet
        locations={[location]}
        onConfirm={deleteLocation}
        {...sheet.visibility}
      />
    </>
  );
}
