export const common = {
  appName: 'Clinical Record Assistant',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  discard: 'Discard',

  retry: 'Retry',
  loading: 'Loading',
  notLoaded: 'This could not be loaded',
  clearSearch: 'Clear search',
  showAll: 'Show all {{count}}',
  reason: 'Reason',
  settings: 'Settings',
  escalations: 'Escalations',
  escalationsOpen: 'Escalations, {{count}} open',
  banner: {
    offline: 'You are offline. Showing saved records.',
    readOnly: 'Read-only until {{date}}: subscription inactive.',
  },
  unsaved: {
    title: 'Discard your changes?',
    message: 'What you typed here has not been saved.',
    stay: 'Keep editing',
  },
  date: {
    dmy: 'Day, month, year',
    mdy: 'Month, day, year',
    ymd: 'Year, month, day',
    reading: 'Read as {{date}}',
    unreadable: 'Enter a real date, such as 4 March 1980.',
  },
  crashed: {
    title: 'Something went wrong',
    message: 'Your dictation and draft edits are safe.',
    restart: 'Start again',
  },
} as const;

export const failure = {
  offline:
    'You are offline. This needs a connection, so try again when you have one.',
  timeout: 'The server took too long to answer. Try again.',
  unexpected:
    'The server sent an answer that the app cannot read. Try again, or update the app.',
  unsafe_server:
    'This app has no https server address, so it will not send patient data. Tell whoever set it up.',
  signed_out: 'Your sign-in has ended. Sign in again.',
  not_permitted: 'This is not permitted. {{reason}}',
  read_only:
    'The subscription is inactive, so records are read-only and the AI tools are off.',
} as const;
