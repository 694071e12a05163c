import type { Coordinates } from '@pinfold/domain';
import { locateDevice } from '@pinfold/features/capture';
import { useServices, type PositionErrorCode } from '@pinfold/services';
import { useSheetState } from '@pinfold/ui';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { PositionErrorSheet } from './PositionErrorSheet';

interface PositionRequest {
  /** Resolves with null after a failure, which `positionSheet` explains. */
  requestPosition: () => Promise<Coordinates | null>;
  isLocating: boolean;
  /** The caller renders it. */
  positionSheet: ReactElement;
}

export function usePositionRequest(): PositionRequest {
  const services = useServices();
  const navigation = useNavigation();
  const [isLocating, setIsLocating] = useState(false);
  const { subject: errorCode, open: openSheet, visibility } = useSheetState<PositionErrorCode>();

  const requestPosition = useCallback(async () => {
    setIsLocating(true);
    const result = await locateDevice(services);
    setIsLocating(false);
    if (result.ok) {
      return result.coordinates;
    }
    // A timeout can arrive after the user has moved to another screen, which the sheet would cover.
    if (navigation.isFocused()) {
      openSheet(result.errorCode);
    }
    return null;
  }, [services, navigation, openSheet]);

  return {
    requestPosition,
    isLocating,
    positionSheet: <PositionErrorSheet errorCode={errorCode} {...visibility} />,
  };
}
