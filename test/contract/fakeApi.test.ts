import { defineApiContract } from '.';
import { createFakeApi } from '../fake-api';

const { client, server } = createFakeApi();

defineApiContract({ test, expect, client, readMailedCode: server.readMailedCode });
