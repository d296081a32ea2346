/** One simulated phone: a browser context, its page and the state of its stand-ins. */
import { expect, type Page } from '@playwright/test';

import {
  DEFAULT_STATE,
  KEY_VALUE_PREFIX,
  REMINDER_TAP_EVENT,
  STATE_KEY,
  type StandInState,
} from '../../dev/stand-ins/state';

export interface Credentials {
  email: string;
  password: string;
}

export class Device {
  private offlineOverrides: { dispose(): Promise<void> }[] = [];

  constructor(
    readonly page: Page,
    private readonly apiUrl: string,
  ) {}

  /** Signs in through the form, in either language, and waits until the app has left it. */
  async signIn({ email, password }: Credentials): Promise<void> {
    await this.page.goto('/sign-in');
    await this.page.getByRole('textbox', { name: 'E-mail', exact: true }).fill(email);
    await this.page.getByLabel(/^(Password|Senha)$/).fill(password);
    await this.page.getByRole('button', { name: /^(Sign in|Entrar)$/ }).click();
    await expect(this.page).not.toHaveURL(/\/sign-in/);
  }

  /** Fails HTTP requests to the API and reports no network. Unlike `setOffline`, reloads work. */
  async goOffline(): Promise<void> {
    const context = this.page.context();
    this.offlineOverrides = [
      await context.route(`${this.apiUrl}/**`, (route) => route.abort('internetdisconnected')),
      await context.addInitScript(setOnlineStatus, false),
    ];
    await this.page.evaluate(setOnlineStatus, false);
  }

  async goOnline(): Promise<void> {
    await Promise.all(this.offlineOverrides.splice(0).map((override) => override.dispose()));
    await this.page.evaluate(setOnlineStatus, true);
  }

  /** Moves the app to the background or the foreground, as `AppState` reports it. */
  async setAppState(appState: 'active' | 'background'): Promise<void> {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { configurable: true, value });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      appState === 'active' ? 'visible' : 'hidden',
    );
  }

  async getStandInState(): Promise<StandInState> {
    const stored = await this.page.evaluate((key) => localStorage.getItem(key), STATE_KEY);
    return { ...DEFAULT_STATE, ...JSON.parse(stored ?? '{}') };
  }

  async updateStandInState(changes: Partial<StandInState>): Promise<void> {
    await this.page.evaluate(
      ([key, values]) => {
        const stored = JSON.parse(localStorage.getItem(key) ?? '{}');
        localStorage.setItem(key, JSON.stringify({ ...stored, ...values }));
      },
      [STATE_KEY, changes] as const,
    );
  }

  async tapReminder(): Promise<void> {
    await this.page.evaluate((name) => window.dispatchEvent(new Event(name)), REMINDER_TAP_EVENT);
  }

  /** The app's key-value store, exactly as it lies on disk. */
  async getStoredItems(): Promise<Record<string, string>> {
    const items = await this.page.evaluate(() => Object.entries<string>(localStorage));
    return Object.fromEntries(items.filter(([key]) => key.startsWith(KEY_VALUE_PREFIX)));
  }
}

function setOnlineStatus(isOnline: boolean): void {
  Object.defineProperty(navigator, 'onLine', { configurable: true, value: isOnline });
  window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
}
