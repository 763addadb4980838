export const vitals = {
  preview: 'Preview. For adults who are not pregnant.',
  measure: {
    hr: { label: 'Heart rate', short: 'HR', unit: 'bpm' },
    rr: { label: 'Respiratory rate', short: 'RR', unit: '/min' },
    sbp: { label: 'Systolic BP', short: 'BP', unit: 'mmHg' },
    spo2: { label: 'SpO₂', short: 'SpO₂', unit: '%' },
    tempC: { label: 'Temperature', short: 'Temp', unit: '°C' },
    consciousness: { label: 'Consciousness', short: 'Cons.' },
    onOxygen: { label: 'On oxygen', short: 'O₂' },
  },
  level: {
    alert: 'Alert',
    new_confusion: 'New confusion',
    voice: 'To voice',
    pain: 'To pain',
    unresponsive: 'Unresponsive',
  },
  oxygen: { no: 'No', yes: 'Yes' },
  chooseLevel: 'Choose a level of consciousness.',
  score: 'Score {{score}}',
  band: {
    low: 'Low band',
    medium: 'Medium band',
    high: 'High band',
    none: 'No band',
  },
  advice: {
    low: 'Escalate anyway if you are worried.',
    medium: 'Needs prompt review.',
    high: 'Escalation recommended.',
    none: 'An adult scale cannot show that a child is well.',
  },
  points: 'Points per measure',
  pointsFor_one: '{{measure}}: 1 point',
  pointsFor_other: '{{measure}}: {{count}} points',
  child: {
    title: 'Adult scale',
    message:
      'This patient is under {{age}}. Use a paediatric chart: a low score here does not show that they are well.',
  },
  save: 'Save as draft',
  earlier: 'Earlier sets',
} as const;
