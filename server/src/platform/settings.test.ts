import { expect, test } from 'vitest';
import { readSettings } from './settings.ts';

const exposed = { HOST: '0.0.0.0', PUBLIC_URL: 'https://records.example.org' };
const proxied = { ...exposed, TRUSTED_PROXY: '10.0.0.2' };

test('by default it serves this machine only, and blank means unset', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    publicUrl: 'http://127.0.0.1:3000',
    databaseUrl: undefined,
    writer: undefined,
  });
});

test.each([proxied, { ...exposed, TLS_CERT_FILE: 'a', TLS_KEY_FILE: 'b' }])(
  'it may listen beyond loopback with %j',
  (env) => expect(readSettings(env).publicUrl).toBe(exposed.PUBLIC_URL),
);

test.each([
  [exposed, 'unencrypted'],
  [{ ...proxied, PUBLIC_URL: '' }, 'Set PUBLIC_URL'],
  [{ ...proxied, PUBLIC_URL: 'http://records.example.org' }, 'Use https'],
  [{ ...proxied, PUBLIC_URL: 'https://example.org/records' }, 'without a path'],
  [{ ...proxied, OPERATOR_TOKEN: 'short' }, '32 characters'],
  [{ PUBLIC_URL: 'records' }, 'full address'],
  [{ PORT: 'eighty' }, 'PORT: Use a whole number'],
  [{ TLS_CERT_FILE: 'a' }, 'together'],
  [{ WRITER_URL: 'http://127.0.0.1:11434/v1' }, 'together'],
  [{ WRITER_URL: 'http://llm.example.org/v1', WRITER_MODEL: 'm' }, 'Use https'],
  [
    { DATA_DIR: '/srv/data', MASTER_KEY_FILE: '/srv/data/key' },
    'outside DATA_DIR',
  ],
  [{ PROCESS_ROLE: 'worker' }, 'needs DATABASE_URL'],
])('it refuses %j', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});
