import path from 'node:path';
import type { CommonServerOptions, InlineConfig } from 'vite';
import { getLoopbackUrl, LOOPBACK_HOST, type StackPorts } from './ports';

// Vite logs this whenever a page closes with its socket open.
const CLOSED_SOCKET_PATTERN = /ws proxy.*(ECONNRESET|EPIPE)/s;

async function createConfig(): Promise<InlineConfig> {
  const { createLogger } = await import('vite');
  const logger = createLogger('warn', { allowClearScreen: false });
  return {
    configFile: path.join(__dirname, '../vite.config.mts'),
    logLevel: 'warn',
    customLogger: {
      ...logger,
      error: (message, options) => {
        if (!CLOSED_SOCKET_PATTERN.test(message)) {
          logger.error(message, options);
        }
      },
    },
  };
}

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
  const server = await createServer({ ...(await createConfig()), server: getServerOptions(ports) });
  await server.listen();
}

/** Serves a production build, which loads several times faster than the live modules. */
export async function serveBuiltPreview(ports: StackPorts): Promise<void> {
  const { build, preview } = await import('vite');
  const config = {
    ...(await createConfig()),
    build: { outDir: `../.cache/preview-${ports.preview}` },
  };
  await build(config);
  await preview({ ...config, preview: getServerOptions(ports) });
}
