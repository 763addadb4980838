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
  }),
);

/** "Knee pain" is also written "pain in the knee", and "bowel cancer" "bowel ca". The matcher passes over "the" and "left". */
export function sitePhrasesOf(
  term: string,
  sites: ReadonlySet<string>,
): string[] {
  const [site = '', thing = '', ...rest] = term.toLowerCase().split(' ');
  const links = LINKING_WORDS.get(thing);
  if (!links || rest.length > 0 || !sites.has(site)) return [];
  const shorthand = thing === 'cancer' ? [`${site} ca`, `ca ${site}`] : [];
  return [...links.map((link) => `${thing} ${link} ${site}`), ...shorthand];
}
