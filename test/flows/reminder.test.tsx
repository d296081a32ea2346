import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { performAction } from '@test/helpers/app-idle';
import {
  completeCheckIn,
  createClientPhone,
  findNoteField,
  launchToday,
  submitCheckIn,
} from '@test/helpers/check-in-steps';
import { setAppState } from '@test/helpers/device-events';
import { pressButton } from '@test/helpers/interactions';
import { renderApp, setClock } from '@test/helpers/render-app';
import type { TestAdapters } from '@test/helpers/test-adapters';

const OFFER_TITLE = 'Would a daily reminder help?';

function findSwitch(checked: boolean) {
  return screen.findByRole('switch', { name: 'Daily reminder', checked, disabled: false });
}

async function launchSettings() {
  const context = await createClientPhone();
  const app = await renderApp(context.phone, { url: '/settings' });
  return { ...context, app, scheduler: context.phone.reminderScheduler };
}

async function launchWithReminderOn() {
  const context = await launchSettings();
  await userEvent.press(await findSwitch(false));
  await findSwitch(true);
  return context;
}

/** Confirms `time` in the open picker, or cancels it. */
async function answerPicker(phone: TestAdapters, time: string | null) {
  const picker = phone.DateTimePicker.mock.lastCall?.[0];
  await act(async () =>
    time ? picker?.onConfirm(new Date(`2027-01-21T${time}`)) : picker?.onCancel(),
  );
}

describe('Settings', () => {
  it('asks for permission, then schedules a neutral reminder', async () => {
    const { scheduler } = await launchWithReminderOn();

    expect(scheduler.state.scheduledReminder).toEqual({
      time: '21:00',
      title: 'Entretempo',
      body: 'Do you have a minute?',
    });
    expect(scheduler.requestPermission.mock.invocationCallOrder[0]).toBeLessThan(
      Number(scheduler.scheduleReminder.mock.invocationCallOrder[0]),
    );
  });

  it('cancels the reminder when it is turned off', async () => {
    const { scheduler } = await launchWithReminderOn();

    await userEvent.press(await findSwitch(true));

    await findSwitch(false);
    expect(scheduler.state.scheduledReminder).toBeNull();
  });

  it('changes nothing when the time picker is cancelled', async () => {
    const { phone, scheduler } = await launchWithReminderOn();
    await pressButton(/Time/);

    await answerPicker(phone, null);

    expect(screen.UNSAFE_queryByType(phone.DateTimePicker)).toBeNull();
    expect(scheduler.state.scheduledReminder?.time).toBe('21:00');
  });

  it('stays off and says so when scheduling fails', async () => {
    const { scheduler } = await launchSettings();
    scheduler.scheduleReminder.mockRejectedValue(new Error('Scheduling failed'));

    await userEvent.press(await findSwitch(false));

    expect(await screen.findByText(/The reminder could not be changed/)).toBeOnTheScreen();
    expect(await findSwitch(false)).toBeOnTheScreen();
  });

  it('drops the hint once permission is given in the system settings', async () => {
    const { scheduler } = await launchSettings();
    scheduler.state.permissionStatus = 'denied';
    await userEvent.press(await findSwitch(false));
    await screen.findByText(/Notifications are off/);

    scheduler.state.permissionStatus = 'granted';
    await setAppState('active');

    await waitFor(() => expect(screen.queryByText(/Notifications are off/)).not.toBeOnTheScreen());
  });
});

describe('permission withdrawn later', () => {
  it('pauses the reminder, and resumes it when permission returns', async () => {
    const { scheduler } = await launchWithReminderOn();

    scheduler.state.permissionStatus = 'denied';
    await setAppState('active');

    expect(await screen.findByText('Your reminder is paused')).toBeOnTheScreen();
    expect(await findSwitch(false)).toBeOnTheScreen();

    scheduler.state.permissionStatus = 'granted';
    await setAppState('active');

    expect(await findSwitch(true)).toBeOnTheScreen();
  });

  it('is noticed on Today at launch, where the reminder can be turned off', async () => {
    const { app, phone, scheduler } = await launchWithReminderOn();
    app.unmount();
    scheduler.state.permissionStatus = 'undetermined';
    await renderApp(phone);

    await pressButton('Turn off');

    await waitFor(() =>
      expect(screen.queryByText('Your reminder is paused')).not.toBeOnTheScreen(),
    );
    expect(scheduler.state.scheduledReminder).toBeNull();
  });
});

describe('the offer', () => {
  it('follows the first check-in and schedules the chosen time', async () => {
    const { phone } = await launchToday();
    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
    await completeCheckIn();

    await pressButton('Another time');
    await answerPicker(phone, '08:30');

    expect(await screen.findByText('Reminder set for 08:30')).toBeOnTheScreen();
    expect(phone.reminderScheduler.state.scheduledReminder?.time).toBe('08:30');
    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });

  it('is not repeated after a restart and the next check-in', async () => {
    const { app, phone } = await launchToday();
    await completeCheckIn();
    await pressButton('No, thanks');
    app.unmount();

    setClock('2027-01-22T21:00:00-03:00');
    await renderApp(phone);
    await completeCheckIn();

    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
    expect(phone.reminderScheduler.requestPermission).not.toHaveBeenCalled();
  });
});

describe('a tap', () => {
  it('opens the form with today’s entry, and Save returns to Today', async () => {
    const { app, phone } = await launchToday();
    await completeCheckIn({ note: 'before exam' });
    await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));

    await performAction(() => phone.reminderScheduler.simulateTap());

    expect(await findNoteField()).toHaveDisplayValue('before exam');
    expect(screen.getByRole('radio', { name: 'Strong, 4 of 5' })).toBeChecked();
    await submitCheckIn();
    expect(app.getPathname()).toBe('/today');
  });

  it('opens an empty form for the new date after midnight', async () => {
    const { phone } = await launchToday();
    await completeCheckIn({ note: 'before exam' });
    setClock('2027-01-22T00:10:00-03:00');

    await performAction(() => phone.reminderScheduler.simulateTap());

    expect(await findNoteField()).toHaveDisplayValue('');
    expect(screen.getByText('Friday, 22 January')).toBeOnTheScreen();
  });

  it('does not pass the consent screen', async () => {
    const { server, app, phone } = await launchToday();
    server.publishConsent('2');
    await setAppState('active');
    await waitFor(() => expect(app.getPathname()).toBe('/consent'));

    await performAction(() => phone.reminderScheduler.simulateTap());

    expect(app.getPathname()).toBe('/consent');
  });
});
