import path from 'node:path';
import type { CommonServerOptions, InlineConfig } from 'vite';
import { getLoopbackUrl, LOOPBACK_HOST, type StackPorts } from './ports';

const CONFIG: InlineConfig = {
  configFile: path.join(__dirname, '../vite.config.mts'),
  logLevel: 'warn',
};

function getServerOptions(ports: StackPorts): CommonServerOptions {
  return {
    host: LOOPBACK_HOST,
    port: ports.preview,
    strictPort: true,
    proxy: {
      // The prefix leaves /import to the app, although the API also has that route.
      '/api/': {
        target: getLoopbackUrl(ports.api),
        ws: true,
        rewrite: (url) => url.slice('/api'.length),
      },
      '/messages': getLoopbackUrl(ports.inbox),
    },
  };
}

export async function serveLivePreview(ports: StackPorts): Promise<void> {
  const { createServer } = await import('vite');
  const server = await createServer({ ...CONFIG, server: getServerOptions(ports) });
  await server.listen();
}

/** Serves a production build, which loads several times faster than the live modules. */
export async function serveBuiltPreview(ports: StackPorts): Promise<void> {
  const { build, preview } = await import('vite');
  const config = { ...CONFIG, build: { outDir: `../.cache/preview-${ports.preview}` } };
  await build(config);
  await preview({ ...config, preview: getServerOptions(ports) });
}
