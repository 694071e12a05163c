import { createApiClient } from '@pinfold/api-client';
import { App } from '@pinfold/screens';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { installBackButton } from './device/backButton';
import { readLaunchOptions, type LaunchOptions } from './device/launchOptions';
import { openBrowserServices } from './device/openBrowserServices';
import { SafeAreaProvider } from './device/SafeAreaProvider';
import { SystemOverlay } from './device/SystemOverlay';
import { DesktopPreview, isDesktopWindow } from './panel/DesktopPreview';
import { seedDevice } from './seed/seedDevice';

async function startApp(launchOptions: LaunchOptions): Promise<ReactElement> {
  const services = await openBrowserServices(launchOptions);
  await seedDevice(services, launchOptions, window.previewSetup);
  // A phone has the app's fonts before its first frame.
  await Promise.all([...document.fonts].map((font) => font.load()));
  installBackButton();
  window.previewServices = services;

  return (
    <SafeAreaProvider>
      <App services={services} apiClient={createApiClient({ baseUrl: `${location.origin}/api` })} />
      <SystemOverlay onImportLinkPress={services.links.emitUrl} />
    </SafeAreaProvider>
  );
}

const launchUrl = location.href;
const launchOptions = readLaunchOptions();

createRoot(document.getElementById('root') as HTMLElement).render(
  isDesktopWindow() ? (
    <DesktopPreview appUrl={launchUrl} deviceName={launchOptions.deviceName} />
  ) : (
    await startApp(launchOptions)
  ),
);
