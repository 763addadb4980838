import { tidy } from '../text/index.ts';
import { writeNumbers } from './numbers.ts';
import { anyOf, rewrite, type Rewrite } from './patterns.ts';

const HESITATIONS: Rewrite[] = [
  [/’/g, "'"],
  [/ (?=n't\b|[,;:.](?: |$))/g, ''],
  [
    /(?:, )?(?<![\w-])(?:(?<!\d )[Uu]m+|[Uu]h+|[Ee]rm|[Ee]r(?=,)(?<!the er)|[Hh]m+|(?<!\d )(?<!\d)Mm+|mmm+)(?![\w-])[,.]?/g,
    '',
  ],
  [/ {2,}/g, ' '],
];

const ASIDE =
  anyOf(`(?<!(?:do|did|let|if|as|would) )you know(?! (?:to|what|how|if)\\b), i mean(?!,? \\d), kinda, (?<!(?:what|any|some|that|this|a|the) )(?:kind|sort) of,
  go ahead and, basically, actually(?!,? \\d), honestly, obviously, literally, really(?= really), (?<!not )just(?! (?:below|above|under|over|before|after)), mm-?hmm, uh-huh, gosh, oo?h+, oof, eh, (?<=\\w{2} \\w+\\W+|\\bi\\W+)yeah, sir, madam`);

const LOOSE_SPEECH: Rewrite[] = [
  [/\bgon ?na\b/gi, 'going to'],
  [/\bwan ?na\b/gi, 'want to'],
  [/\bgot ?ta\b/gi, 'got to'],
  [/(?:^| )'cause\b/gi, ' because'],
  [/\b[a-z]+-(?=[ ,]|$)/gi, ''],
  [/\.{2,}|…/g, ' '],
  [new RegExp(`(?:, )?\\b${ASIDE}\\b,?`, 'gi'), ' '],
  [
    /, like,|\blike,|(?<=\b(?:is|was|am|been|this|for|a|and|but|after)|'[sm]) like(?= (?:really|quite|very|slightly|pretty|particularly|\d|an? (?:few|couple|week|month)))/gi,
    ' ',
  ],
  [/\b(is|has|had|been|as|a|an|the|and|about|to|of|'m|'s|'ve),/gi, '$1'],
  [/ {2,}/g, ' '],
  [/[ ,]+(?=[,.?])/g, ''],
  [/\b((?:[a-z']+ ){0,3}[a-z']+)(?:,? \1(?![\w']))+/gi, '$1'],
];

const GETS_GOING =
  anyOf(`(?:okay|ok|alright|all right|right|well|now),? so\\b(?! far), (?:okay|ok|alright|oh)(?=,| and I\\b),
  so(?=,| (?:this|that's|he|she|i|we|it's|the)\\b), you know(?=,), (?:and )?I forgot to (?:say|mention)(?: that)?`);

/** Only words that carry nothing: "right" may be a side, "well" a finding and "no, no" meant. */
const DICTATED_FILLERS: Rewrite[] = [
  [new RegExp(`^(?:[\\s,]*${GETS_GOING})+`, 'i'), ''],
  [/, you know,/gi, ','],
  [
    /\b((?:(?:the|a|to|of|in|and|is|it's|he|she|he's|she's|i|we) ?){1,2}),? \1(?![\w'])/g,
    '$1',
  ],
];

/** A dictated sentence as it would be typed. */
export const cleanDictated = (said: string) =>
  writeNumbers(rewrite(tidy(said), HESITATIONS)).trim();

/** A lone speaker's sentence also loses the words that only get it going. */
export const cleanMonologue = (said: string) =>
  rewrite(cleanDictated(said), DICTATED_FILLERS).trim();

/** Conversation also loses its asides, false starts and stammers. */
export const cleanConversation = (said: string) =>
  rewrite(cleanDictated(said), LOOSE_SPEECH).trim();
