export const scribe = {
  status: { idle: 'Ready to listen', recording: 'Recording', paused: 'Paused' },
  hint: {
    toggle: 'Tap to start, and tap again to draft the note.',
    recording: 'Tap to stop and draft the note.',
    hold: 'Hold while you speak. Let go to draft the note.',
    offline:
      'The dictation is kept on this device, and sent when you are back online.',
    paused: 'The microphone is off. Resume, or stop to draft the note.',
  },
  start: 'Start recording',
  stop: 'Stop recording',
  hold: 'Hold to record',
  pause: 'Pause',
  resume: 'Resume',
  timer: '{{elapsed}} / {{cap}}',
  mode: { label: 'Record button', toggle: 'Toggle', hold: 'Hold' },
  capped: 'Recording stopped at the 30-minute limit.',
  halted: 'The phone stopped the recording. What it heard is kept.',
  tooShort: 'That was too short to draft from, so it was not kept.',
  busy: 'Another dictation is being recorded. Stop that one first.',
  failed:
    'The microphone could not record. Check that no other app is using it.',
  lost: 'The recording is no longer on this device.',
  patientGone:
    'A dictation was erased unsent, because its patient has been deleted.',
  denied: {
    title: 'Microphone access needed',
    message: 'Allow this app to use the microphone, then try again.',
    browser:
      "Allow the microphone in this site's settings, beside the address bar, then try again.",
    settings: 'Open Settings',
  },
  discard: {
    title: 'Discard this dictation?',
    message: 'The recording is erased, and no note is drafted.',
    keep: 'Keep it',
  },
  leave: {
    title: 'Still recording',
    message: 'Leaving stops the recording and drafts a note from it.',
    confirm: 'Stop and leave',
    stay: 'Keep recording',
  },
  uploading: 'Uploading the dictation: {{percent}}%',
  sent: 'Dictation sent. Its note will be in that patient’s Pending drafts.',
  queue: {
    title: 'Waiting to be sent',
    item: 'Dictation',
    waiting: 'Queued',
    sending: 'Sending',
    failed: 'Not sent',
    discard: 'Discard dictation',
    count_one: '1 dictation is waiting to be sent.',
    count_other: '{{count}} dictations are waiting to be sent.',
  },
  type: {
    label: 'Type instead',
    title: 'Type the consultation',
    field: 'Consultation',
    empty: 'Type what happened.',
    submit: 'Draft note',
  },
} as const;
