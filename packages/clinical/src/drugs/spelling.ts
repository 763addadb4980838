const RESPELLINGS: [RegExp, string][] = [
  [/[^a-z]/g, ''],
  [/ph/g, 'f'],
  [/c(?=[eiy])|z/g, 's'],
  [/ch(?=[lr])|ck|c|qu?/g, 'k'],
  [/^x/, 's'],
  [/x/g, 'ks'],
  [/y|ee/g, 'i'],
  [/(.)\1/g, '$1'],
  [/e$/, ''],
];

/** One spelling for words that are said alike: "amoxycilline" and "amoxicillin". */
export const respell = (text: string) =>
  RESPELLINGS.reduce(
    (word, [from, to]) => word.replace(from, to),
    text.toLowerCase(),
  );
