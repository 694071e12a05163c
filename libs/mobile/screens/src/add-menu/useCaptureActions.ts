import type {
  Capture,
  CaptureSession,
  CaptureSource,
  LocatedCapture,
} from '@pinfold/features/capture';
import type { CloseSheet } from '@pinfold/ui';
import { useAppNavigation } from '../navigation/routes';

export interface CaptureSheetProps {
  session: CaptureSession;
  closeSheet: CloseSheet;
}

interface CaptureActions {
  startCapture: (source: CaptureSource) => void;
  retryPosition: (capture: Capture) => void;
  openPinPlacement: (capture: Capture) => void;
  openScreen: (name: 'AddressSearch' | 'CoordinateEntry') => void;
}

/** Connects `session` to navigation. The next screen opens once the sheet has closed. */
export function useCaptureActions({ session, closeSheet }: CaptureSheetProps): CaptureActions {
  const navigation = useAppNavigation();

  function openEditor(draft: LocatedCapture | null): void {
    if (draft !== null) {
      session.releaseCapture();
      closeSheet(() => navigation.push('LocationEditor', { draft }));
    }
  }

  function startCapture(source: CaptureSource): void {
    // The system picker takes a moment to appear, and a second one cannot open beside it.
    if (session.store.getState().step !== 'importing') {
      void session.startCapture(source).then(openEditor);
    }
  }

  function openPinPlacement({ source, cover }: Capture): void {
    session.releaseCapture();
    closeSheet(() => navigation.navigate('PinPlacement', { source, cover }));
  }

  return {
    startCapture,
    retryPosition: (capture) => void session.retryPosition(capture).then(openEditor),
    openPinPlacement,
    openScreen: (name) => closeSheet(() => navigation.navigate(name)),
  };
}
