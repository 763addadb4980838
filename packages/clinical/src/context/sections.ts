import { tidy, type Sentence } from '../text/index.ts';

/** A sentence with the label that governs it: its own ("PMH: …") or that of the section it is in. */
export type LabelledSentence = Sentence & { label: string; section: string };

const OWN_LABEL = /^[-*•\s]*(\p{L}[\p{L}/&()' -]{0,45}?)\**:/u;
const LABEL_WINDOW = 60;

/** A section runs from its heading to the next heading, labelled line, or paragraph that follows a list. */
export function labelSentences(
  text: string,
  sentences: Sentence[],
): LabelledSentence[] {
  let section = '';
  return sentences.map((sentence, i) => {
    const opening = text.slice(
      sentence.start,
      Math.min(sentence.end, sentence.start + LABEL_WINDOW),
    );
    const own = OWN_LABEL.exec(opening)?.[1]?.toLowerCase();
    const previous = sentences[i - 1];
    if (sentence.kind === 'heading') section = sentence.heading!.toLowerCase();
    else if (sentence.kind === 'prose' && previous?.kind !== 'heading') {
      const isNewLabel =
        own &&
        sentence.opens &&
        (opening.startsWith('**') || SECTION_LABEL.test(own));
      if (isNewLabel || sentence.opens === 'paragraph') section = '';
    }
    return { ...sentence, section, label: own ? tidy(own) : section };
  });
}

const SECTION_LABEL =
  /^(?:[soap]|pc|hpc|hpi|cc|pmhx?|dhx?|shx?|fhx?|o\/e|oe|ros|imp|dx|rx|obs|vitals|bloods)$|histor|exam|plan|assess|impression|allerg|medic|meds|social|diagnos|result|complaint|subjective|objective/;
