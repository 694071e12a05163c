import type { Location } from '@pinfold/domain';
import { useCatalogState } from '@pinfold/features/catalog';
import { useSetting } from '@pinfold/features/settings';
import { prepareShare, type PreparedShare } from '@pinfold/features/sharing';
import { useServices } from '@pinfold/services';
import { useMemo } from 'react';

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
