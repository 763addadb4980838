import {
  endpoints,
  type Endpoint,
  type EndpointName,
  type ReplyOf,
  type RequestOf,
} from '@clinical-record/contract';
import { create, type AxiosRequestConfig } from 'axios';
import { useConnection } from '@/store/connection';
import { currentSession, endSession } from '@/store/session';
import { ownFailure, toFailure } from './failure';
import { queryClient } from './query-client';
import { isSafeServer, serverUrl } from './server-url';

const TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 10 * 60_000;

export const http = create({
  baseURL: serverUrl,
  transitional: { clarifyTimeoutError: true },
});

/** A browser's file, or a phone's pointer to one. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

type CallOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout'> & {
  file?: UploadFile;
  /** From 0 to 1, as the file goes up. */
  onProgress?: (fraction: number) => void;
  token?: string;
};

type Parts = {
  params?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  form?: object;
};

export type Reply<Name extends EndpointName> = [ReplyOf<Name>] extends [never]
  ? ArrayBuffer
  : ReplyOf<Name>;

function multipart(form: object, file?: UploadFile) {
  const data = new FormData();
  for (const [name, value] of Object.entries(form)) {
    if (value !== undefined) data.append(name, value);
  }
  data.append('file', file as Blob);
  return data;
}

/** The one way to the server, and the one place where its failures are met. */
export async function call<Name extends EndpointName>(
  name: Name,
  request: RequestOf<Name>,
  {
    file,
    onProgress,
    token = currentSession()?.token,
    ...config
  }: CallOptions = {},
): Promise<Reply<Name>> {
  if (!isSafeServer(serverUrl)) throw ownFailure('unsafe_server');
  if (!useConnection.getState().deviceOnline) throw ownFailure('offline');

  const { method, path, reply }: Endpoint = endpoints[name];
  const { params, query, body, form } = request as Parts;
  try {
    const { data } = await http.request({
      method,
      url: path.replace(/:(\w+)/g, (_, key) =>
        encodeURIComponent(params![key]!),
      ),
      params: query,
      data: form
        ? multipart(form, file)
        : (body ?? (method === 'POST' ? {} : undefined)),
      headers: {
        Authorization: token && `Bearer ${token}`,
        ...(form && { 'Content-Type': 'multipart/form-data' }),
      },
      responseType: reply ? 'json' : 'arraybuffer',
      timeout: form || !reply ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS,
      onUploadProgress:
        onProgress && (({ progress = 0 }) => onProgress(progress)),
      ...config,
    });
    useConnection.setState({ serverAnswers: true });
    return (reply ? reply.parse(data) : data) as Reply<Name>;
  } catch (error) {
    if (config.signal?.aborted) throw error;
    const failure = toFailure(error);
    // A read that times out falls back on the device's copy, which the banner must then say.
    if (
      failure.code === 'offline' ||
      (failure.code === 'timeout' && method === 'GET')
    )
      useConnection.setState({ serverAnswers: false });
    if (failure.code === 'signed_out' && token === currentSession()?.token)
      await endSession('expired');
    if (failure.code === 'subscription_inactive') {
      void queryClient.invalidateQueries({ queryKey: ['getProfile'] });
    }
    throw failure;
  }
}
