import type { Allergy, RecordExport, Section } from '@clinical-record/contract';
import { themes } from '@/constants/theme';
import { t } from '@/localization';
import { formatDate, formatInstant, localNow, today } from '@/utils/dates';
import { markup, Markup, type Printable } from '@/utils/pdf/html';
import { dotted } from '@/utils/text';

type Exported = RecordExport['entries'][number];

const { text, muted, accent, hairline, danger } = themes.light.colors;

const STYLE = new Markup(`
  body { margin: 0; font: 10.5pt/1.45 Helvetica, Arial, sans-serif; color: ${text}; overflow-wrap: anywhere }
  header { padding-bottom: 6pt; border-bottom: 1.5pt solid ${accent}; font-size: 13pt; font-weight: bold; color: ${accent} }
  h1 { margin: 16pt 0 8pt; font-size: 19pt }
  h2 { margin: 14pt 0 0; padding-top: 10pt; border-top: 0.75pt solid ${hairline}; font-size: 12.5pt }
  section { margin-top: 12pt }
  .about + section { margin-top: 6pt }
  .report section:last-of-type { break-inside: avoid }
  h3 { margin: 0 0 3pt; font-size: 11pt; color: ${accent} }
  h2, h3, .about { break-after: avoid }
  p, li { white-space: pre-wrap }
  p, ul { margin: 3pt 0 }
  ul { padding-left: 14pt }
  table { margin-bottom: 12pt; border-collapse: collapse }
  th { padding: 1pt 14pt 1pt 0; text-align: left; vertical-align: top; white-space: nowrap; font-weight: normal; color: ${muted} }
  footer { margin-top: 20pt; padding-top: 8pt; border-top: 0.75pt solid ${hairline}; break-inside: avoid; break-before: avoid }
  .about { font-size: 9pt; color: ${muted} }
  .status { font-weight: bold; color: ${danger} }
`);

export const sectionsOf = ({
  content,
  body,
}: Pick<Exported, 'content' | 'body'>): Section[] =>
  content?.sections.filter(
    (one) => one.text.trim() !== '' || one.ticked !== undefined,
  ) ?? [{ heading: '', text: body }];

export const describeApproval = ({ approvedBy, approvedAt }: Exported) =>
  t('reports.approvedBy', {
    name: approvedBy.displayName,
    date: formatInstant(approvedAt),
  });

const BULLET = '- ';

const lines = (written: string) =>
  written
    .split(/\r?\n/)
    .map((line) =>
      line.startsWith(BULLET)
        ? markup`<ul><li>${line.slice(BULLET.length)}</li></ul>`
        : markup`<p>${line || ' '}</p>`,
    );

function section({ heading, text, ticked }: Section) {
  const label =
    ticked === undefined
      ? heading
      : t(`reports.pdf.${ticked ? 'ticked' : 'unticked'}`, { heading });
  return markup`<section>${label && markup`<h3>${label}</h3>`}${lines(text)}</section>`;
}

const row = (label: string, value?: string) =>
  value && markup`<tr><th>${label}</th><td>${value}</td></tr>`;

function printable(
  { practiceName, patient }: RecordExport,
  title: string,
  rows: ReturnType<typeof row>[],
  body: Markup,
): Printable {
  const { fullName, dob, sex, identifier = '' } = patient;
  return {
    fileName: `${title
      .replace(/[^\p{L}\p{N}]+/gu, ' ')
      .slice(0, 60)
      .trim()} ${today()}`,
    footer: [
      fullName,
      t('reports.pdf.born', { date: formatDate(dob) }),
      identifier,
    ],
    page: markup`<!doctype html>
      <html lang="en">
      <meta charset="utf-8" />
      <title>${title}</title>
      <style>${STYLE}</style>
      <header>${practiceName}</header>
      <h1>${title}</h1>
      <table>
        ${row(t('reports.pdf.patient'), fullName)}
        ${row(t('patients.form.dob'), formatDate(dob, 'D MMMM YYYY'))}
        ${sex !== 'unknown' && row(t('patients.form.sex'), t(`patients.sex.${sex}`))}
        ${row(t('patients.form.identifier'), identifier)}
        ${rows}
      </table>
      ${body}
      </html>`,
  };
}

/** One approved report, as its recipient gets it. */
export function printableReport(record: RecordExport) {
  const report = record.entries[0]!;
  return printable(
    record,
    report.title,
    [row(t('reports.pdf.date'), formatDate(report.occurredAt, 'D MMMM YYYY'))],
    markup`${status(report)}<div class="report">${sectionsOf(report).map(section)}</div><footer>${describeApproval(report)}</footer>`,
  );
}

function status({ status }: Exported) {
  return (
    status !== 'current' &&
    markup`<p class="status">${t(`record.status.${status}`)}</p>`
  );
}

function entry(one: Exported) {
  const date = one.undated ? t('evidence.undated') : formatDate(one.occurredAt);
  return markup`<h2>${one.title}</h2>
    <p class="about">${dotted(date, t(`record.kind.${one.kind}`), describeApproval(one))}</p>
    ${status(one)}${sectionsOf(one).map(section)}`;
}

const listAllergies = (allergies: Allergy[]) =>
  allergies
    .map(
      ({ substance, severity, reaction }) =>
        `${substance} (${dotted(t(`patients.severity.${severity}`), reaction)})`,
    )
    .join('; ');

export function printableRecord(record: RecordExport) {
  const { patient, entries } = record;
  return printable(
    record,
    t('reports.pdf.record'),
    [
      row(
        t('patients.form.allergies'),
        listAllergies(patient.allergies) || t('patients.noAllergies'),
      ),
      row(t('reports.pdf.retired'), listAllergies(patient.retiredAllergies)),
      row(t('reports.pdf.exported'), formatInstant(localNow())),
    ],
    markup`${entries.length > 0 ? entries.map(entry) : lines(t('reports.pdf.empty'))}`,
  );
}
