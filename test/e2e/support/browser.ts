import { existsSync } from 'node:fs';
import path from 'node:path';
import { PREVIEW_URL } from './stack';

export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 1366 },
};

export const COLOR_SCHEMES = ['light', 'dark'] as const;

const DISABLED_FEATURES = [
  // Chromium renders these parts of its own window for each context, at about the app's cost.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
  // This list replaces Playwright's, which has these.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromium() {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    )
    .find((candidatePath) => existsSync(candidatePath));
  if (executablePath === undefined) {
    throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH');
  }
  return executablePath;
}

export const BROWSER_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  // The map needs WebGL. Everything else draws faster without an emulated GPU.
  args: [
    '--enable-unsafe-swiftshader',
    '--disable-gpu-compositing',
    '--disable-gpu-rasterization',
    `--disable-features=${DISABLED_FEATURES.join()}`,
  ],
};

export const CONTEXT_OPTIONS = {
  baseURL: PREVIEW_URL,
  viewport: VIEWPORTS.phone,
  locale: 'en-GB',
  permissions: ['clipboard-read', 'clipboard-write'],
};
