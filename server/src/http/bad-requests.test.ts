import { once } from 'node:events';
import { connect } from 'node:net';
import { ApiError } from '@clinical-record/contract';
import { describe, expect, test } from 'vitest';
import { busyPractice, sampleFiles } from '../testing/busy-practice.ts';
import { serverForTests, startTestServer } from '../testing/index.ts';
import { listOperations } from '../testing/operations.ts';

const server = await serverForTests();
const { admin, ids } = await busyPractice(server);
const operations = (await listOperations(server.url, ids)).filter(
  ({ method }) => method,
);

const ODD_TEXT = [
  '',
  '\0',
  "'; --%_\\",
  '0000-01-01',
  '9999-12-31',
  '1e99',
  'x'.repeat(3_000),
  crypto.randomUUID(),
];
const ODD_JSON = [
  ...ODD_TEXT,
  '\ud800',
  undefined,
  null,
  -1,
  2 ** 40,
  0.5,
  true,
  [],
  [[]],
  {},
];

/** Copies of `value` in which one field, at any depth, has been replaced. */
function* spoiled(value, oddities) {
  if (typeof value !== 'object') return;
  for (const [key, inner] of Object.entries(value))
    for (const odd of [...oddities, ...spoiled(inner, oddities)])
      yield Object.assign(structuredClone(value), { [key]: odd });
}

test.each(operations)(
  '$name answers any odd field with a reason',
  async (operation) => {
    const { name, access, fullRequest } = operation;
    const client = access === 'operator' ? server.operator : admin;
    const { cursor: _cursor, ...firstPage } = fullRequest.query;
    const requests = ['params', 'query', 'form', 'body'].flatMap((part) =>
      [
        ...spoiled(fullRequest[part], part === 'body' ? ODD_JSON : ODD_TEXT),
      ].map((odd) => ({
        ...fullRequest,
        query: firstPage,
        [part]: odd,
      })),
    );
    for (const request of requests) {
      const response = await client.send(name, request);
      const reply = await response.text();
      expect(
        response.status,
        JSON.stringify(request).slice(0, 500),
      ).toBeLessThan(500);
      if (!response.ok)
        expect(ApiError.parse(JSON.parse(reply)).message).not.toBe('');
    }
  },
);

async function post(path, type, body) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${admin.token}`, 'content-type': type },
    body,
  });
  return { status: response.status, ...(await response.json()) };
}

describe('a body', () => {
  const json = 'application/json';

  test.each([
    ['cut-off JSON', json, '{"fullName": "A', 400],
    ['not an object', json, '[]', 400],
    ['a prototype', json, '{"__proto__": {}}', 400],
    ['another type', 'text/xml', '<patient/>', 415],
    [
      'over 2 MB',
      json,
      JSON.stringify({ fullName: 'x'.repeat(2_200_000) }),
      413,
    ],
  ])('that is %s is refused', async (_, type, body, status) => {
    expect(await post('/patients', type, body)).toMatchObject({
      status,
      message: expect.any(String),
    });
  });

  test('has its faults named by field', async () => {
    const body =
      '\ufeff{"fullName":" ","dob":"2020-02-30","sex":"male","allergies":[{"severity":"mild"}]}';
    const { fields } = await post('/patients', json, body);
    expect(Object.keys(fields).sort()).toEqual([
      'allergies.0.substance',
      'dob',
      'fullName',
    ]);
  });
});

describe('an upload', () => {
  const form = { patientId: ids.patients };
  const multipart = 'multipart/form-data; boundary=b';
  const opening =
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF';
  const upload = (bytes) =>
    admin.call('uploadDocument', { form, file: { name: 'a.pdf', bytes } });

  test.each([20 * 1024 * 1024 + 1, 25_000_000])(
    'of %i bytes is too large',
    (size) =>
      expect(upload(Buffer.alloc(size))).rejects.toMatchObject({
        status: 413,
        message: expect.stringContaining('20 MB'),
      }),
  );

  test('that is empty, absent, cut off or not multipart says so', async () => {
    await expect(upload(Buffer.alloc(0))).rejects.toThrow('empty');
    await expect(admin.call('uploadDocument', { form })).rejects.toThrow(
      'Attach a file',
    );
    expect((await post('/documents', multipart, opening)).message).toContain(
      'cut off',
    );
    expect(
      (await post('/documents', 'multipart/form-data', opening)).status,
    ).toBe(400);
    expect((await post('/documents', 'application/json', '{}')).status).toBe(
      415,
    );
  });

  test('waits its turn for memory, which a dropped connection gives back', async () => {
    const status = async () =>
      (
        await admin.send('uploadDocument', {
          form,
          file: sampleFiles.uploadDocument,
        })
      ).status;
    const stalled = Array.from({ length: 5 }, () => {
      const socket = connect(server.services.settings.port, '127.0.0.1');
      socket.write(
        `POST /recordings HTTP/1.1\r\nHost: a\r\nAuthorization: Bearer ${admin.token}\r\nContent-Type: ${multipart}\r\nContent-Length: ${64 * 1024 * 1024}\r\n\r\n${opening}`,
      );
      return socket;
    });
    try {
      const [reply] = await Promise.race(
        stalled.map((socket) => once(socket, 'data')),
      );
      expect(String(reply)).toContain('429');
      expect(await status()).toBe(429);
    } finally {
      for (const socket of stalled) socket.destroy();
    }
    await expect.poll(status, { timeout: 20_000 }).toBe(200);
  });
});

test.each([
  ['/nowhere', 404],
  ['/patients/%E0%A4%A', 400],
  ['/%00', 400],
])('the address %s gets an error in the usual form', async (path, status) => {
  const response = await fetch(server.url + path);
  expect(response.status).toBe(status);
  ApiError.parse(await response.json());
});

test('rates are limited for each member, and for sign-ins by address', async ({
  onTestFinished,
}) => {
  const strict = await startTestServer({
    REQUESTS_PER_MINUTE: '2',
    SIGN_INS_PER_MINUTE: '1',
    OPERATOR_TOKEN: '',
  });
  onTestFinished(strict.close);
  const [first, second] = [await strict.practice(), await strict.practice()];
  const statuses = [];
  for (const client of [first, first, first, second])
    statuses.push((await client.send('getProfile')).status);
  for (const page of ['invite', 'reset'])
    statuses.push((await fetch(`${strict.url}/auth/${page}`)).status);
  expect(statuses).toEqual([200, 200, 429, 200, 404, 429]);
  await expect(strict.operator.call('listPractices')).rejects.toThrow(
    'calls are off',
  );
});
