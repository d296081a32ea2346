/** `npm run dev`: prepares the database, then runs the API, the worker and both Expo projects. */
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { concurrently } from 'concurrently';
import { renderUnicodeCompact } from 'uqr';

import { findFreePort, findLanAddress, isPortInUse, waitUntilServing } from './network';
import {
  BEAT_COMMAND,
  DATABASE_URL,
  EXPO_ENVIRONMENT,
  getApiCommand,
  getServerEnvironment,
  MAIL_COMMAND,
  PING_REDIS_COMMAND,
  PREPARE_COMMAND,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  VENV_BIN_DIRECTORY,
  WORKER_COMMAND,
  type ServerCommand,
} from './server-commands';

const PORTS = {
  API_PORT: Number(process.env.API_PORT || 8000),
  EXPO_PORT: Number(process.env.EXPO_PORT || 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT || 8082),
};
const LAN_ADDRESS = process.env.LAN_ADDRESS || findLanAddress() || '127.0.0.1';
const LAN_API_URL = `http://${LAN_ADDRESS}:${PORTS.API_PORT}`;
const LOCAL_API_URL = `http://localhost:${PORTS.API_PORT}`;
const PREVIEW_URL = `http://localhost:${PORTS.PREVIEW_PORT}`;
const EXPO_URL = `exp://${LAN_ADDRESS}:${PORTS.EXPO_PORT}`;

const REDIS_WARNING = `Redis is not reachable, so mail, live updates and scheduled jobs are off.
To turn them on, start Redis or set REDIS_URL, and run this command again.`;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

async function checkPrerequisites(): Promise<void> {
  if (!existsSync(VENV_BIN_DIRECTORY)) {
    exitWithError(`The server's packages are not installed. Run:
  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt`);
  }
  for (const [variable, port] of Object.entries(PORTS)) {
    if (await isPortInUse(port)) {
      exitWithError(`Port ${port} is in use. Stop the process that holds it, or set ${variable}.`);
    }
  }
}

function runServerCommand([file, ...commandArguments]: ServerCommand, env: NodeJS.ProcessEnv) {
  return spawnSync(file, commandArguments, { cwd: SERVER_DIRECTORY, env, encoding: 'utf8' });
}

function getServerProcesses(env: NodeJS.ProcessEnv, hasRedis: boolean) {
  const commands = {
    // Every interface, because the phone connects over the LAN.
    api: [...getApiCommand('0.0.0.0', PORTS.API_PORT), '--reload'],
    ...(hasRedis && { worker: WORKER_COMMAND, beat: BEAT_COMMAND, mail: MAIL_COMMAND }),
  };
  return Object.entries(commands).map(([name, command]) => ({
    name,
    command: `exec ${command.join(' ')}`,
    cwd: SERVER_DIRECTORY,
    env,
  }));
}

function getExpoProcesses() {
  return [
    {
      name: 'phone',
      command: `exec expo start --port ${PORTS.EXPO_PORT}`,
      cwd: ROOT_DIRECTORY,
      env: {
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: LAN_API_URL,
        REACT_NATIVE_PACKAGER_HOSTNAME: LAN_ADDRESS,
      },
    },
    {
      name: 'preview',
      command: `exec expo start dev --web --port ${PORTS.PREVIEW_PORT}`,
      cwd: ROOT_DIRECTORY,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: LOCAL_API_URL, BROWSER: 'none' },
    },
  ];
}

function formatSummary(demoLogins: string): string {
  return `
${renderUnicodeCompact(EXPO_URL)}

Entretempo is running. Ctrl-C stops everything.

  Phone            ${EXPO_URL} (scan the code with Expo Go)
  Browser preview  ${PREVIEW_URL}
  API              ${LAN_API_URL}

${demoLogins}`;
}

async function runDevelopmentStack(): Promise<void> {
  await checkPrerequisites();
  const environment = getServerEnvironment({
    databaseUrl: DATABASE_URL,
    redisKeyPrefix: 'entretempo_dev',
    publicBaseUrl: LAN_API_URL,
    previewUrl: PREVIEW_URL,
    smtpPort: await findFreePort(),
  });

  console.log('Preparing the development database...');
  const preparation = runServerCommand([...PREPARE_COMMAND, '--demo'], environment);
  if (preparation.status !== 0) exitWithError(preparation.error?.message ?? preparation.stderr);
  const hasRedis = runServerCommand(PING_REDIS_COMMAND, environment).status === 0;

  const { result } = concurrently(
    [...getServerProcesses(environment, hasRedis), ...getExpoProcesses()],
    {
      prefix: 'name',
      padPrefix: true,
      prefixColors: ['auto'],
      killOthersOn: ['success', 'failure'],
    },
  );

  const shutdown = new AbortController();
  const healthUrls = [
    `http://127.0.0.1:${PORTS.API_PORT}/health`,
    `http://127.0.0.1:${PORTS.EXPO_PORT}/status`,
    `http://127.0.0.1:${PORTS.PREVIEW_PORT}/status`,
  ];
  Promise.all(healthUrls.map((url) => waitUntilServing(url, shutdown.signal))).then(
    () => {
      console.log(formatSummary(preparation.stdout));
      if (!hasRedis) console.warn(REDIS_WARNING);
    },
    () => console.error('Stopped before every process was serving.'),
  );

  await result.catch(() => (process.exitCode = 1));
  shutdown.abort();
}

void runDevelopmentStack();
