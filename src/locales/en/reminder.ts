export const reminder = {
  title: 'Reminder',
  toggle: 'Daily reminder',
  time: 'Time',
  pickerTitle: 'Reminder time',
  enabled: 'Reminder set for {{time}}',
  denied:
    'Notifications are off for Entretempo. Allow them in the phone’s settings, then turn the reminder on.',
  withdrawnTitle: 'Your reminder is paused',
  withdrawn:
    'Notifications were turned off for Entretempo. Allow them in the phone’s settings and the reminder comes back.',
  openSettings: 'Open phone settings',
  turnOff: 'Turn off',
  failed: 'The reminder could not be changed. Please try again.',
  offer: {
    title: 'Would a daily reminder help?',
    message: 'One discreet notification a day. It says nothing about your journal.',
    accept: 'Remind me at {{time}}',
    changeTime: 'Another time',
    decline: 'No, thanks',
  },
  // Anyone who sees the lock screen can read these.
  notification: {
    channelName: 'Daily reminder',
    title: 'Entretempo',
    body: 'Do you have a minute?',
  },
};
