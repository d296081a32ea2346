import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig, type Project } from '@playwright/test';

process.env.TZ = 'America/Sao_Paulo';
// The server runs on the real clock, and midnight during a test would change its "today". So a run
// that starts after 23:00 uses the next zone to the east, where midnight has passed.
process.env.E2E_TIME_ZONE ??= new Date().getHours() === 23 ? 'America/Noronha' : process.env.TZ;
// Tests compute "today" in the same zone as the browser.
process.env.TZ = process.env.E2E_TIME_ZONE;
// Workers inherit the id. Playwright empties its output directory, so concurrent runs need their own.
process.env.E2E_RUN_ID ??= String(process.pid);

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => ['chromium', 'chromium-browser'].map((name) => join(directory, name)))
    .find((filePath) => existsSync(filePath));

const dependencies = process.env.E2E_PREVIEW_URL ? [] : ['export-preview'];

const screenshotProjects: Project[] = ['en', 'pt-BR']
  .filter((locale) => !process.env.SCREEN_LANGUAGE || process.env.SCREEN_LANGUAGE === locale)
  .map((locale) => ({
    name: `screenshots-${locale}`,
    testDir: 'e2e/screens',
    dependencies,
    use: { locale, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  }));

export default defineConfig({
  outputDir: join('test-results', process.env.E2E_RUN_ID),
  preserveOutput: 'failures-only',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: {
      executablePath: chromiumPath,
      // Playwright already turns off background networking, component updates and sync. The rule
      // stops what remains: no name resolves except the local ones.
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
    viewport: { width: 390, height: 844 },
    locale: 'en',
    timezoneId: process.env.TZ,
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'export-preview',
      testDir: 'e2e/support',
      testMatch: 'preview.setup.ts',
      grep: /export the preview/,
      teardown: 'delete-preview',
      timeout: 600_000,
    },
    {
      name: 'delete-preview',
      testDir: 'e2e/support',
      testMatch: 'preview.setup.ts',
      grep: /delete the preview/,
    },
    { name: 'contract', testDir: 'test/contract' },
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: ['**/screens/**', '**/benchmarks/**'],
      dependencies,
    },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', dependencies, timeout: 1_200_000 },
    ...screenshotProjects,
  ],
});
