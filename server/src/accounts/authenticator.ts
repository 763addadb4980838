import { Secret, TOTP } from 'otpauth';
import { sha256 } from './tokens.ts';

const RECOVERY_CODES = 10;

export const newAuthenticatorSecret = () => new Secret({ size: 20 }).base32;

export const authenticatorUri = (secret: string, email: string) =>
  new TOTP({
    issuer: 'Clinical Record Assistant',
    label: email,
    secret,
  }).toString();

/** Codes are typed with or without their spaces and dashes, in either case. */
const bare = (code: string) =>
  code
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '');

/** The 30-second step that `code` belongs to, allowing one either side of now. */
export function stepOfCode(secret: string, code: string, now: Date) {
  const totp = new TOTP({ secret });
  const timestamp = now.getTime();
  const drift = totp.validate({ token: bare(code), timestamp, window: 1 });
  return drift === null ? undefined : totp.counter({ timestamp }) + drift;
}

export const newRecoveryCodes = () =>
  Array.from({ length: RECOVERY_CODES }, () =>
    new Secret({ size: 10 }).base32.match(/.{4}/g)!.join('-'),
  );

export const recoveryHash = (code: string) => sha256(bare(code));
