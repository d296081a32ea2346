export const consent = {
  title: 'Before you begin',
  updatedTitle: 'The consent has changed',
  updatedDescription:
    'Read the new version to go on writing. If you would rather not accept, your options are below the text.',
  version: 'Version {{version}}',
  summary: {
    shared: 'Shared only with {{name}}.',
    unshared: 'Only you can read your journal.',
    noTracking: 'No ads, trackers, location or contacts.',
    control: 'Download or delete everything at any time.',
  },
  endOfText: 'End of the consent text',
  endOfTextHint: 'Activate it to enable Accept',
  readToEnd: 'Read to the end to accept',
  reachedEnd: 'You have read to the end',
  accept: 'Accept',
  decline: 'Decline',
  options: {
    title: 'If you would rather not accept',
    stopSharing: 'Stop sharing',
    download: 'Download my data',
    delete: 'Delete account',
  },
  declineFirst: {
    title: 'Decline the consent?',
    message:
      'The sign-in you created will be deleted, with your e-mail address. To come back, you will need a new invitation.',
    confirm: 'Decline and delete',
  },
  declineLater: {
    title: 'Decline and sign out?',
    message: 'Your journal is kept. You can sign in and accept whenever you like.',
    sharing: '{{name}} can still read your earlier entries, unless you stop sharing.',
    unsent_one: '{{count}} entry is not sent yet. It stays on this phone until you accept.',
    unsent_other: '{{count}} entries are not sent yet. They stay on this phone until you accept.',
    stopSharing: 'Stop sharing and sign out',
    keepSharing: 'Keep sharing and sign out',
    confirm: 'Sign out',
  },
  keepReading: 'Keep reading',
};
