export const settings = {
  privacyGroup: 'Privacy',
  accountGroup: 'Account',
  appGroup: 'App',
  emailAndPassword: 'E-mail and password',
  emailUnconfirmed: 'Your e-mail is not confirmed yet',
  nameEmailAndPassword: 'Name, e-mail and password',
  psychologistNote: 'Your clients’ entries are never stored on this phone.',
  professional: {
    title: 'Linked professional',
    sharedWith: 'Shared with',
    notShared: 'Not shared',
    onlyYou: 'Only you can read your journal',
    role: 'Psychologist',
    visibleGroup: 'What they can see',
    visible: {
      checkIns: 'Your check-ins: emotion, intensity and note',
      thoughtLogs: 'Your thought logs, in full',
      history: 'Your calendar, earlier entries included',
    },
    hiddenGroup: 'What they cannot do',
    hidden: {
      drafts: 'Read drafts or entries you deleted',
      edit: 'Change or delete what you wrote',
      credentials: 'See your e-mail or password',
    },
    notMonitored: 'Entries are not monitored in real time.',
    unlinkedTitle: 'No professional is linked',
    unlinkedMessage:
      'Your journal is kept, and only you can read it. To share it again, ask your psychologist for a new invitation.',
    enterInvitation: 'Enter an invitation',
  },
  stopSharing: {
    action: 'Stop sharing',
    title: 'Stop sharing your journal?',
    message:
      '{{name}} will no longer see any of your entries, earlier ones included. You keep your journal and can go on writing. Sharing again takes a new invitation.',
    cancel: 'Keep sharing',
    done: 'You stopped sharing your journal',
  },
  consent: {
    title: 'Your consent',
    accepted: 'Accepted on {{date}} at {{time}}',
    earlierGroup: 'Other versions you accepted',
    withdrawTitle: 'How to withdraw',
    withdrawMessage:
      'To withdraw your consent, delete your account: that removes every entry. To keep your journal to yourself instead, stop sharing.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of this phone?',
    clientMessage:
      'Your journal stays in your account and is removed from this phone. The reminder and the app lock are turned off.',
    psychologistMessage:
      'You will need your e-mail and password to sign in again. The app lock is turned off.',
    unsent_one:
      '{{count}} entry is not sent yet. It stays encrypted on this phone and is sent only when you sign in here again.',
    unsent_other:
      '{{count}} entries are not sent yet. They stay encrypted on this phone and are sent only when you sign in here again.',
    unconfirmed:
      'Your e-mail is not confirmed, so you cannot reset a forgotten password by yourself.',
    confirmAnyway: 'Sign out anyway',
  },
  deletion: {
    title: 'Delete account',
    description: 'This is permanent. Nobody can bring it back.',
    removedGroup: 'What is deleted',
    removed: {
      entries: 'All your check-ins and thought logs',
      consent: 'Your consent',
      links: 'Your link to any professional',
      signIn: 'Your e-mail and password',
      phone: 'Drafts, unsent entries and the reminder on this phone',
    },
    downloadTitle: 'Download my data first',
    downloadDescription: 'Keep a copy of your journal',
    notRemoved:
      'Files you downloaded and your psychologist’s own notes are not affected. The consent says how long server backups last.',
    offline: 'Deleting your account needs a connection.',
    continue: 'Continue',
    confirmTitle: 'Delete everything for good?',
    confirmMessage: 'Your account and your whole journal will be deleted now.',
    word: 'DELETE',
    wordLabel: 'Type {{word}} to confirm',
    wordMismatch: 'Type the word {{word}} to go on.',
    confirm: 'Delete my account',
    cancel: 'Keep my account',
    failed: 'The deletion was not confirmed, so everything stays on this phone. {{reason}}',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    tagline: 'For the days between sessions',
    helpGroup: 'Emergency help',
  },
};
