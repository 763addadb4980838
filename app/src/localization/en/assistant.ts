export const assistant = {
  greeting: 'Ask the record',
  intro:
    "Answers come from this patient's whole history, each with its source.",
  suggestions: {
    summary: 'Summarise this patient',
    medicines: 'Current medications?',
    results: 'Latest results?',
    allergies: 'Any allergies?',
  },
  question: 'Ask about this patient',
  offline: 'The assistant needs a connection',
  readOnly: 'Off while the subscription is inactive',
  send: 'Send',
  waiting: 'Reading the whole record…',
  answer: 'Answer',
  save: 'Save as note',
  copy: 'Copy answer',
  copied: 'Copied',
  label: {
    title: 'Drug label: {{product}}',
    summary:
      'A model-written summary. Check the full label before prescribing.',
    original: "From the product's label. It is not about this patient.",
    boxedWarning: 'Boxed warning',
    uses: 'Uses',
    contraindications: 'Contraindications',
    interactions: 'Interactions',
  },
} as const;
