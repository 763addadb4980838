export const checklist = {
  title: 'Round checklist',
  about:
    'Problems, each system and pending tasks, filled in from the record for you to tick, edit and approve.',
  caveat: 'It supports your judgement and does not replace it.',
  focus: 'Focus',
  focusHint: 'Optional, such as fitness for discharge.',
  start: 'Pre-fill checklist',
  earlier: 'Earlier rounds',
  tally: { ticked: 'Ticked', remaining: 'Remaining', flagged: 'Flagged' },
} as const;
