import { getLoopbackUrl, type StackPorts } from '../../../dev/stack/ports';

const BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 8100);

/** Names the database, the Redis namespace and the media directory. */
export const STACK_NAME = `pinfold_e2e_${BASE_PORT}`;

export const PORTS: StackPorts = {
  preview: BASE_PORT,
  api: BASE_PORT + 1,
  smtp: BASE_PORT + 2,
  inbox: BASE_PORT + 3,
  geocoder: BASE_PORT + 4,
};

export const PREVIEW_URL = getLoopbackUrl(PORTS.preview);
export const API_URL = getLoopbackUrl(PORTS.api);
export const INBOX_URL = getLoopbackUrl(PORTS.inbox);
