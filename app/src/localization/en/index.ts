import { assistant } from './assistant';
import { auth } from './auth';
import { checklist } from './checklist';
import { common, failure } from './common';
import { documents } from './documents';
import { drafts } from './drafts';
import { escalations } from './escalations';
import { evidence } from './evidence';
import { patients } from './patients';
import { record } from './record';
import { reports } from './reports';
import { scribe } from './scribe';
import { access, settings, team } from './settings';
import { vitals } from './vitals';

export const en = {
  access,
  assistant,
  auth,
  checklist,
  common,
  documents,
  drafts,
  escalations,
  evidence,
  failure,
  patients,
  record,
  reports,
  scribe,
  settings,
  team,
  vitals,
};
