import type { z } from 'zod';
import { accountEndpoints } from './accounts.ts';
import { chatEndpoints } from './chat.ts';
import { documentEndpoints } from './documents.ts';
import { draftEndpoints } from './drafts.ts';
import { entryEndpoints } from './entries.ts';
import { escalationEndpoints } from './escalations.ts';
import { factEndpoints } from './facts.ts';
import { checkEndpoints } from './findings.ts';
import { operatorEndpoints } from './operator.ts';
import { patientEndpoints } from './patients.ts';
import { recordingEndpoints } from './recordings.ts';
import { searchEndpoints } from './search.ts';
import { vitalsEndpoints } from './vitals.ts';

export const endpoints = {
  ...accountEndpoints,
  ...chatEndpoints,
  ...checkEndpoints,
  ...documentEndpoints,
  ...draftEndpoints,
  ...entryEndpoints,
  ...escalationEndpoints,
  ...factEndpoints,
  ...operatorEndpoints,
  ...patientEndpoints,
  ...recordingEndpoints,
  ...searchEndpoints,
  ...vitalsEndpoints,
};

export type EndpointName = keyof typeof endpoints;

type Described<Name extends EndpointName> = (typeof endpoints)[Name];
type Part = 'params' | 'query' | 'body' | 'form';

/** What a caller sends. */
export type RequestOf<Name extends EndpointName> = {
  [Key in keyof Described<Name> & Part]: z.input<Described<Name>[Key]>;
};

/** What a handler receives, with defaults filled in. */
export type ParsedRequestOf<Name extends EndpointName> = {
  [Key in keyof Described<Name> & Part]: z.output<Described<Name>[Key]>;
};

export type ReplyOf<Name extends EndpointName> =
  Described<Name> extends { reply: infer Reply } ? z.output<Reply> : never;
