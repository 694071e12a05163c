import { rmSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { startGeocoder } from '../../../dev/stack/geocoder';
import { startInbox } from '../../../dev/stack/inbox';
import { getLoopbackUrl, LOOPBACK_HOST } from '../../../dev/stack/ports';
import { serveBuiltPreview } from '../../../dev/stack/preview';
import {
  exitWithError,
  prepareDatabase,
  readServerEnvironment,
  runServer,
} from '../../../dev/stack/server';
import { API_URL, PORTS, STACK_NAME } from './stack';

const MEDIA_ROOT = path.join(__dirname, '../../../.cache', STACK_NAME);
const UNLIMITED_RATE = '100000/minute';

function buildEnvironment() {
  const environment = readServerEnvironment();
  const databaseUrl = new URL(environment.DATABASE_URL!);
  databaseUrl.pathname = STACK_NAME;
  return {
    ...environment,
    DATABASE_URL: databaseUrl.href,
    REDIS_KEY_PREFIX: STACK_NAME,
    MEDIA_ROOT,
    // CI runs as root, which Celery warns about on every start.
    PYTHONWARNINGS: 'ignore:::celery.platforms',
    EMAIL_URL: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
    GEOCODER_URL: getLoopbackUrl(PORTS.geocoder),
    CODE_RATE_PER_ADDRESS: UNLIMITED_RATE,
    CODE_RATE_PER_CLIENT: UNLIMITED_RATE,
    GEOCODE_RATE_PER_CLIENT: UNLIMITED_RATE,
  };
}

function isApiHealthy() {
  return fetch(`${API_URL}/health`).then(
    ({ ok }) => ok,
    () => false,
  );
}

async function startBackend() {
  // Listening comes first: if the ports are taken, so is the database.
  await Promise.all([startInbox(PORTS), startGeocoder(PORTS.geocoder)]);
  const environment = buildEnvironment();
  prepareDatabase(environment, ['--recreate']);
  rmSync(MEDIA_ROOT, { recursive: true, force: true });

  const flags = { api: '--log-level warning', worker: '--loglevel ERROR' };
  runServer(environment, PORTS.api, flags).catch(exitWithError);
  while (!(await isApiHealthy())) {
    await sleep(200);
  }
}

Promise.all([serveBuiltPreview(PORTS), process.env.E2E_BACKEND !== 'off' && startBackend()]).then(
  () => console.log('The stack is ready'),
  exitWithError,
);
