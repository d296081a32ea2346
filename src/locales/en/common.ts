export const common = {
  appName: 'Entretempo',
  back: 'Back',
  next: 'Next',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  edit: 'Edit',
  delete: 'Delete',
  done: 'Done',
  retry: 'Retry',
  loading: 'Loading',
  today: 'Today',
  yesterday: 'Yesterday',
  offlineTitle: 'No connection',
  errorTitle: 'That did not load',
  tabs: {
    today: 'Today',
    thoughts: 'Thoughts',
    history: 'History',
    settings: 'Settings',
    clients: 'Clients',
    invitations: 'Invitations',
  },
  leave: {
    title: 'Leave without saving?',
    message: 'What you changed here has not been saved.',
    confirm: 'Discard changes',
    cancel: 'Keep editing',
  },
  sharing: {
    linked: 'Shared only with {{name}}. Entries are not monitored in real time.',
    unlinked: 'Only you can read your journal. No professional is linked.',
  },
  notFound: {
    title: 'This page does not exist',
    message: 'The link may be incomplete.',
    action: 'Go to the start',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Everything you saved is safe. Try opening the screen again.',
  },
  storageError: {
    title: 'Your journal did not open',
    message:
      'The phone’s protected storage did not answer. Nothing was erased. Try again, or restart the phone.',
    reset: 'Start afresh',
    resetTitle: 'Erase what is on this phone?',
    resetMessage:
      'Entries that were not sent yet and any draft will be lost for good. Entries already sent stay in your account and come back when you sign in.',
    resetConfirm: 'Erase and start afresh',
  },
};
