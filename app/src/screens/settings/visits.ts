import type { AccessEvent, Person } from '@clinical-record/contract';
import dayjs from 'dayjs';

const PAUSE_MINUTES = 10;

export type Visit = {
  id: string;
  by: Person;
  from: string;
  to: string;
  actions: string[];
};

/** Joins each person's events, given newest first, until they pause. Opening one screen logs several. */
export function visitsOf(events: AccessEvent[]) {
  const visits: Visit[] = [];
  for (const { id, by, at, action } of events) {
    const visit = visits.find(
      (one) =>
        one.by.id === by.id &&
        dayjs(one.from).diff(at, 'minute') < PAUSE_MINUTES,
    );
    if (!visit) {
      visits.push({ id, by, from: at, to: at, actions: [action] });
    } else {
      visit.from = at;
      visit.actions.unshift(action);
    }
  }
  return visits;
}
