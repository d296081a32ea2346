import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SPACING } from '@/constants/theme';
import { saveCheckIn } from '@/store/outbox';
import {
  CONSENT_VIEWPORT_HEIGHT,
  findHomeTab,
  layOutConsent,
  readAndAcceptConsent,
  scrollConsent,
  submitSignIn,
} from '@test/helpers/access-steps';
import { performAction } from '@test/helpers/app-idle';
import { findHeading, pressButton, pressDialogButton } from '@test/helpers/interactions';
import { createSignedInPhone, renderApp } from '@test/helpers/render-app';
import { createMemoryServer, type MemoryServer, type TestClient } from '@test/memory-server';

const LONG_TEXT_HEIGHT = 2000;
const WELCOME_TITLE = 'For the days between sessions';

let server: MemoryServer;
let client: TestClient;

async function launchApp() {
  return renderApp(await createSignedInPhone(server, client));
}

function getAcceptButton() {
  return screen.getByRole('button', { name: 'Accept' });
}

function getLinkStatus() {
  return server.findAccount(client.email)?.careLink?.status;
}

describe('the first consent', () => {
  beforeEach(() => {
    server = createMemoryServer();
    client = server.createClient({ consented: false });
  });

  test('Accept enables only at the end of the text, and stays enabled', async () => {
    await launchApp();
    await layOutConsent(LONG_TEXT_HEIGHT);
    const endOffset = LONG_TEXT_HEIGHT - CONSENT_VIEWPORT_HEIGHT;

    scrollConsent(endOffset - 100);
    expect(getAcceptButton()).toBeDisabled();
    scrollConsent(endOffset);
    scrollConsent(0);

    expect(getAcceptButton()).toBeEnabled();
  });

  test('Accept enables when a screen reader scrolls just the last paragraph into view', async () => {
    await launchApp();
    await layOutConsent(LONG_TEXT_HEIGHT);

    scrollConsent(LONG_TEXT_HEIGHT - SPACING.card - CONSENT_VIEWPORT_HEIGHT);

    expect(getAcceptButton()).toBeEnabled();
  });

  test('Accept enables at once when the text fits', async () => {
    await launchApp();

    await layOutConsent(CONSENT_VIEWPORT_HEIGHT - 1);

    expect(getAcceptButton()).toBeEnabled();
  });

  test.each(['focus', 'accessibilityAction'])(
    'Accept enables on the %s event of assistive technology at the end of the text',
    async (eventName) => {
      await launchApp();
      await layOutConsent(LONG_TEXT_HEIGHT);

      fireEvent(screen.getByText('End of the consent text'), eventName);

      expect(getAcceptButton()).toBeEnabled();
    },
  );

  test('a text that did not load can be retried', async () => {
    server.faults.dropRequest({ path: '/consents/current' });
    await launchApp();

    await pressButton('Retry');

    expect(await screen.findByText('Version 1')).toBeOnTheScreen();
  });

  test('Accept without a connection says so and works again', async () => {
    await launchApp();
    server.faults.dropRequest({ method: 'POST', path: '/consents' });

    await readAndAcceptConsent();
    await screen.findByText('Check your internet connection and try again.');
    await pressButton('Accept');

    expect(await findHomeTab('Today')).toBeOnTheScreen();
  });

  test('a version published meanwhile has to be read from the top', async () => {
    await launchApp();
    await screen.findByText('Version 1');
    server.publishConsent('2');

    await readAndAcceptConsent();

    expect(await screen.findByText('Version 2')).toBeOnTheScreen();
    expect(screen.getByText(/was just updated/)).toBeOnTheScreen();
    expect(getAcceptButton()).toBeDisabled();
    expect(server.state.consents).toEqual([]);
  });

  test('Decline deletes the account and returns to Welcome', async () => {
    await launchApp();

    await pressButton('Decline');
    await pressButton('Decline and delete');

    expect(await findHeading(WELCOME_TITLE)).toBeOnTheScreen();
    expect(server.findAccount(client.email)).toBeUndefined();
  });

  test('Decline completes on a second try after a lost response', async () => {
    await launchApp();
    server.faults.dropResponse({ path: '/consents/decline' });

    await pressButton('Decline');
    await pressButton('Decline and delete');
    await screen.findByText('Check your internet connection and try again.');
    await pressButton('Decline and delete');

    expect(await findHeading(WELCOME_TITLE)).toBeOnTheScreen();
  });
});

describe('a later version', () => {
  beforeEach(() => {
    server = createMemoryServer();
    client = server.createClient();
  });

  async function launchAfterPublishing() {
    const phone = await createSignedInPhone(server, client);
    server.publishConsent('2');
    await renderApp(phone);
    await findHeading('The consent has changed');
  }

  test.each([
    ['Keep sharing and sign out', 'active'],
    ['Stop sharing and sign out', 'ended'],
  ])('Decline with "%s" keeps the journal and leaves the link %s', async (choice, status) => {
    server.addCheckIn(client);
    await launchAfterPublishing();

    await pressButton('Decline');
    await pressButton(choice);

    expect(await findHeading(WELCOME_TITLE)).toBeOnTheScreen();
    expect(getLinkStatus()).toBe(status);
    expect(server.getCheckIns(client)).toHaveLength(1);
  });

  test('an entry that met the first 403 survives Decline and is sent after Accept', async () => {
    const { store } = await launchApp();
    await findHomeTab('Today');
    server.publishConsent('2');
    await performAction(() =>
      store.dispatch(saveCheckIn({ emotion: 'joy', intensity: 2, note: '' })),
    );

    await pressButton('Decline');
    await screen.findByText(/1 entry is not sent yet/);
    await pressButton('Keep sharing and sign out');
    await pressButton('Already have an account? Sign in');
    await submitSignIn(client);
    await readAndAcceptConsent();

    await waitFor(() => expect(server.getCheckIns(client)).toHaveLength(1));
  });

  test('offers Stop sharing without accepting', async () => {
    await launchAfterPublishing();

    await pressButton(/Stop sharing/);
    await pressDialogButton('Stop sharing');

    expect(await screen.findByText('Only you can read your journal.')).toBeOnTheScreen();
    expect(getLinkStatus()).toBe('ended');
  });

  test.each(['Download my data', 'Delete account'])(
    'offers "%s" without accepting',
    async (label) => {
      await launchAfterPublishing();

      await pressButton(label);

      expect(await findHeading(label)).toBeOnTheScreen();
    },
  );
});
