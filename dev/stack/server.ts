import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { LOOPBACK_HOST } from './ports';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'apps/server');
const PYTHON = '.venv/bin/python';

function readEnvironmentFile(fileName: string): NodeJS.Dict<string> {
  const filePath = path.join(REPOSITORY_ROOT, fileName);
  return existsSync(filePath) ? { ...parseEnv(readFileSync(filePath, 'utf8')) } : {};
}

export function readServerEnvironment(): NodeJS.ProcessEnv {
  return {
    ...readEnvironmentFile('dev/server.env'),
    ...readEnvironmentFile('.env'),
    ...process.env,
  };
}

/** Checks PostgreSQL and Redis, creates the database if it is missing, and migrates it. */
export function prepareDatabase(environment: NodeJS.ProcessEnv, flags: '--recreate'[] = []): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, PYTHON))) {
    throw new Error('The server has no packages yet. Run: poetry -C apps/server install');
  }
  for (const pythonArguments of [
    [path.join(__dirname, 'prepare_services.py'), ...flags],
    ['manage.py', 'migrate', '--no-input'],
  ]) {
    const options = { cwd: SERVER_DIRECTORY, env: environment, encoding: 'utf8' } as const;
    const { status, stderr } = spawnSync(PYTHON, pythonArguments, options);
    if (status !== 0) {
      throw new Error(stderr.trim());
    }
  }
}

/** Runs the API and the worker. Resolves after Ctrl-C, and rejects if either of them fails. */
export async function runServer(
  environment: NodeJS.ProcessEnv,
  apiPort: number,
  extraFlags: { api: string; worker: string },
): Promise<void> {
  const api = `uvicorn config.asgi:application --host ${LOOPBACK_HOST} --port ${apiPort} --lifespan off`;
  const worker = 'celery --quiet -A config worker --pool solo --without-mingle --without-gossip';
  const { commands, result } = concurrently(
    [
      { name: 'api', command: `exec ${PYTHON} -m ${api} ${extraFlags.api}`, env: environment },
      {
        name: 'worker',
        command: `exec ${PYTHON} -m ${worker} ${extraFlags.worker}`,
        env: environment,
      },
    ],
    { cwd: SERVER_DIRECTORY, killOthersOn: 'failure', outputStream: process.stderr },
  );
  process.on('exit', () =>
    commands.forEach(({ pid, state }) => pid && state === 'started' && process.kill(pid)),
  );

  await result.catch(() => {
    throw new Error('The API or the worker failed; its output is above.');
  });
}

export function exitWithError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
