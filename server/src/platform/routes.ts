import type { Readable } from 'node:stream';
import type {
  EndpointName,
  endpoints,
  ParsedRequestOf,
  ReplyOf,
  Role,
} from '@clinical-record/contract';
import type { Scope } from './scope.ts';

export interface Caller {
  userId: string;
  practiceId: string;
  role: Role;
  displayName: string;
  /** Of the bearer token that made this request. */
  tokenId: string;
}

interface SignedIn {
  caller: Caller;
  /** Opens a transaction in the caller's practice. */
  inPractice<Result>(work: (scope: Scope) => Promise<Result>): Promise<Result>;
}

export interface Upload {
  name: string;
  bytes: Buffer;
}

type Described<Name extends EndpointName> = (typeof endpoints)[Name];

/** A request that has passed the endpoint's schemas and its access rule. */
export type Call<Name extends EndpointName> = ParsedRequestOf<Name> & {
  /** Aborts when the client goes away. */
  signal: AbortSignal;
} & (Described<Name> extends { access: 'public' | 'operator' }
    ? unknown
    : SignedIn) &
  (Described<Name> extends { form: unknown } ? { file: Upload } : unknown);

export type Handler<Name extends EndpointName, Services> = (
  call: Call<Name>,
  services: Services,
) => Promise<
  Described<Name> extends { produces: string }
    ? Uint8Array | Readable
    : ReplyOf<Name>
>;

/** Handlers by the name of their endpoint in the contract. */
export type Routes<Services> = {
  [Name in EndpointName]?: Handler<Name, Services>;
};
