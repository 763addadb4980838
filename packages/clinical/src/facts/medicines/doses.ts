const MILLIGRAMS: Record<string, number> = {
  g: 1000,
  mcg: 0.001,
  microgram: 0.001,
  micrograms: 0.001,
  µg: 0.001,
  μg: 0.001,
  ug: 0.001,
};
const amountOf = (dose: string) =>
  parseFloat(dose.replace(/,(?=\d{3})/, '').replace(',', '.'));
const inMilligrams = (dose: string) =>
  amountOf(dose) * (MILLIGRAMS[dose.split(' ')[1] ?? ''] ?? 1);
export const hasUnit = (dose: string) => /[^\d./]/.test(dose);

/** "1 g" is "1000 mg", and "81" is "81 mg". */
export const sameDose = (a: string, b: string) =>
  a === b ||
  (hasUnit(a) && hasUnit(b)
    ? inMilligrams(a) === inMilligrams(b)
    : amountOf(a) === amountOf(b));
