import type { Location } from '@pinfold/domain';
import { useFeatures } from '@pinfold/features/app';
import { updateLocation } from '@pinfold/features/catalog';
import { useServices } from '@pinfold/services';
import { useWrite } from './useWrite';

export function useToggleFavorite(location: Location): () => void {
  const { catalog } = useFeatures();
  const { haptics } = useServices();
  const runWrite = useWrite();

  return () => {
    haptics.playLightImpact();
    runWrite(() => updateLocation(catalog, location.id, { isFavorite: !location.isFavorite }));
  };
}
