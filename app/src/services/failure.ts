import { ApiError, type ErrorCode } from '@clinical-record/contract';
import { AxiosError, isAxiosError } from 'axios';
import { t } from '@/localization';
import { decodeJson } from '@/utils/storage/vault';

type OwnCode = 'offline' | 'timeout' | 'unexpected' | 'unsafe_server';

/** Every way a call can fail, with a message fit for the screen. */
export class ApiFailure extends Error {
  constructor(
    readonly code: ErrorCode | OwnCode,
    message: string,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const ownFailure = (code: OwnCode) =>
  new ApiFailure(code, t(`failure.${code}`));

export const failedWith = (error: unknown, ...codes: ApiFailure['code'][]) =>
  error instanceof ApiFailure && codes.includes(error.code);

export const serverUnreached = (error: unknown) =>
  failedWith(error, 'offline', 'timeout');

const GATEWAY_ERRORS = [502, 503, 504];

/** A call that asked for a file gets its error as bytes too. */
function jsonIn(bytes: ArrayBuffer) {
  try {
    return decodeJson(new Uint8Array(bytes));
  } catch {
    return undefined;
  }
}

export function toFailure(error: unknown) {
  if (!isAxiosError(error)) return ownFailure('unexpected');
  if (error.code === AxiosError.ETIMEDOUT) return ownFailure('timeout');
  if (!error.response) return ownFailure('offline');

  const { status, data } = error.response;
  const reply = ApiError.safeParse(
    data instanceof ArrayBuffer ? jsonIn(data) : data,
  ).data;
  if (status === 401)
    return new ApiFailure(
      'signed_out',
      reply?.message ?? t('failure.signed_out'),
    );
  if (status === 403) {
    return new ApiFailure(
      'not_permitted',
      t('failure.not_permitted', { reason: reply?.message ?? '' }).trim(),
    );
  }
  if (reply) return new ApiFailure(reply.code, reply.message, reply.fields);
  return ownFailure(GATEWAY_ERRORS.includes(status) ? 'offline' : 'unexpected');
}
