export const lock = {
  toggle: 'App lock',
  enabledDescription: 'Locks on launch and after a minute away',
  noPasscode: 'The app lock needs a screen lock. Set one up in the phone’s settings.',
  paused:
    'This phone has no screen lock, so the app opens without asking. Set one up to lock it again.',
  changeFailed: 'The app lock was not changed. Please try again.',
  enablePrompt: 'Turn on the app lock',
  disablePrompt: 'Turn off the app lock',
  unlockPrompt: 'Unlock Entretempo',
  title: 'Entretempo is locked',
  message: 'Use your fingerprint, your face or the phone’s passcode.',
  unlock: 'Unlock',
  unlockFailed:
    'The phone could not check it is you. Try again, or sign out and use your password.',
};
