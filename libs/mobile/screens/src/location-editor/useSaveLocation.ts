import type { Location, LocationFormFields, LocationSource } from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { saveLocationEdit, type CoverDraft } from '@pinfold/features/capture';
import { createLocation } from '@pinfold/features/catalog';
import { StorageWriteError } from '@pinfold/features/storage';
import { useServices } from '@pinfold/services';
import { useShowSnackbar } from '@pinfold/ui';
import { useRef, useState } from 'react';
import { useAppNavigation } from '../navigation/routes';
import { useShowSavedLocation } from './useShowSavedLocation';

interface SaveOptions {
  /** The record as the editor opened it; null for a new location. */
  baseLocation: Location | null;
  source: LocationSource;
  coverDraft: CoverDraft;
  allowExit: () => void;
}

interface SaveLocation {
  /** Stores `fields` with the draft's cover, and leaves the editor. */
  saveLocation: (fields: LocationFormFields) => Promise<void>;
  hasWriteFailed: boolean;
}

export function useSaveLocation({
  baseLocation,
  source,
  coverDraft,
  allowExit,
}: SaveOptions): SaveLocation {
  const features = useFeatures();
  const { haptics } = useServices();
  const navigation = useAppNavigation();
  const showSnackbar = useShowSnackbar();
  const showSavedLocation = useShowSavedLocation();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  // A ref, because the second tap of a double tap can arrive before the next render.
  const isWriteStarted = useRef(false);

  /** Returns the location that it created, if any. */
  async function writeLocation(fields: LocationFormFields): Promise<Location | null> {
    const { cover } = coverDraft.store.getState();
    if (baseLocation === null) {
      return createLocation(features.catalog, { ...fields, cover: cover ?? null }, source);
    }
    const { conflictCopy } = await saveLocationEdit(features, baseLocation, { ...fields, cover });
    if (conflictCopy !== null) {
      showSnackbar('This place changed on another device, so your version was saved as a copy.');
    }
    return conflictCopy;
  }

  async function saveLocation(fields: LocationFormFields): Promise<void> {
    if (isWriteStarted.current) {
      return;
    }
    isWriteStarted.current = true;
    setHasWriteFailed(false);
    try {
      const createdLocation = await writeLocation(fields);
      coverDraft.releaseCover();
      haptics.playLightImpact();
      allowExit();
      if (createdLocation === null) {
        navigation.goBack();
      } else {
        showSavedLocation(createdLocation.id);
      }
    } catch (error) {
      isWriteStarted.current = false;
      if (!(error instanceof StorageWriteError)) {
        throw error;
      }
      setHasWriteFailed(true);
    }
  }

  return { saveLocation, hasWriteFailed };
}
