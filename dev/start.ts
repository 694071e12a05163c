import { startGeocoder } from './stack/geocoder';
import { startInbox } from './stack/inbox';
import { DEVELOPMENT_PORTS as ports, getLoopbackUrl } from './stack/ports';
import { serveLivePreview } from './stack/preview';
import { exitWithError, prepareDatabase, readServerEnvironment, runServer } from './stack/server';

async function runDevelopmentStack(): Promise<void> {
  const environment = readServerEnvironment();
  prepareDatabase(environment);
  await Promise.all([
    startInbox(ports, ({ to, subject, text }) =>
      console.log(`[mail] To ${to}: ${subject}\n${text}`),
    ),
    startGeocoder(ports.geocoder),
    serveLivePreview(ports),
  ]);
  console.log(`
  Preview      ${getLoopbackUrl(ports.preview)}/
  Demo places  ${getLoopbackUrl(ports.preview)}/?device=demo&seed=demo
  API          ${getLoopbackUrl(ports.api)}/health
  Mail         ${getLoopbackUrl(ports.inbox)}/messages
`);

  await runServer(environment, ports.api, { api: '--reload', worker: '--beat' });
}

// Exiting also stops the inbox, the geocoder and the preview, which run in this process.
runDevelopmentStack().then(() => process.exit(0), exitWithError);
