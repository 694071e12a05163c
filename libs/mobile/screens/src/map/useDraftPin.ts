import type { Coordinates } from '@pinfold/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppNavigation, type LocationDraft } from '../navigation/routes';

interface DraftPin {
  /** Set from `openDraft` until the map has the focus again. */
  draftPosition: Coordinates | null;
  openDraft: (draft: LocationDraft) => void;
}

export function useDraftPin(): DraftPin {
  const navigation = useAppNavigation();
  const [draftPosition, setDraftPosition] = useState<Coordinates | null>(null);

  useFocusEffect(useCallback(() => setDraftPosition(null), []));

  function openDraft(draft: LocationDraft): void {
    setDraftPosition({ latitude: draft.latitude, longitude: draft.longitude });
    navigation.navigate('LocationEditor', { draft });
  }

  return { draftPosition, openDraft };
}
