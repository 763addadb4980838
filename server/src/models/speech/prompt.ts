/** Often started at a visit, and so absent from the patient's own list just when the allergy check needs them. */
const OFTEN_PRESCRIBED = `
  amoxicillin co-amoxiclav flucloxacillin cefalexin clarithromycin doxycycline trimethoprim
  nitrofurantoin ciprofloxacin metronidazole prednisolone salbutamol paracetamol ibuprofen naproxen
  codeine omeprazole ramipril amlodipine bisoprolol atorvastatin apixaban metformin sertraline
`
  .trim()
  .split(/\s+/);

/** Whisper reads 224 tokens of prompt, and a drug's name takes about five. */
const MOST_NAMES = 40;

/**
 * Whisper spells a name rightly once it has read it. It takes the prompt for what was said just
 * before, and may skip ahead to where its last words are spoken, so the likeliest names come first.
 */
export function whisperPrompt(medicines: string[]) {
  const names = [...new Set([...medicines, ...OFTEN_PRESCRIBED])].slice(
    0,
    MOST_NAMES,
  );
  return `Medicines: ${names.join(', ')}.`;
}

/** Nobody dictates four of these in the order of the list. */
export function readsPromptBack(text: string) {
  const said = text.toLowerCase().replace(/[.,]/g, '');
  return OFTEN_PRESCRIBED.slice(0, -3).some((_, at) =>
    said.includes(OFTEN_PRESCRIBED.slice(at, at + 4).join(' ')),
  );
}
