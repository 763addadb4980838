import { flaggedBy, type Finding } from '@clinical-record/contract';
import {
  checkByMeaning,
  checkByRules,
  checkByRulesAside,
  ranked,
} from '../escalation/findings.ts';
import { followUp, isHistory } from '../escalation/follow-up.ts';
import { newMedicineConcerns } from '../escalation/medicine-concerns.ts';
import { concernsMedicine, isOvertaken } from '../escalation/overtaken.ts';
import { prepareIndex } from '../indexing/entry-index.ts';
import { LONG_TEXT } from '../indexing/long-text.ts';
import { NotYet, type Scope } from '../platform/index.ts';
import { buildChartEntry } from '../record/build-chart.ts';
import {
  insertEntry,
  type EntryRow,
  type NewEntry,
} from '../record/entries.ts';
import type { RecordServices, Transact } from '../record/services.ts';
import type { EntryOrigin, EntryText } from '../record/tables.ts';

export interface Filing extends Omit<NewEntry, 'text' | 'origin'> {
  text: Omit<EntryText, 'flags'>;
  origin?: Omit<EntryOrigin, 'findings'>;
  /** Findings that a person has already been told of. */
  known?: Finding[];
}

/**
 * Files a person's own text: typed, uploaded or amended. It is checked, indexed
 * and, where it needs a decision, escalated, in one transaction with `alongside`.
 */
export async function fileEntry<Result>(
  { text, origin, known = [], ...fields }: Filing,
  inPractice: Transact,
  services: RecordServices,
  alongside: (scope: Scope, entry: EntryRow) => Promise<Result>,
) {
  const { charts, models } = services;
  const { patientId, approvedBy: byId } = fields;
  const read = await inPractice((scope) => charts.load(scope, patientId));
  const isNews = !isHistory(text.date, read.today);
  const [index, byRules, byMeaning] = await Promise.all([
    prepareIndex(text, models),
    checkByRulesAside(read, text.body),
    isNews ? checkByMeaning(read, text.body, services) : [],
  ]);
  let checked = { version: read.version, byRules };

  return inPractice(async (scope) => {
    const before = await charts.load(scope, patientId, 'lock');
    const { version } = before;
    if (version !== checked.version && text.body.length > LONG_TEXT)
      throw new NotYet(async () => {
        checked = {
          version,
          byRules: await checkByRulesAside(before, text.body),
        };
      });
    const { title, body, date } = text;
    const unfiled = {
      title,
      body,
      date,
      kind: fields.kind,
      id: '',
      filedIn: 0,
    };
    const asEntry = buildChartEntry(unfiled, index, []);
    const current =
      version === checked.version
        ? checked.byRules
        : checkByRules(before, text.body);
    const all = ranked([...current, ...byMeaning]);
    // The record cannot yet say what this text does to the medicines.
    const findings = all.filter(
      (each) =>
        (isNews && concernsMedicine(each)) ||
        !isOvertaken(before, asEntry, each),
    );
    const entry = await insertEntry(
      scope,
      {
        ...fields,
        text: { ...text, flags: flaggedBy(findings).flags },
        origin: { statements: [], citations: [], ...origin, findings },
      },
      index,
    );
    const result = await alongside(scope, entry);

    const after = await charts.load(scope, patientId);
    const filed = after.entryById.get(entry.id)!;
    const isUntold = ({ key, reason }: Finding) =>
      !known.some((other) => other.key === key && other.reason === reason);
    await followUp(scope, {
      chart: after,
      byId,
      entry: filed,
      findings: [
        ...all.filter(
          (each) => isUntold(each) && !isOvertaken(after, filed, each),
        ),
        ...newMedicineConcerns(before, after, all),
      ],
    });
    return result;
  });
}
