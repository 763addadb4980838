export const auth = {
  tagline: 'The whole history, every time',
  signIn: 'Sign in',
  noAccount: 'No account? Ask your practice admin for an invitation.',
  privacy: 'Patient data is encrypted, and never sold or used for advertising.',
  useLight: 'Use light appearance',
  useDark: 'Use dark appearance',
  notFinished: 'Sign-in did not finish. Try again.',
  ended: {
    expired:
      'Your sign-in has ended. Any unsent dictation will be sent when you sign in again.',
    idle: 'You were signed out after a while without use.',
  },
  lock: {
    title: 'Locked',
    message: 'Patient records lock after a few minutes without use.',
    prompt: 'Unlock patient records',
    unlock: 'Unlock',
  },
  subscription: {
    title: 'Subscription inactive',
    uncheckedTitle: 'Connect to continue',
    readOnly:
      'The subscription for {{practiceName}} is inactive. You can view records until {{date}}, but not change them or use the AI tools. It is renewed in account management, outside this app.',
    ended:
      'The subscription for {{practiceName}} is inactive, and the time for viewing records is over. It is renewed in account management, outside this app.',
    unverified:
      'The subscription has not been checked for 30 days. Connect to the server to open records again.',
    manage: 'Manage account',
    view: 'View records',
    check: 'Check again',
    stillInactive: 'The subscription is still inactive.',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out and lose unsent work?',
    dictations_one: '1 dictation has not been sent.',
    dictations_other: '{{count}} dictations have not been sent.',
    edits_one: 'Edits to 1 draft have not been saved.',
    edits_other: 'Edits to {{count}} drafts have not been saved.',
    wipes: 'Signing out erases everything that this app keeps on the device.',
    anyway: 'Erase and sign out',
  },
} as const;
