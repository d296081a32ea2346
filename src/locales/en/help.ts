export const help = {
  open: 'Need help now?',
  title: 'Talk to someone now',
  cvv: { name: 'CVV, emotional support', description: 'Free and confidential, 24 hours a day' },
  samu: {
    name: 'SAMU, medical emergency',
    description: 'If your life or someone else’s is at risk',
  },
  call: 'Call {{phoneNumber}}',
  diallerFailed: 'The dialler did not open. Call this number from any phone:',
  disclaimer:
    'This app does not diagnose, treat or replace a healthcare professional. Your psychologist is not alerted by what you write here.',
};
