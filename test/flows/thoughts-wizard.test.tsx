import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Dimensions, Platform } from 'react-native';

import { createClientPhone } from '@test/helpers/check-in-steps';
import { fillField, pressButton, pressControl } from '@test/helpers/interactions';
import { renderApp, setClock } from '@test/helpers/render-app';
import {
  advanceToGoFurther,
  answerRequiredSteps,
  answerStep,
  pickDate,
  queryProgress,
} from '@test/helpers/thought-steps';

async function openWizard(timestamp?: string) {
  const { server, client, phone } = await createClientPhone(timestamp);
  const app = await renderApp(phone, { url: '/thought-log/new' });
  const getServerLogs = () => server.getThoughtLogs(client);
  async function findServerLog() {
    await waitFor(() => expect(getServerLogs()).toHaveLength(1));
    return getServerLogs()[0];
  }
  return { phone, app, getServerLogs, findServerLog };
}

describe('saving', () => {
  it('saves all nine steps and the session flag', async () => {
    const { app, findServerLog } = await openWizard();

    await answerRequiredSteps();
    await answerStep('Body reactions', 'Tight chest');
    await answerStep('What I did', 'Reread my messages');
    await pressButton('Yes, go further');
    await answerStep('Evidence for', 'No reason given');
    await answerStep('Evidence against', 'It happens every week');
    await fillField('Alternative reading', 'She is busy');
    await pressControl('switch', 'For the session');
    await pressButton('Save');

    expect(await findServerLog()).toMatchObject({
      situation: 'A meeting was moved',
      automaticThought: 'I did something wrong',
      emotions: [{ emotion: 'anxiety', intensity: 4 }],
      bodyReactions: 'Tight chest',
      behaviour: 'Reread my messages',
      restructured: true,
      evidenceFor: 'No reason given',
      evidenceAgainst: 'It happens every week',
      alternativeReading: 'She is busy',
      flaggedForSession: true,
    });
    expect(app.getPathname()).toBe('/thoughts');
  });

  it('saves one log when the button is tapped twice', async () => {
    const { findServerLog } = await openWizard();
    await advanceToGoFurther();
    const button = screen.getByRole('button', { name: 'No, save now' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await findServerLog()).toMatchObject({ restructured: false });
    expect(screen.getAllByRole('button', { name: /A meeting was moved/ })).toHaveLength(1);
  });

  it('keeps the text and claims nothing when the disk is full, then saves on a retry', async () => {
    const { phone, getServerLogs, findServerLog } = await openWizard();
    await advanceToGoFurther();
    phone.keyValueStore.injectFailure('write');

    await pressButton('No, save now');

    expect(await screen.findByText(/^This was not saved/)).toBeOnTheScreen();
    expect(screen.queryByText('Thought log saved')).toBeNull();
    expect(getServerLogs()).toEqual([]);
    phone.keyValueStore.clearFailures();
    await pressButton('No, save now');
    expect(await findServerLog()).toMatchObject({ situation: 'A meeting was moved' });
  });
});

describe('going further', () => {
  it('grows from six steps to nine and keeps the thought in view', async () => {
    await openWizard();
    await advanceToGoFurther();
    expect(queryProgress(6, 6)).toBeOnTheScreen();

    await pressButton('Yes, go further');

    expect(queryProgress(7, 9)).toBeOnTheScreen();
    expect(screen.getByText('I did something wrong')).toBeOnTheScreen();
  });

  async function answerNoAfterWritingEvidence() {
    await advanceToGoFurther();
    await pressButton('Yes, go further');
    await fillField('Evidence for', 'No reason given');
    await pressButton('Back');
    await pressButton('No, save now');
  }

  it('offers to keep restructuring text when the answer changes to No', async () => {
    const { getServerLogs } = await openWizard();
    await answerNoAfterWritingEvidence();

    await pressButton('Keep them and go on');

    expect(screen.getByLabelText('Evidence for')).toHaveDisplayValue('No reason given');
    expect(getServerLogs()).toEqual([]);
  });

  it('removes restructuring text once the user confirms', async () => {
    const { findServerLog } = await openWizard();
    await answerNoAfterWritingEvidence();

    await pressButton('Remove them and save');

    expect(await findServerLog()).toMatchObject({ restructured: false, evidenceFor: null });
  });
});

describe('validation', () => {
  it('refuses a situation of only white space', async () => {
    await openWizard();

    await answerStep('Situation', ' \n ');

    expect(screen.getByText('Write a few words about what happened.')).toBeOnTheScreen();
    expect(queryProgress(1, 6)).toBeOnTheScreen();
  });

  it('requires an emotion, and then its intensity', async () => {
    await openWizard();
    await answerStep('Situation', 'A meeting');
    await answerStep('Automatic thought', 'A thought');

    await pressButton('Next');
    expect(screen.getByText('Choose at least one emotion.')).toBeOnTheScreen();
    await pressControl('checkbox', 'Anger');
    await pressButton('Next');

    expect(screen.getByText('Anger: choose how strong it was.')).toBeOnTheScreen();
    expect(queryProgress(3, 6)).toBeOnTheScreen();
  });

  it('accepts 1,999 letters and an emoji', async () => {
    const { findServerLog } = await openWizard();
    const situation = `${'a'.repeat(1999)}😀`;

    await advanceToGoFurther(situation);
    await pressButton('No, save now');

    expect(await findServerLog()).toMatchObject({ situation });
  });

  it('reports 2,001 characters and keeps them all', async () => {
    await openWizard();
    const situation = `${'a'.repeat(2000)}😀`;

    await answerStep('Situation', situation);

    expect(screen.getByText(/^This is over 2000 characters/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Situation')).toHaveDisplayValue(situation);
  });
});

describe('when it happened', () => {
  it('files a log of 31 January at 22:30 under January', async () => {
    const { findServerLog } = await openWizard('2027-01-31T22:30:00-03:00');

    await advanceToGoFurther();
    await pressButton('No, save now');

    expect(await findServerLog()).toMatchObject({ day: '2027-01-31' });
    expect(screen.getByRole('heading', { name: 'January' })).toBeOnTheScreen();
    expect(screen.getByText('Today, 22:30')).toBeOnTheScreen();
  });

  it('keeps the time that step 1 showed when the save comes after midnight', async () => {
    const { findServerLog } = await openWizard('2027-03-10T23:58:00-03:00');
    await advanceToGoFurther();

    setClock('2027-03-11T00:02:00-03:00');
    await pressButton('No, save now');

    expect(await findServerLog()).toMatchObject({ day: '2027-03-10' });
  });

  it('refuses a time in the future until an earlier day is chosen', async () => {
    const { phone, findServerLog } = await openWizard('2027-03-10T08:00:00-03:00');

    await pickDate(phone, 'time', '2027-03-10T23:15');
    await answerStep('Situation', 'Could not sleep');
    expect(screen.getByText(/^That time has not come yet/)).toBeOnTheScreen();
    await pickDate(phone, 'day', '2027-03-09T08:00');
    await advanceToGoFurther();
    await pressButton('No, save now');

    expect(await findServerLog()).toMatchObject({ occurredAt: '2027-03-09T23:15:00.000-03:00' });
  });
});

describe('at 320 points and 200% font', () => {
  const defaultWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } }));
  afterEach(() => act(async () => Dimensions.set({ window: defaultWindow })));

  it('gives the longest emotion name half of the row', async () => {
    await openWizard();
    await answerStep('Situation', 'A meeting');

    await answerStep('Automatic thought', 'A thought');

    let cell = screen.getByRole('checkbox', { name: 'Indifference' }).parent;
    while (cell && !cell.props.style?.width) cell = cell.parent;
    expect(cell?.props.style).toEqual({ width: '50%' });
  });
});

if (Platform.OS === 'android') {
  it('steps back with the hardware button, and closes from the first step', async () => {
    const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    const pressHardwareBack = () =>
      act(async () => [...listeners].reverse().some((listener) => listener({} as never)));
    const { app } = await openWizard();
    await answerStep('Situation', 'A meeting');

    await pressHardwareBack();
    expect(screen.getByLabelText('Situation')).toHaveDisplayValue('A meeting');
    await pressHardwareBack();

    expect(app.getPathname()).not.toBe('/thought-log/new');
  });
}
