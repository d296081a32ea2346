import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';

import { test } from '@playwright/test';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from '../../dev/launcher/server-commands';
import { getPreviewDirectory } from './preview-server';

test('export the preview', () => {
  const outputDirectory = getPreviewDirectory(test.info().project.outputDir);
  execFileSync(
    'npx',
    ['expo', 'export', '--platform=web', `--output-dir=${outputDirectory}`, 'dev'],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      stdio: 'pipe',
    },
  );
});

test('delete the preview', () => {
  rmSync(getPreviewDirectory(test.info().project.outputDir), { recursive: true, force: true });
});
