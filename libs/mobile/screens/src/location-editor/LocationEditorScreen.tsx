import { getDefaultLocationName } from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { buildFormValues } from '@pinfold/features/capture';
import { useDefaultCategory } from '@pinfold/features/catalog';
import { useEffect, useState, type ReactElement } from 'react';
import { useAppNavigation, type LocationDraft, type StackScreenProps } from '../navigation/routes';
import { LocationEditor } from './LocationEditor';

export function LocationEditorScreen({
  route: { params },
}: StackScreenProps<'LocationEditor'>): ReactElement {
  return 'draft' in params ? (
    <NewLocationEditor draft={params.draft} />
  ) : (
    <StoredLocationEditor locationId={params.locationId} />
  );
}

function NewLocationEditor({ draft }: { draft: LocationDraft }): ReactElement {
  const defaultCategory = useDefaultCategory();

  return (
    <LocationEditor
      baseLocation={null}
      source={draft.source}
      initialValues={buildFormValues({ categoryId: defaultCategory.id, ...draft })}
      initialCover={draft.cover}
    />
  );
}

function StoredLocationEditor({ locationId }: { locationId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const { catalog } = useFeatures();
  // Read once: Save compares with this record to tell the user's edits from those that sync made.
  const [baseLocation] = useState(() => catalog.store.getState().locations.get(locationId));

  // Sync can purge the location between the tap on Edit and this render. Detail explains that.
  useEffect(() => {
    if (baseLocation === undefined) {
      navigation.goBack();
    }
  }, [baseLocation, navigation]);

  if (baseLocation === undefined) {
    return null;
  }
  // A name that states the coordinates starts blank, so that Save derives it again.
  const hasCoordinateName =
    baseLocation.name === getDefaultLocationName({ ...baseLocation, address: null });
  return (
    <LocationEditor
      baseLocation={baseLocation}
      source={baseLocation.source}
      initialValues={buildFormValues(
        hasCoordinateName ? { ...baseLocation, name: '' } : baseLocation,
      )}
    />
  );
}
