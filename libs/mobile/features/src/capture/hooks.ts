import { useServices } from '@pinfold/services';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useFeatures } from '../app/FeaturesContext';
import type { CaptureDependencies } from './CaptureDependencies';
import {
  createCaptureSession,
  type CaptureSession,
  type CaptureState,
} from './createCaptureSession';
import { createCoverDraft, type CoverDraft, type CoverDraftState } from './createCoverDraft';

function useCaptureDependencies(): CaptureDependencies {
  const { coverFiles, permissionMonitor } = useFeatures();
  return { services: useServices(), coverFiles, permissionMonitor };
}

export function useCaptureSession(): [CaptureState, CaptureSession] {
  const dependencies = useCaptureDependencies();
  const [session] = useState(() => createCaptureSession(dependencies));
  return [useStore(session.store), session];
}

/** The caller closes the draft. */
export function useCoverDraft(
  initialCover: CoverDraftState['cover'],
): [CoverDraftState, CoverDraft] {
  const dependencies = useCaptureDependencies();
  const [draft] = useState(() => createCoverDraft(dependencies, initialCover));
  return [useStore(draft.store), draft];
}
