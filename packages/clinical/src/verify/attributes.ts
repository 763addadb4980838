import { within } from '../text/index.ts';
import { quoted, type Attribute, type Read, type Subject } from './read.ts';
import { isWithdrawn, phraseAround } from './stems.ts';
import { sameSubject } from './subjects.ts';

/** A frequency on the left is borne out by those on the right. */
const IMPLIED_BY: Record<string, string[]> = {
  'once daily': ['at night', 'in the morning'],
};
const PERCENTAGES = /saturation|fraction|haematocrit/;

function agrees(claimed: Attribute, found: Attribute): boolean {
  if (claimed.kind === 'number' && found.kind === 'number') {
    if (claimed.unit && found.unit)
      return claimed.unit === found.unit && claimed.amount === found.amount;
    const inventsPercent =
      claimed.unit === '%' &&
      claimed.owner &&
      !PERCENTAGES.test(String(claimed.owner.ids));
    return claimed.figure === found.figure && !inventsPercent;
  }
  if (
    claimed.kind === 'number' ||
    found.kind === 'number' ||
    claimed.kind !== found.kind
  )
    return false;
  return (
    claimed.value === found.value ||
    (IMPLIED_BY[claimed.value]?.includes(found.value) ?? false)
  );
}

/** In "the ejection fraction on echo was 48%" either test can own the figure. */
function ownersOf(statement: Read, claimed: Attribute, owner: Subject) {
  if (owner.kind !== 'test') return [owner];
  const from = phraseAround(statement, claimed)[0]?.start ?? owner.start;
  const taken = statement.attributes.filter(({ end }) => end <= owner.start);
  const start = Math.max(from, ...taken.map(({ end }) => end));
  return [
    owner,
    ...within(statement.subjects, { start, end: owner.start }).filter(
      ({ kind }) => kind === 'test',
    ),
  ];
}

function sharesOwner(
  statement: Read,
  claimed: Attribute,
  found: Attribute,
  source: Read,
): boolean {
  if (!claimed.owner || claimed.kind === 'period') return true;
  const known = found.owner ? [found.owner] : source.subjects;
  return ownersOf(statement, claimed, claimed.owner).some((owner) =>
    known.some((subject) => sameSubject(subject, owner)),
  );
}

/** "Aged 58" and "58 years" are the same figure. */
function isSameFigure(
  statement: Read,
  claimed: Attribute,
  source: Read,
): boolean {
  const figureIn = ({ text }: Read, { start, end }: Attribute) =>
    /^\d+(?=[\s-]?y)|^\d+$/.exec(text.slice(start, end))?.[0];
  const figure = figureIn(statement, claimed);
  const other = claimed.kind === 'period' ? 'number' : 'period';
  return (
    figure !== undefined &&
    source.attributes.some(
      (found) => found.kind === other && figureIn(source, found) === figure,
    )
  );
}

const BOUND =
  /(?:(?<below>[<≤]|\b(?:less than|under|below))|[>≥]|\b(?:(?:more|greater) than|above|over|at least|exceed\w*))[=\s]*$/i;
const BOUND_WINDOW = 16;

/** "Under 20%" is not 20%. */
function boundOf({ text }: Read, { kind, start }: Attribute) {
  const lead = text.slice(Math.max(0, start - BOUND_WINDOW), start);
  const bound =
    kind === 'number' && !/-\s?>\s*$/.test(lead) && BOUND.exec(lead);
  if (!bound) return undefined;
  return bound.groups!.below ? 'below' : 'above';
}

/** Each number, length of time, frequency and route is in a source, and belongs there to the same thing. */
export function checkAttributes(statement: Read, sources: Read[]): string[] {
  return statement.attributes.flatMap((claimed) => {
    const written = quoted(statement, claimed);
    const isPronoun = written.toLowerCase() === '“one”';
    // A tablet is taken by mouth unless the source says otherwise.
    const isUsualRoute =
      claimed.kind === 'route' &&
      claimed.value === 'oral' &&
      !sources.some(({ attributes }) =>
        attributes.some(({ kind }) => kind === 'route'),
      );
    const isBorneOut = sources.some(
      (source) =>
        source.attributes.some(
          (found) =>
            agrees(claimed, found) &&
            sharesOwner(statement, claimed, found, source) &&
            boundOf(source, found) === boundOf(statement, claimed) &&
            isWithdrawn(source, found) === isWithdrawn(statement, claimed),
        ) || isSameFigure(statement, claimed, source),
    );
    if (isBorneOut || isPronoun || isUsualRoute) return [];
    return `The sources do not give ${written}${claimed.owner ? ` for ${quoted(statement, claimed.owner)}` : ''}.`;
  });
}
