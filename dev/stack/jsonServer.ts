import { once } from 'node:events';
import { createServer } from 'node:http';
import { getLoopbackUrl, LOOPBACK_HOST } from './ports';

type HandlersByPath = Record<string, (parameters: URLSearchParams) => unknown>;

export async function serveJson(port: number, handlersByPath: HandlersByPath): Promise<void> {
  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(getLoopbackUrl(port) + request.url);
    const handler = handlersByPath[pathname];
    response.writeHead(handler ? 200 : 404, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(handler?.(searchParams) ?? null));
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
}
