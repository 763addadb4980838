/** HTML that is safe to insert as it is. */
export class Markup {
  constructor(readonly source: string) {}
}

type Part = string | Markup | false | undefined | Part[];

function render(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(render).join('');
  return (part || '').replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

/** A template in which every string is text, never markup. */
export const markup = (literals: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(
    literals.map((literal, index) => literal + render(parts[index])).join(''),
  );

export type Printable = {
  fileName: string;
  /** Says whose every page is, beside its number. */
  footer: string[];
  page: Markup;
};

/** A4, in points. */
export const PAPER = { width: 595, height: 842, margin: 56 };
