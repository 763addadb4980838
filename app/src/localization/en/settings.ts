export const settings = {
  role: { clinician: 'Clinician', admin: 'Admin' },
  sandbox: 'Sandbox',
  subscription: {
    title: 'Subscription',
    active: 'Active',
    inactive: 'Inactive',
    checked: 'Last checked',
    viewUntil: 'Viewing ends',
    outside: 'It is managed outside this app.',
  },
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  practice: 'Practice',
  export: {
    label: 'Export practice data',
    hint: 'Every record and file, as a zip',
    title: 'Export the practice’s data?',
    message:
      'The zip holds every patient’s record and files, and is not encrypted. The export is logged in your name.',
    confirm: 'Export',
    fileName: 'Practice export {{date}}.zip',
  },
  deletion: {
    label: 'Request deletion',
    what: 'What to delete',
    scope: { account: 'My account', practice: 'The practice' },
    effect: {
      account:
        'Your account, chats, recordings and undecided drafts are erased. What you approved stays in the patients’ records.',
      practice:
        'Every patient record, file and account of {{practiceName}} is erased for good. Export the data first.',
    },
    grace: 'It happens after {{days}} days, and can be cancelled until then.',
    type: 'Type “{{name}}” to confirm',
    confirm: { account: 'Delete my account', practice: 'Delete the practice' },
    pending: {
      account: 'Your account will be deleted on {{date}}',
      practice: 'This practice will be deleted on {{date}}',
    },
    askAdmin: 'Only an admin can cancel this.',
    cancel: 'Cancel deletion',
    requested: 'Deletion requested',
    cancelled: 'Deletion cancelled',
  },
} as const;

export const team = {
  title: 'Team',
  hint: 'Invite, change roles, remove',
  empty: 'Nobody is on the team yet.',
  invited: 'Invited',
  role: 'Role',
  roleHint:
    'Admins also manage the team, read access logs and export the practice.',
  invite: {
    label: 'Invite',
    title: 'Invite a colleague',
    name: 'Name',
    email: 'Email',
    submit: 'Create invitation',
  },
  link: {
    copy: 'Copy link',
    copied: 'Link copied',
    notCopied: 'The link could not be copied. Select it and copy it by hand.',
    share: 'Share link',
    invited: {
      make: 'New invitation link',
      label: 'Invitation link',
      message:
        'No email is sent. Give this link to {{name}}, and to nobody else. It works once, and replaces any earlier one.',
    },
    active: {
      make: 'Password reset link',
      label: 'Reset link',
      message:
        'Give this link to {{name}}. It works once, and they still need their authenticator or a recovery code.',
    },
  },
  remove: {
    label: 'Remove from team',
    title: 'Remove {{name}}?',
    invited: 'Their invitation stops working.',
    active:
      'Their access ends at once, and their open escalations come to you. What they approved stays in the records.',
    confirm: 'Remove',
    done: '{{name}} was removed',
  },
} as const;

export const access = {
  title: 'Access log',
  hint: 'Who opened or changed this record',
  empty: 'Nobody has opened this record yet.',
  earlier: 'Show earlier',
  /** By the audit log's `subject.action` names. */
  actions: {
    patient: {
      created: 'Created the patient',
      edited: 'Changed details or allergies',
      read: 'Opened the record',
    },
    timeline: { read: 'Opened the record' },
    summary: { read: 'Opened the record' },
    drafts: { listed: 'Opened the record' },
    vitals: { read: 'Read vital signs' },
    chat: { read: 'Opened the assistant' },
    assistant: { asked: 'Asked the assistant' },
    evidence: { read: 'Read the evidence for a draft or answer' },
    record: {
      searched: 'Searched the record',
      checked: 'Ran a safety check',
      exported: 'Exported the whole record',
    },
    recording: { uploaded: 'Dictated' },
    entry: {
      read: 'Read an entry',
      filed: 'Added an entry',
      amended: 'Amended an entry',
      entered_in_error: 'Marked an entry as entered in error',
      exported: 'Exported a report',
    },
    draft: {
      read: 'Read a draft',
      started: 'Started a draft',
      retried: 'Retried a draft',
      edited: 'Edited a draft',
      approved: 'Approved a draft',
      approved_past_flag: 'Approved past an urgent flag',
      rejected: 'Rejected a draft',
      dismissed: 'Dismissed a draft',
    },
    documents: { read: 'Listed the documents' },
    document: {
      read: 'Read a document',
      page_read: 'Read a document',
      uploaded: 'Uploaded a document',
      retried: 'Retried a document',
      confirmed: 'Confirmed a document',
      discarded: 'Discarded a document',
    },
    escalation: {
      read: 'Read an escalation',
      raised: 'Raised an escalation',
      reassigned: 'Reassigned an escalation',
      handed_on: 'Handed on an escalation',
      resolved: 'Resolved an escalation',
    },
  },
} as const;
