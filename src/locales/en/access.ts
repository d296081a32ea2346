export const access = {
  haveAccount: 'Already have an account?',
  welcome: {
    title: 'For the days between sessions',
    description:
      'A private journal for your moods and thoughts, shared only with your psychologist.',
    haveInvitation: 'I have an invitation',
    professionalSignIn: 'Professional sign-in',
    deletedTitle: 'Your account was deleted',
    deletedMessage:
      'Your journal and your sign-in were removed from the server and from this phone.',
  },
  fields: {
    email: 'E-mail',
    password: 'Password',
    newPassword: 'New password',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    passwordRule: 'At least 8 characters',
    code: '8-digit code',
  },
  fieldErrors: {
    emailRequired: 'Enter your e-mail.',
    emailInvalid: 'This does not look like an e-mail. It should be like name@example.com.',
    passwordRequired: 'Enter your password.',
    passwordTooShort: 'Use at least 8 characters.',
    passwordTooLong: 'This password is too long. Use up to 72 letters, or fewer with accents.',
    passwordTooCommon: 'This password is too easy to guess. A few unrelated words work well.',
    passwordInvalid: 'This password has a character that cannot be used.',
    passwordWrong: 'This password is not right.',
    codeInvalid: 'Enter the 8 digits from the message.',
  },
  signIn: {
    title: 'Welcome back',
    professionalTitle: 'For professionals',
    descriptions: {
      default: 'Sign in with your e-mail and password.',
      professional: 'Use the account that was set up for you.',
      invitation: 'Sign in, and we will take you back to your invitation.',
    },
    submit: 'Sign in',
    forgotPassword: 'Forgot your password?',
    sessionExpiredTitle: 'You were signed out',
    sessionExpiredMessage:
      'This happens after some time away or a password change. Nothing was lost.',
    noAccount: {
      default: 'No account yet? It starts with an invitation from your psychologist.',
      professional: 'No account yet? Ask whoever runs Entretempo for your clinic to create one.',
    },
  },
  code: {
    title: 'Check your e-mail',
    send: 'Send code',
    changeEmail: 'Change the address',
    missingTitle: 'No code?',
    haveCode: 'I already have a code',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
  },
  reset: {
    title: 'Forgot your password?',
    description: 'Enter your e-mail and we will send a code to choose a new one.',
    sentTo: 'If this address has an account, a code is on its way. It works for 15 minutes.',
    submit: 'Save and sign in',
    noCodeMessage:
      'Look in your spam folder. Codes go only to a confirmed address. If none arrives, ask your psychologist or your clinic to have your password reset.',
  },
  paste: {
    title: 'Paste your invitation',
    description: 'Copy the message your psychologist sent you. We will find the link in it.',
    label: 'Invitation link or code',
    paste: 'Paste',
    submit: 'Continue',
    required: 'Paste the link or the code first.',
    notFound: 'There is no invitation in this text. Copy the whole link and paste it again.',
    clipboardEmpty: 'There is nothing to paste. Copy the link first, or type the code.',
    qrCodeTitle: 'Have a QR code?',
    qrCodeMessage: 'Point the phone’s camera at it and open the link that appears.',
  },
  invitation: {
    title: 'You have been invited',
    role: 'Psychologist',
    description:
      'Create your sign-in. Nothing goes into your journal until you accept the consent.',
    ageLimit: 'Entretempo is for people aged 18 or older.',
    submit: 'Create my sign-in',
    reviewTitle: 'Is this e-mail right?',
    reviewMessage: 'It is how you get back in if you forget your password.',
    reviewAge: 'By going on, you confirm that you are 18 or older.',
    reviewConfirm: 'Yes, it is right',
    reviewCancel: 'Correct it',
    emailTaken:
      'This e-mail already has an account. If it is yours, sign in. The invitation will be waiting for you.',
    emailTakenAction: 'Sign in with this e-mail',
    pasteAnother: 'Paste another invitation',
    openJournal: 'Open my journal',
    consentFirst: 'Your invitation opens right after this.',
    invalid: {
      title: 'This invitation is not valid',
      message:
        'The link may be incomplete, or it was cancelled. Copy it again, or ask your psychologist for a new one.',
    },
    expired: {
      title: 'This invitation has expired',
      message: 'Invitations last 7 days. Ask your psychologist for a new one. It takes a moment.',
    },
    used: {
      title: 'This invitation was already used',
      message:
        'If that was you, just sign in. If not, tell your psychologist and ask for a new one.',
      signedInMessage: 'Each invitation works once. If you used it, there is nothing more to do.',
    },
    rateLimited: {
      title: 'Too many attempts',
      message: 'Wait about 15 minutes and try again. This did not use up your invitation.',
    },
    professional: {
      title: 'This invitation is for a client',
      message:
        'You are signed in as a professional. Opening the link did not use it, so your client still can.',
      action: 'Go to my clients',
    },
    linked: {
      title: 'You already share your journal',
      message:
        '{{linkedName}} reads it now, and it can be shared with only one professional at a time. To accept the invitation from {{inviterName}}, stop sharing first.',
      keep: 'Keep it as it is',
    },
    accept: {
      description: 'You can accept with the account you already have. Your journal stays as it is.',
      reads: '{{name}} will read your whole journal, past entries included.',
      readOnly: 'Nobody but you can change or delete an entry.',
      reversible: 'You can stop sharing at any time, in Settings.',
      submit: 'Accept invitation',
      dismiss: 'Not now',
      confirmTitle: 'Share your journal with {{name}}?',
      confirmMessage:
        '{{name}} will be able to read all your check-ins and thought logs, including those from before today.',
      confirm: 'Share my journal',
    },
    shared: {
      title: 'Shared with {{name}}',
      message:
        'You are linked, and there is nothing more to do. You can stop sharing at any time, in Settings.',
    },
  },
};
