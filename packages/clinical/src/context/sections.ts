import {
  findDates,
  splitSentences,
  tokenize,
  within,
  type FoundDate,
  type Sentence,
  type Token,
} from '../text/index.ts';

/** A sentence with the label that governs it: its own ("PMH: …") or that of the section it is in. */
export type ReadSentence = Sentence & {
  label: string;
  section: string;
  tokens: Token[];
  dates: FoundDate[];
};

const OWN_LABEL = /^[-*•\s]*(\p{L}[\p{L}/&()' -]{0,45}?)\**:/u;
const SECTION_LABEL =
  /^(?:[soap]|pc|hpc|hpi|cc|pmhx?|dhx?|shx?|fhx?|o\/e|oe|ros|imp|dx|rx|obs|vitals|bloods)$|histor|exam|plan|assess|impression|allerg|medic|meds|social|diagnos|result|complaint|subjective|objective/;
/** A letter's closing table of medicines often has no heading but its own header. */
const MEDICINE_TABLE = /^\W*(?:medication|medicine|drug)s?\W+(?:dos|strength)/i;
const NAMES_MEDICINES =
  /medic|meds|drug|stop|discontinu|held|start|new|chang|allerg|given|administ|tt[oa]/;
const LABEL_WINDOW = 60;
const LONGEST_ITEM = 200;

/** A section runs from its heading to the next heading, labelled line, or paragraph that follows a list. */
export function readSentences(text: string, date?: string): ReadSentence[] {
  const sentences = splitSentences(text);
  const dates = findDates(text, date);
  let section = '';
  return sentences.map((sentence, i) => {
    const opening = text.slice(
      sentence.start,
      Math.min(sentence.end, sentence.start + LABEL_WINDOW),
    );
    const own = OWN_LABEL.exec(opening)?.[1]?.toLowerCase();
    const previous = sentences[i - 1];
    if (sentence.kind === 'heading') section = sentence.heading!.toLowerCase();
    else if (sentence.kind === 'row' && MEDICINE_TABLE.test(opening))
      section = NAMES_MEDICINES.test(section)
        ? section
        : 'discharge medication';
    else if (sentence.kind === 'prose' && previous?.kind !== 'heading') {
      const isNewLabel =
        own &&
        sentence.opens &&
        (opening.startsWith('**') || SECTION_LABEL.test(own));
      // Markdown often sets the items of a list apart as short paragraphs without a full stop.
      const isLooseItem =
        sentence.end - sentence.start <= LONGEST_ITEM &&
        text[sentence.end - 1] !== '.' &&
        /\d/.test(opening);
      if (isNewLabel || (sentence.opens === 'paragraph' && !isLooseItem))
        section = '';
    }
    const { start, end, kind, opens, heading } = sentence;
    return {
      start,
      end,
      kind,
      opens,
      heading,
      section,
      label: own ?? section,
      tokens: tokenize(text, sentence),
      dates: within(dates, sentence),
    };
  });
}
