import { t } from '@/localization';
import { dotted } from '../text';
import { transit } from '../transit';
import { PAPER, type Printable } from './html';

const cssString = (text: string) =>
  `"${text.replace(/[^\w ]/gu, (mark) => `\\${mark.codePointAt(0)!.toString(16).padStart(6, '0')} `)}"`;

function pageRule(footer: string[]) {
  const number = t('reports.pdf.page', {
    page: '" counter(page) "',
    pages: '" counter(pages) "',
  });
  const small = 'font: 8pt Helvetica, Arial, sans-serif; color: #595959';
  return `@page {
    size: A4; margin: ${PAPER.margin}pt;
    @top-left { content: "" }
    @bottom-left { content: ${cssString(dotted(...footer))}; ${small} }
    @bottom-right { content: "${number}"; white-space: nowrap; ${small} }
  }`;
}

/** A browser makes its PDFs in the print dialog, and has no file to share. */
export const pdf = {
  async save({ page, footer }: Printable) {
    transit.sweep();
    const frame = document.createElement('iframe');
    frame.className = 'printed';
    frame.hidden = true;
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.srcdoc = `${page.source}<style>${pageRule(footer)}</style>`;
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    frame.contentWindow!.addEventListener('afterprint', () =>
      setTimeout(() => frame.remove()),
    );
    frame.contentWindow!.print();
  },
};
