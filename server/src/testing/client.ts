import {
  endpoints,
  type ApiError,
  type Endpoint,
  type EndpointName,
  type ReplyOf,
  type RequestOf,
} from '@clinical-record/contract';

export type TestRequest<Name extends EndpointName> = Partial<
  RequestOf<Name>
> & {
  file?: { name: string; bytes: Uint8Array };
};

type Fields = Record<string, string>;

interface AnyRequest {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  form?: unknown;
  file?: { name: string; bytes: Uint8Array };
}

function bodyOf({ body, form, file }: AnyRequest) {
  if (!form && !file) return JSON.stringify(body);
  const data = new FormData();
  for (const field of Object.entries(form ?? {})) data.append(...field);
  if (file) data.append('file', new Blob([file.bytes.slice()]), file.name);
  return data;
}

/** Calls the API over HTTP, by the contract's endpoint names. */
export function clientFor(url: string, token?: string) {
  function send(name: EndpointName, request: AnyRequest = {}) {
    const { method, path }: Endpoint = endpoints[name];
    const filled = path.replace(/:(\w+)/g, (_, key: string) =>
      encodeURIComponent((request.params as Fields)[key]!),
    );
    const query = new URLSearchParams(request.query as Fields);
    return fetch(`${url}${filled}?${query}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(request.body !== undefined && {
          'content-type': 'application/json',
        }),
      },
      body: bodyOf(request),
    });
  }

  return {
    token,
    /** The raw response, whatever its status. */
    send,
    /** The reply. A refusal throws, with its `status`, `code` and `fields`. */
    async call<Name extends EndpointName>(
      name: Name,
      request?: TestRequest<Name>,
    ) {
      const response = await send(name, request);
      const reply = await response.json();
      if (response.ok) return reply as ReplyOf<Name>;
      const { message } = reply as ApiError;
      throw Object.assign(new Error(message), reply, {
        status: response.status,
      });
    },
  };
}
