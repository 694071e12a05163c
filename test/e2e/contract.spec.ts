import { createApiClient } from '@pinfold/api-client';
import { WebSocket } from 'ws';
import { defineApiContract } from '../contract';
import { API_URL, expect, readSignInCode, test } from './support';

const client = createApiClient({ baseUrl: API_URL, createSocket: (url) => new WebSocket(url) });

test.describe('the real server', () => {
  defineApiContract({ test, expect, client, readMailedCode: readSignInCode });
});
