const LINKING_WORDS = new Map(
  Object.entries({
    pain: ['in', 'of'],
    lump: ['in', 'on'],
    swelling: ['in', 'of'],
    infection: ['in', 'of'],
    ulcer: ['in', 'on'],
    stone: ['in'],
    metastases: ['in', 'to'],
    cancer: ['in', 'of'],
    tumour: ['in', 'of'],
    cyst: ['in', 'of', 'on'],
    abscess: ['in', 'of'],
    carcinoma: ['of'],
    adenocarcinoma: ['of'],
    fracture: ['of'],
    dislocation: ['of'],
    arthritis: ['in', 'of'],
    osteoarthritis: ['in', 'of'],
    oa: ['in', 'of'],
    biopsy: ['of'],
    ultrasound: ['of'],
    ct: ['of'],
    mri: ['of'],
    replacement: ['of'],
    removal: ['of'],
    resection: ['of'],
  }),
);

const OTHER_WORDS_FOR_CANCER = ['carcinoma', 'malignancy', 'ca'];
const LEVEL = / level$/;

/** "Knee pain" is also written "pain in the knee", and "bowel cancer" "bowel ca". The matcher passes over "the" and "left". */
export function sitePhrasesOf(
  term: string,
  sites: ReadonlySet<string>,
): string[] {
  const words = term.toLowerCase().split(' ');
  const thing = words.pop()!;
  const site = words.join(' ');
  const links = LINKING_WORDS.get(thing);
  if (!links || !sites.has(site)) return [];
  const reordered = links.map((link) => `${thing} ${link} ${site}`);
  return thing === 'cancer'
    ? [
        ...reordered,
        `ca ${site}`,
        ...OTHER_WORDS_FOR_CANCER.flatMap((word) => [
          `${site} ${word}`,
          `${word} of ${site}`,
        ]),
      ]
    : reordered;
}

/** A "gentamicin level" is also its trough or its peak. */
export function drugLevelPhrasesOf(term: string): string[] {
  if (!LEVEL.test(term)) return [];
  const drug = term.replace(LEVEL, '');
  return [
    ...['trough', 'trough level', 'peak', 'concentration'].map(
      (word) => `${drug} ${word}`,
    ),
    `trough ${drug}`,
    `pre dose ${drug}`,
  ];
}
