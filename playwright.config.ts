import { defineConfig } from '@playwright/test';
import { BROWSER_OPTIONS, CONTEXT_OPTIONS } from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.E2E_WORKERS ? Number(process.env.E2E_WORKERS) : '50%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...CONTEXT_OPTIONS,
    launchOptions: BROWSER_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: {
    command: 'tsx test/e2e/support/startStack.ts',
    wait: { stdout: /The stack is ready/ },
    timeout: 240_000,
  },
});
