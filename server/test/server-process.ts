import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import type { Environment } from '../src/config';
import { TEST_ENVIRONMENT } from './test-server';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

export interface ServerProcess {
  url: string;
  childProcess: ChildProcess;
  /** Sends `signal` and resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the production entry in a child process. `environment` names a migrated `DATABASE_URL`. */
export async function startServerProcess(environment: Environment): Promise<ServerProcess> {
  const childProcess = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...TEST_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(childProcess, 'exit').then(([code]) => code as number | null);

  for await (const line of createInterface({ input: childProcess.stdout })) {
    const { port } = JSON.parse(line) as { port?: number };
    if (port !== undefined) {
      // Leaving the loop pauses the stream, and a full pipe would block the server.
      setImmediate(() => childProcess.stdout.resume());
      return {
        url: `http://127.0.0.1:${port}`,
        childProcess,
        stop(signal = 'SIGTERM') {
          childProcess.kill(signal);
          return exitCode;
        },
      };
    }
  }
  throw new Error(`server process exited before listening, exitCode=${await exitCode}`);
}
