import {
  endpoints,
  errorStatus,
  type Endpoint,
  type EndpointName,
} from '@clinical-record/contract';
import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import { phone } from '../phone';
import { accountHandlers } from './accounts';
import { documentHandlers } from './documents';
import { draftHandlers } from './drafts';
import { escalationHandlers } from './escalations';
import { recordHandlers } from './record';
import { Refusal, server, type Handlers } from './server';
import { teamHandlers } from './team';

const handlers: Handlers = {
  ...accountHandlers,
  ...documentHandlers,
  ...draftHandlers,
  ...escalationHandlers,
  ...teamHandlers,
  ...recordHandlers,
};

function route({ method = '', url = '' }: InternalAxiosRequestConfig) {
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const match = url.match(
      `^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
    );
    if (match && endpoint.method === method.toUpperCase()) {
      return {
        name: name as EndpointName,
        endpoint,
        params: { ...match.groups },
      };
    }
  }
  throw new Refusal('not_found', `No endpoint is at ${url}.`);
}

/** Checks a request against the contract, as the real server does, and answers it. */
function answer(config: InternalAxiosRequestConfig) {
  if (config.url === '/health') return {};
  const { name, endpoint, params } = route(config);
  const parts = endpoint.form && Object.fromEntries(config.data._parts);
  const request = {
    params: endpoint.params?.parse(params),
    query: endpoint.query?.parse(config.params ?? {}),
    body: endpoint.body?.parse(JSON.parse(config.data)),
    form: endpoint.form?.parse(parts),
    file: parts?.file,
  };
  server.calls.push({ name, request });

  const failure = server.failing[name];
  if (failure === 'timeout') throw new AxiosError('', AxiosError.ETIMEDOUT);
  if (failure === 'unreachable')
    throw new AxiosError('', AxiosError.ERR_NETWORK);
  if (failure) throw new Refusal(failure, `The server answered ${failure}.`);
  if (
    endpoint.access !== 'public' &&
    config.headers.Authorization !== `Bearer ${server.token}`
  ) {
    throw new Refusal('signed_out', 'Sign in again.');
  }
  if (
    !server.profile.subscriptionActive &&
    endpoint.method !== 'GET' &&
    !endpoint.evenIfInactive &&
    !endpoint.access
  ) {
    throw new Refusal('subscription_inactive', 'The subscription is inactive.');
  }
  const reply = handlers[name]!(request as never);
  return endpoint.produces ? reply : JSON.parse(JSON.stringify(reply));
}

export const fakeAdapter: AxiosAdapter = async (config) => {
  if (server.delayMs)
    await new Promise((done) => setTimeout(done, server.delayMs));
  if (!phone.connected || !server.reachable)
    throw new AxiosError('', AxiosError.ERR_NETWORK);
  const reply = (status: number, data: unknown) => ({
    status,
    data,
    config,
    statusText: '',
    headers: {},
  });
  try {
    return reply(200, answer(config));
  } catch (error) {
    if (error instanceof Refusal) {
      const { code, message } = error;
      throw new AxiosError(
        '',
        AxiosError.ERR_BAD_REQUEST,
        config,
        {},
        reply(errorStatus[code], { code, message }),
      );
    }
    if (!(error instanceof AxiosError)) console.error(error);
    throw error;
  }
};
