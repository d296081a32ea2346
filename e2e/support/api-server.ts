/** The real server under gunicorn, with its worker, on a database, keys and ports of its own. */
import { execFileSync, spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';

import { findFreePort, waitUntilServing } from '../../dev/launcher/network';
import {
  DATABASE_URL,
  getApiCommand,
  getServerEnvironment,
  MAIL_COMMAND,
  PREPARE_COMMAND,
  SERVER_DIRECTORY,
  WORKER_COMMAND,
  type ServerCommand,
} from '../../dev/launcher/server-commands';
import { Database } from './database';
import { Mailbox } from './mailbox';

export const STARTUP_TIMEOUT_MS = 120_000;

export interface ApiServer {
  url: string;
  database: Database;
  mailbox: Mailbox;
  /** Runs an operator command, such as `runFlaskCommand('consent', 'publish', ...)`. */
  runFlaskCommand(...commandArguments: string[]): string;
  /** Everything that gunicorn and the worker have printed. */
  getLog(): string;
}

/** Starts a server, calls `onReady`, then removes its processes, database and Redis keys. */
export async function runApiServer(
  previewUrl: string,
  onReady: (server: ApiServer) => Promise<void>,
): Promise<void> {
  const instanceName = `entretempo_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = instanceName;
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const processOptions = {
    cwd: SERVER_DIRECTORY,
    env: getServerEnvironment({
      databaseUrl: databaseUrl.href,
      redisKeyPrefix: instanceName,
      publicBaseUrl: url,
      previewUrl,
      smtpPort: await findFreePort(),
    }),
  };
  const children: ChildProcess[] = [];
  let log = '';

  function runCommand([file, ...commandArguments]: ServerCommand): string {
    return execFileSync(file, commandArguments, {
      ...processOptions,
      encoding: 'utf8',
      stdio: 'pipe',
    });
  }

  function startProcess([file, ...commandArguments]: ServerCommand) {
    const child = spawn(file, commandArguments, processOptions);
    children.push(child);
    return child;
  }

  try {
    runCommand(PREPARE_COMMAND);
    const mailbox = new Mailbox(startProcess(MAIL_COMMAND).stdout);
    const api = startProcess(getApiCommand('127.0.0.1', port));
    const worker = startProcess(WORKER_COMMAND);
    for (const stream of [api.stdout, api.stderr, worker.stdout, worker.stderr]) {
      stream.setEncoding('utf8').on('data', (chunk: string) => (log += chunk));
    }
    const startup = new AbortController();
    api.once('close', () => startup.abort());
    await waitUntilServing(`${url}/health`, startup.signal).catch(() => {
      throw new Error(`gunicorn exited with code ${api.exitCode}:\n${log}`);
    });

    await onReady({
      url,
      database: new Database(databaseUrl.href),
      mailbox,
      runFlaskCommand: (...commandArguments) =>
        runCommand(['flask', '--app=entretempo', ...commandArguments]),
      getLog: () => log,
    });
  } finally {
    await Promise.all(children.map(stopProcess));
    // A failure here prints instead of throwing, which would hide the error of a failed start.
    spawnSync('python', ['-m', 'dev_server.discard'], { ...processOptions, stdio: 'inherit' });
  }
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill();
  await once(child, 'exit');
}
