import type { CaptureState } from '@pinfold/features/capture';
import { POSITION_ERROR_TEXTS } from '../permissions/positionErrors';

export const LOCATING_LABEL = 'Finding your position…';

/** A capture that has no position yet. */
export type PendingCapture = Extract<CaptureState, { step: 'locating' | 'unlocated' }>;

export function getCaptureTexts(capture: PendingCapture): { title: string; description: string } {
  if (capture.step === 'locating') {
    return { title: LOCATING_LABEL, description: 'This can take a few seconds.' };
  }
  if (capture.errorCode === 'noPhotoPosition') {
    return {
      title: 'No location in this photo',
      description: 'Show where it was taken, and it becomes the cover.',
    };
  }
  return POSITION_ERROR_TEXTS[capture.errorCode];
}
