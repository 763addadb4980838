import { assistant } from './assistant';
import { auth } from './auth';
import { common, failure } from './common';
import { drafts } from './drafts';
import { evidence } from './evidence';
import { patients } from './patients';
import { record } from './record';
import { scribe } from './scribe';

export const en = {
  assistant,
  auth,
  common,
  drafts,
  evidence,
  failure,
  patients,
  record,
  scribe,
};
