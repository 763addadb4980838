/** Often started at a visit, and so absent from the patient's own list just when the allergy check needs them. */
const OFTEN_PRESCRIBED = `
  amoxicillin co-amoxiclav flucloxacillin cefalexin clarithromycin doxycycline trimethoprim
  nitrofurantoin ciprofloxacin metronidazole prednisolone salbutamol paracetamol ibuprofen naproxen
  codeine omeprazole ramipril amlodipine bisoprolol atorvastatin apixaban metformin sertraline
`
  .trim()
  .split(/\s+/);

/** Whisper reads 224 tokens of prompt, and a drug's name takes up to seven. */
const MOST_NAMES = 30;

/**
 * Whisper spells a name rightly once it has read it. It takes the prompt for what was said just
 * before, and may skip ahead to where its last words are spoken, so the likeliest names come first.
 */
export function whisperPrompt(medicines: string[]) {
  const names = [...new Set([...medicines, ...OFTEN_PRESCRIBED])].slice(
    0,
    MOST_NAMES,
  );
  // It copies the prompt's punctuation too: after a list with commas it writes no full stops.
  return names
    .map((name, index) =>
      index % 2 ? `and ${name}.` : name[0]!.toUpperCase() + name.slice(1),
    )
    .join(' ')
    .replace(/(?<!\.)$/, '.');
}

/** Nobody dictates four of these in the order of the list. */
export function readsPromptBack(text: string) {
  const said = text.toLowerCase().replace(/[.,]| and\b/g, '');
  return OFTEN_PRESCRIBED.slice(0, -3).some((_, at) =>
    said.includes(OFTEN_PRESCRIBED.slice(at, at + 4).join(' ')),
  );
}
