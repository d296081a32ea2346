import { reminderScheduler } from '@/services/device/reminder-scheduler';

import {
  AndroidImportance,
  DENIED,
  emitResponseEvent,
  resetSystem,
  system,
  tapNotification,
} from './fake-notifications';
import { testOnAndroid, testOnIos } from './platform';

jest.mock('expo-notifications', () => jest.requireActual('./fake-notifications'));

async function enableReminder(time = '21:00') {
  await reminderScheduler.requestPermission('Daily reminder');
  await reminderScheduler.scheduleReminder({ time, title: 'Entretempo', body: 'A minute?' });
}

beforeEach(resetSystem);

describe('permission', () => {
  test('is undetermined before the first prompt', async () => {
    expect(await reminderScheduler.getPermissionStatus()).toBe('undetermined');
  });

  test('is granted after the user allows it', async () => {
    expect(await reminderScheduler.requestPermission('Daily reminder')).toBe('granted');
  });

  test('is denied after a refusal, even if the system would prompt again', async () => {
    system.promptResponse = { ...DENIED, canAskAgain: true };

    expect(await reminderScheduler.requestPermission('Daily reminder')).toBe('denied');
  });

  test('is denied after it is withdrawn in the system settings', async () => {
    await enableReminder();

    system.permission = DENIED;

    expect(await reminderScheduler.getPermissionStatus()).toBe('denied');
  });

  testOnAndroid('is denied when the user turns off only the channel', async () => {
    await enableReminder();

    system.channels.forEach((channel) => (channel.importance = AndroidImportance.NONE));

    expect(await reminderScheduler.getPermissionStatus()).toBe('denied');
  });
});

describe('scheduling', () => {
  testOnAndroid('creates the channel, then asks, then schedules on that channel', async () => {
    await enableReminder();

    const [{ trigger }] = system.scheduled.values();
    expect(system.calls).toEqual(['channel', 'permission', 'schedule']);
    expect(system.channels.get(trigger.channelId).name).toBe('Daily reminder');
  });

  testOnIos('creates no channel', async () => {
    await enableReminder();

    expect(system.calls).toEqual(['permission', 'schedule']);
  });

  test('five launches and a new time leave one daily reminder', async () => {
    for (let launch = 0; launch < 5; launch++) await enableReminder('21:00');

    await enableReminder('08:09');

    expect([...system.scheduled.values()]).toMatchObject([
      { trigger: { type: 'daily', hour: 8, minute: 9 } },
    ]);
  });

  test('cancelling removes the scheduled and the delivered reminder', async () => {
    await enableReminder();
    system.deliveredCount = 1;

    await reminderScheduler.cancelReminder();

    expect([system.scheduled.size, system.deliveredCount]).toEqual([0, 0]);
  });
});

describe('taps', () => {
  test('each tap is reported', () => {
    const listener = jest.fn();
    reminderScheduler.subscribeToTaps(listener);

    tapNotification();
    tapNotification();

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('the launch tap is reported once when its event arrives late', () => {
    const listener = jest.fn();
    tapNotification();

    reminderScheduler.subscribeToTaps(listener);
    emitResponseEvent();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a reported tap is not repeated to a later subscriber', () => {
    const laterListener = jest.fn();
    const unsubscribe = reminderScheduler.subscribeToTaps(jest.fn());
    tapNotification();
    unsubscribe();

    reminderScheduler.subscribeToTaps(laterListener);

    expect(laterListener).not.toHaveBeenCalled();
  });

  test('no tap is reported after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = reminderScheduler.subscribeToTaps(listener);

    unsubscribe();
    tapNotification();

    expect(listener).not.toHaveBeenCalled();
  });
});
