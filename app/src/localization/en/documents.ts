export const documents = {
  search: 'Search documents and notes',
  upload: 'Upload a document',
  limits: 'PDF, JPEG, PNG or HEIC\nUp to {{megabytes}} MB and {{pages}} pages',
  empty:
    'No documents yet. Upload a letter or a result, and it becomes searchable.',
  source: {
    file: 'Choose a file',
    camera: 'Take a photo',
    photos: 'Choose photos',
  },
  pickFailed: {
    file: 'The file could not be opened. Try again.',
    camera:
      'The camera could not be used. Allow it in Settings, or choose a file instead.',
    photos:
      'The photos could not be opened. Allow them in Settings, or choose a file instead.',
  },
  photoName: 'Photo, {{time}}',
  state: {
    waiting: 'Waiting',
    uploading: 'Uploading',
    processing: 'Reading',
    held: 'Held',
    indexed: 'Indexed',
    failed: 'Failed',
    unsent: 'Not uploaded',
    duplicate: 'Duplicate',
  },
  tooLarge:
    'This file is {{size}}, and the limit is {{megabytes}} MB. Split it, or scan it at a lower quality.',
  duplicate:
    'This file was already uploaded on {{date}}, as “{{fileName}}”. Nothing was added.',
  dismiss: 'Dismiss',
  pages_one: '1 page',
  pages_other: '{{count}} pages',
  dated: 'Dated {{date}}',
  unread_one:
    'Page {{pages}} could not be read, so search and the AI do not see it.',
  unread_other:
    'Pages {{pages}} could not be read, so search and the AI do not see them.',
  held: {
    title: 'Is this the right patient?',
    confirm: 'It is this patient’s',
  },
  discard: {
    title: 'Discard this document?',
    message: '“{{fileName}}” is erased. Nothing of it is in the record.',
  },
  date: {
    title: 'When was it written?',
    why: 'Until it has a date, it cannot change a medicine’s status.',
    confirm: 'Confirm {{date}}',
    other: 'Another date',
    enter: 'Enter its date',
    label: 'Date of the document',
    save: 'Save date',
    saved: 'Date confirmed',
  },
  results: {
    title: 'Best matches',
    loose: 'No exact match. The closest passages',
    more: 'Show related passages',
    none: 'Nothing in this record matches “{{search}}”.',
  },
  viewer: {
    page: 'Page {{page}} of {{pages}}',
    open: 'View the original',
    previous: 'Previous page',
    next: 'Next page',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    text: 'Open the text in the record',
  },
} as const;
