import type { MailDraft, NetworkState, PositionResult } from '@pinfold/services';
import { createEmitter } from './emitter';

export const FAKE_POSITION = { latitude: 41.8837, longitude: -87.6278 };

export function createFakeNetwork() {
  const { subscribe, emit } = createEmitter<NetworkState>();
  let state: NetworkState = { isOnline: true, isMetered: false };
  return {
    subscribe,
    getState: () => state,
    setState: (changes: Partial<NetworkState>) => {
      state = { ...state, ...changes };
      emit(state);
    },
  };
}

export function createFakeLifecycle() {
  const { subscribe, emit } = createEmitter();
  return { subscribeToForeground: subscribe, emitForeground: emit };
}

export function createFakeLinks(initialUrl: string | null = null) {
  const { subscribe, emit } = createEmitter<string>();
  const openedUrls: string[] = [];
  return {
    openedUrls,
    subscribe,
    emitUrl: emit,
    getInitialUrl: async () => initialUrl,
    openUrl: async (url: string) => void openedUrls.push(url),
  };
}

export function createFakeClipboard() {
  let content = '';
  return {
    readText: async () => content,
    writeText: (text: string) => {
      content = text;
    },
  };
}

export function createFakeHaptics() {
  const haptics = {
    impactCount: 0,
    playLightImpact: () => {
      haptics.impactCount += 1;
    },
  };
  return haptics;
}

export function createFakeMailComposer() {
  const drafts: MailDraft[] = [];
  return { drafts, composeMail: async (draft: MailDraft) => void drafts.push(draft) };
}

/** Assign `result`, or a promise of it, to choose the next fix. */
export function createFakePositionProvider() {
  const provider = {
    result: { ok: true, coordinates: FAKE_POSITION } as PositionResult | Promise<PositionResult>,
    getCurrentPosition: async (): Promise<PositionResult> => provider.result,
  };
  return provider;
}
