import type { Citation, Medication, Problem } from '@clinical-record/contract';
import { t } from '@/localization';
import { formatDate } from '@/utils/dates';
import { capitalised } from '@/utils/text';

/** A medicine or a problem, as the record's summary shows it. */
export type FactItem = {
  name: string;
  label: string;
  detail: string;
  current: boolean;
  status?: string;
  citations: Citation[];
  conflict?: Citation[];
  /** What a clinician can say of it in one tap, and the note that this files. */
  corrections: { label: string; note: string }[];
};

type Correction = 'taking' | 'stopped' | 'active' | 'resolved' | 'wrong';

const correction = (kind: Correction, name: string) => ({
  label: t(`record.facts.correction.${kind}.label`),
  note: t(`record.facts.correction.${kind}.note`, { name }),
});

export function medicineItem({
  name,
  dose,
  status,
  lastSeen,
  citations,
  conflict,
}: Medication): FactItem {
  const withDose = [name, dose].filter(Boolean).join(' ');
  const current = status === 'current' || status === 'held';
  return {
    name: capitalised(name),
    label: capitalised(withDose),
    detail:
      lastSeen && t('record.facts.lastSeen', { date: formatDate(lastSeen) }),
    current,
    status:
      status === 'current' ? undefined : t(`record.facts.status.${status}`),
    citations,
    conflict,
    corrections: [
      correction('taking', withDose),
      ...(current ? [correction('stopped', name)] : []),
    ],
  };
}

export function problemItem({
  name,
  status,
  since,
  procedure,
  citations,
}: Problem): FactItem {
  const current = status === 'active';
  return {
    name: capitalised(name),
    label: capitalised(name),
    detail:
      since &&
      t(current ? 'record.facts.since' : 'record.facts.recorded', {
        date: formatDate(since),
      }),
    current,
    status: current ? undefined : t('record.facts.status.past'),
    citations,
    corrections: [
      ...(procedure && !current
        ? []
        : [correction(current ? 'resolved' : 'active', name)]),
      correction('wrong', name),
    ],
  };
}
