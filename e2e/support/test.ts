/** Fixtures for tests that drive the browser preview against the real server. */
import { expect, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { STATE_KEY, type StandInState } from '../../dev/stand-ins/state';
import { en } from '../../src/locales/en';
import { ptBR } from '../../src/locales/pt-BR';
import { Device } from './device';
import { getPreviewDirectory, runPreviewServer } from './preview-server';
import { captureScreen, preserveMediaQueryEvents } from './screen-capture';
import { test as base } from './server-test';

interface BrowserFixtures {
  /** Option: the stand-ins' state before the first launch. */
  standIns: Partial<StandInState>;
  /** The phone that shows `page`. */
  device: Device;
  /** Opens another phone with empty storage. `options` override the test's, such as the zone. */
  openDevice: (options?: BrowserContextOptions) => Promise<Device>;
  /** Makes the test fail if `context` contacts another host or throws an uncaught error. */
  monitorContext: (context: BrowserContext) => void;
  language: 'en' | 'pt-BR';
  t: TFunction;
  captureScreen: (name: string, device?: Device) => Promise<void>;
}

export const test = base.extend<BrowserFixtures>({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    ({}, provide, { project }) =>
      process.env.E2E_PREVIEW_URL
        ? provide(new URL(process.env.E2E_PREVIEW_URL).origin)
        : runPreviewServer(getPreviewDirectory(project.outputDir), provide),
    { scope: 'worker' },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  standIns: [{}, { option: true }],
  storageState: ({ previewUrl, apiServer, standIns }, provide) => {
    const value = JSON.stringify({ ...standIns, apiBaseUrl: apiServer.url });
    return provide({
      cookies: [],
      origins: [{ origin: previewUrl, localStorage: [{ name: STATE_KEY, value }] }],
    });
  },

  monitorContext: async ({ previewUrl, apiServer }, provide) => {
    // Data and blob URLs have an empty host.
    const allowedHosts = ['', new URL(previewUrl).host, new URL(apiServer.url).host];
    const contactedUrls: string[] = [];
    const uncaughtErrors: string[] = [];
    await provide((context) => {
      context.on('request', (request) => contactedUrls.push(request.url()));
      context.on('page', (page) =>
        page.on('websocket', (socket) => contactedUrls.push(socket.url())),
      );
      context.on('weberror', (webError) => uncaughtErrors.push(String(webError.error().stack)));
    });
    const foreignUrls = contactedUrls.filter((url) => !allowedHosts.includes(new URL(url).host));
    expect.soft(foreignUrls, 'Requests to hosts other than the API and the preview').toEqual([]);
    expect.soft(uncaughtErrors, 'Uncaught errors in the page').toEqual([]);
  },
  context: async ({ context, monitorContext }, provide) => {
    monitorContext(context);
    await context.addInitScript(preserveMediaQueryEvents);
    await provide(context);
  },

  device: ({ page, apiServer }, provide) => provide(new Device(page, apiServer.url)),
  openDevice: async ({ browser, apiServer, monitorContext }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      monitorContext(context);
      await context.addInitScript(preserveMediaQueryEvents);
      return new Device(await context.newPage(), apiServer.url);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  language: ({ locale }, provide) => provide(locale === 'pt-BR' ? 'pt-BR' : 'en'),
  t: async ({ language }, provide) => {
    const t = await createInstance().init({
      lng: language,
      resources: { en: { translation: en }, 'pt-BR': { translation: ptBR } },
      interpolation: { escapeValue: false },
    });
    await provide(t);
  },

  captureScreen: ({ device, language }, provide) =>
    provide((name, { page } = device) => captureScreen(page, `${language}/${name}`)),
});

export { expect };
