import { readTextLayers } from '../../server/src/models/documents/pdf.ts';
import type { Clinician } from './clinician.ts';

/** Taps `button`, saves a PDF as the print dialog would, and returns that file's text. */
export async function savePdf(person: Clinician, button: string) {
  const { page } = person;
  // The app removes the page that it prints as soon as the dialog has closed.
  const watcher = await page.evaluateHandle(() => ({
    printed: new Promise<string>((resolve) =>
      new MutationObserver(() => {
        const frame = document.querySelector('iframe');
        if (frame) resolve(frame.srcdoc);
      }).observe(document.body, { childList: true }),
    ),
  }));
  await person.tap(button);
  const paper = await page.context().newPage();
  await paper.setContent(await watcher.evaluate(({ printed }) => printed));
  const pdf = await paper.pdf({ preferCSSPageSize: true });
  await paper.close();
  const pages = await readTextLayers(pdf);
  return pages
    .map(({ text }) => text)
    .join(' ')
    .replace(/\s+/g, ' ');
}
