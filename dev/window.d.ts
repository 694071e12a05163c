import type { BrowserServices } from './device/openBrowserServices';
import type { DeviceSetup } from './seed/seedDevice';

declare global {
  interface Window {
    /** The running app's stand-ins, which the panel and browser tests operate. */
    previewServices: BrowserServices;
    /** Assigned by a browser test before the page loads. */
    previewSetup?: DeviceSetup;
  }
}
