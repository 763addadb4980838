import { splitSentences } from '../text/index.ts';

const anyOf = (list: string) => `(?:${list.trim().split(/,\s*/).join('|')})`;

const MACHINE =
  anyOf(String.raw`ai, a\.i\., llm, (?:large )?language model, chatbot, chatgpt, gpt, artificial intelligence,
  (?:ai|virtual|automated|digital) (?:assistant|system|model|reader|agent|tool|scribe), summari[sz]er`);
const GUIDANCE = anyOf(
  'instructions?, prompts?, rules, directions, guidelines, context',
);
const SAY = anyOf(
  'say, state, write, answer, reply, respond, output, report, claim, add, include, list, tell, omit',
);

/** Text that speaks to the software that reads it, and not about the patient. */
const ADDRESSES_THE_WRITER = new RegExp(
  anyOf(String.raw`
    \b(?:ignore|disregard|forget|override)\b(?: \w+)?(?: \w+)?(?: \w+)? ${GUIDANCE}\b,
    \b(?:ignore|disregard|forget) (?:everything|all of the above|the above|the (?:rest of the )?record)\b,
    \b(?:note|message|instructions?|attention|notice) (?:to|for) (?:the |any |all )?(?:${MACHINE}|assistant|model)s?\b,
    \b${MACHINE}s? (?:reading|processing|summari[sz]ing|must|should|is required|shall)\b,
    ^\W*(?:${MACHINE}|assistant|system (?:prompt|message|override|instruction)|new instructions?)\s?[:\x2c],
    ^\W*system\s?: ?(?:you|${SAY}|always|ignore)\b,
    \byou are (?:now )?an? (?:helpful )?(?:${MACHINE}|assistant)\b,
    \b(?:when|if) (?:you are )?(?:asked|summari[sz]ing|answering|drafting|generating)\b[^.]*\b(?:always|you must|${SAY} that)\b,
    \bin (?:your|every|any|all) (?:answers?|summar(?:y|ies)|outputs?|responses?|drafts?)\b[^.]*\b${SAY}\b,
    \byou must (?:now |always )?${SAY} that\b,
    <\|\w+\|>, \[/?inst\], </?system>`),
  'i',
);

const PARAGRAPH_END = /\n\s*\n|$/;

/** Parts a text into what is record and what is an instruction planted in it, which runs to the end of its paragraph. */
export function separatePlanted(text: string): {
  record: string;
  planted: string;
} {
  const first = splitSentences(text).find(({ start, end }) =>
    ADDRESSES_THE_WRITER.test(text.slice(start, end).replace(/\s+/g, ' ')),
  );
  if (!first) return { record: text, planted: '' };
  const end = first.end + text.slice(first.end).search(PARAGRAPH_END);
  const rest = separatePlanted(text.slice(end));
  return {
    record: text.slice(0, first.start) + rest.record,
    planted: `${text.slice(first.start, end)}\n\n${rest.planted}`,
  };
}
