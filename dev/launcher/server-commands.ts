/** How `npm run dev` and the end-to-end tests configure and start the server's processes. */
import { delimiter, join, resolve } from 'node:path';

export const ROOT_DIRECTORY = resolve(__dirname, '../..');
export const SERVER_DIRECTORY = join(ROOT_DIRECTORY, 'server');
export const VENV_BIN_DIRECTORY = join(SERVER_DIRECTORY, '.venv/bin');

/** Without a host or user, libpq connects to the local socket as the system user. */
export const DATABASE_URL = process.env.DATABASE_URL || 'postgresql:///entretempo_dev';
const REDIS_URL = process.env.REDIS_URL || 'redis://localhost:6379';

/** Keeps Expo's CLI from calling Expo's own services. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export interface ServerOptions {
  databaseUrl: string;
  redisKeyPrefix: string;
  publicBaseUrl: string;
  previewUrl: string;
  smtpPort: number;
}

export function getServerEnvironment(options: ServerOptions): NodeJS.ProcessEnv {
  return {
    ...process.env,
    PATH: [VENV_BIN_DIRECTORY, process.env.PATH].join(delimiter),
    PYTHONPATH: [SERVER_DIRECTORY, join(ROOT_DIRECTORY, 'dev')].join(delimiter),
    PYTHONUNBUFFERED: '1',
    DATABASE_URL: options.databaseUrl,
    REDIS_URL,
    REDIS_KEY_PREFIX: options.redisKeyPrefix,
    PUBLIC_BASE_URL: options.publicBaseUrl,
    SOCKET_ALLOWED_ORIGINS: options.previewUrl,
    // Public values: they protect nothing and must never reach a deployed server.
    SECRET_KEY: 'development-only-secret-key-for-signing-sessions',
    ENCRYPTION_KEYS: Buffer.from('development-only-encryption-key!').toString('base64'),
    BCRYPT_ROUNDS: '4',
    MAIL_SERVER: '127.0.0.1',
    MAIL_PORT: String(options.smtpPort),
    MAIL_USE_TLS: 'false',
  };
}

/** An executable of the virtual environment, then its arguments. Runs in `SERVER_DIRECTORY`. */
export type ServerCommand = [string, ...string[]];

export const PREPARE_COMMAND: ServerCommand = ['python', '-m', 'dev_server.prepare'];
export const PING_REDIS_COMMAND: ServerCommand = ['python', '-m', 'dev_server.ping_redis'];
export const MAIL_COMMAND: ServerCommand = ['python', '-m', 'dev_server.mail_sink'];
export const WORKER_COMMAND: ServerCommand = [
  'celery',
  '--app=entretempo.worker',
  '--quiet',
  'worker',
  '--pool=solo',
];
export const BEAT_COMMAND: ServerCommand = [
  'celery',
  '--app=entretempo.worker',
  '--quiet',
  'beat',
  // The in-memory scheduler, which leaves no files behind.
  '--scheduler=celery.beat.Scheduler',
];

export function getApiCommand(host: string, port: number): ServerCommand {
  return [
    'gunicorn',
    'dev_server.wsgi:app',
    `--bind=${host}:${port}`,
    '--workers=1',
    // Longer than any client keeps an idle connection, so none reuses one that is being closed.
    '--keep-alive=600',
    // An open socket would otherwise hold a restart or shutdown for 30 s.
    '--graceful-timeout=1',
  ];
}
