import escapeHtml from 'escape-html';

/** Text that is already markup. Anything else put into a template is escaped. */
export class Markup {
  constructor(readonly text: string) {}
}

type Content = Markup | string | number | undefined | Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.text;
  if (Array.isArray(content)) return content.map(render).join('');
  return escapeHtml(String(content ?? ''));
}

export const html = (parts: TemplateStringsArray, ...contents: Content[]) =>
  new Markup(String.raw({ raw: parts }, ...contents.map(render)));
