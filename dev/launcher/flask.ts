/** `npm run flask -- <command>`: Flask's command line with the development settings. */
import { spawnSync } from 'node:child_process';

import { DATABASE_URL, getServerEnvironment, SERVER_DIRECTORY } from './server-commands';

const { status, error } = spawnSync('flask', ['--app=entretempo', ...process.argv.slice(2)], {
  cwd: SERVER_DIRECTORY,
  env: getServerEnvironment({
    databaseUrl: DATABASE_URL,
    redisKeyPrefix: 'entretempo_dev',
    publicBaseUrl: 'http://localhost:8000',
    // Commands open no socket and send no mail.
    previewUrl: '',
    smtpPort: 25,
  }),
  stdio: 'inherit',
});
if (error) throw error;
process.exitCode = status ?? 1;
