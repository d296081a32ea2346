export const account = {
  title: 'Your account',
  confirmed: 'Confirmed',
  unconfirmed: 'Not confirmed',
  signInGroup: 'Sign-in',
  profileGroup: 'What clients see',
  recoveryNote: 'We write to this address only to send you codes.',
  prompt: {
    title: 'Confirm your e-mail',
    description: 'So you can get back in if you forget your password',
  },
  pending: {
    title: 'Confirm your new e-mail',
    description: '{{email}} applies once you enter the code',
  },
  confirm: {
    title: 'Confirm your e-mail',
    description:
      'We will send a code to this address. Once it is confirmed, you can get back in if you forget your password.',
    sentTo: 'Enter the code we sent to this address. It works for 15 minutes.',
    pendingNote: 'Until then, you still sign in with {{email}}.',
    noCodeMessage: 'Look in your spam folder, and check that the address above is right.',
    submit: 'Confirm',
    done: 'E-mail confirmed',
    doneMessage: 'You sign in with {{email}}, and a code goes there if you forget your password.',
  },
  email: {
    title: 'Change e-mail',
    description: 'We will send a code to the new address. It applies once you confirm it.',
    label: 'New e-mail',
    cancelPending: 'To cancel the change that is waiting, enter {{email}}.',
    unchanged: 'This is already your e-mail.',
  },
  password: {
    title: 'Change password',
    description: 'You stay signed in here. Any other phone will have to sign in again.',
    forgotten: 'Forgot the current one? Sign out and choose “Forgot your password?”.',
    forgottenUnconfirmed:
      'Forgot the current one? Confirm your e-mail before you sign out, or you cannot reset it.',
    current: 'Current password',
    submit: 'Save password',
    done: 'Password changed',
  },
  name: {
    title: 'Your name',
    description: 'Clients see it on your invitations and beside everything they write.',
    label: 'Name',
    preview: 'How it looks on an invitation',
    required: 'Enter your name.',
    tooLong: 'Use up to {{limit}} characters.',
    done: 'Name saved',
  },
};
