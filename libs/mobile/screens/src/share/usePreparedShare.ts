import type { Location } from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { useCatalogState } from '@pinfold/features/catalog';
import { useSetting } from '@pinfold/features/settings';
import { prepareShare, type PreparedShare } from '@pinfold/features/sharing';
import { useServices } from '@pinfold/services';
import { useEffect, useMemo } from 'react';

/** Attaches each missing cover as it arrives. */
export function usePreparedShare(locations: readonly Location[]): PreparedShare {
  const { config, photoFiles } = useServices();
  const { linkOrigin } = config;
  const categories = useCatalogState((state) => state.categories);
  const photos = useCatalogState((state) => state.photos);
  const coordinateFormat = useSetting('coordinateFormat');

  return useMemo(
    () => prepareShare(locations, { categories, photos, photoFiles, linkOrigin, coordinateFormat }),
    [locations, categories, photos, photoFiles, linkOrigin, coordinateFormat],
  );
}

export function useMissingCoverRequests(share: PreparedShare): void {
  const { sync } = useFeatures();

  useEffect(() => {
    const cancelFunctions = share.missingCoverIds.map((photoId) => sync.requestCover(photoId));
    return () => cancelFunctions.forEach((cancelRequest) => cancelRequest());
  }, [sync, share]);
}
