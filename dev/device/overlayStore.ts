import type { MailDraft } from '@pinfold/services';
import { createStore } from 'zustand';

interface OverlayState {
  mailDraft: MailDraft | null;
  openedUrl: string | null;
}

/** What the app has handed to other apps. */
export const overlayStore = createStore<OverlayState>(() => ({ mailDraft: null, openedUrl: null }));
