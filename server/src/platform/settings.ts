import { isAbsolute, join, relative, resolve } from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { OperatorError } from './errors.ts';

const folders = envPaths('clinical-record-assistant', { suffix: '' });

export const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost', '::1', '[::1]'];

const path = z.string().transform((value) => resolve(value));
const count = z.coerce.number('Use a whole number.').int().positive();
const webAddress = z.url({
  protocol: /^https?$/,
  error: 'Use a full address, starting with https://.',
  abort: true,
});
const privateAddress = webAddress.refine((address) => {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || LOOPBACK_HOSTS.includes(hostname);
}, 'Use https for any address other than this machine.');

const Variables = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: count.max(65535).default(3000),
  PUBLIC_URL: privateAddress
    .refine(
      (address) => new URL(address).pathname === '/',
      'Give the server a host name of its own, without a path.',
    )
    .optional(),
  TLS_CERT_FILE: path.optional(),
  TLS_KEY_FILE: path.optional(),
  TRUSTED_PROXY: z.string().optional(),
  DATA_DIR: path.default(folders.data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Use a postgres:// address.')
    .optional(),
  DATABASE_CONNECTIONS: count.default(10),
  MASTER_KEY_FILE: path.default(join(folders.config, 'master.key')),
  MODELS_DIR: path.default(join(folders.cache, 'models')),
  MODELS_SOURCE: z.string().optional(),
  SPEECH_MODEL: z.enum(['tiny', 'base', 'small']).optional(),
  WRITER_URL: privateAddress.optional(),
  WRITER_MODEL: z.string().optional(),
  WRITER_API_KEY: z.string().optional(),
  WRITER_CONTEXT_TOKENS: count.min(1024).default(4096),
  WRITER_EVIDENCE_TOKENS: count.min(100).optional(),
  OPERATOR_TOKEN: z.string().optional(),
  ACCOUNT_URL: webAddress.optional(),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  REQUESTS_PER_MINUTE: count.default(30_000),
  SIGN_INS_PER_MINUTE: count.default(120),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('warn'),
});
type Variables = z.infer<typeof Variables>;

export function isInside(folder: string, file: string) {
  const route = relative(folder, file);
  return !route.startsWith('..') && !isAbsolute(route);
}

function conflictIn(set: Variables) {
  if (!set.WRITER_URL !== !set.WRITER_MODEL)
    return 'Set WRITER_URL and WRITER_MODEL together.';
  if (!set.TLS_CERT_FILE !== !set.TLS_KEY_FILE)
    return 'Set TLS_CERT_FILE and TLS_KEY_FILE together.';
  if (isInside(set.DATA_DIR, set.MASTER_KEY_FILE))
    return 'Keep MASTER_KEY_FILE outside DATA_DIR, or a copy of the data would carry its own key.';
  if (set.PROCESS_ROLE !== 'all' && !set.DATABASE_URL)
    return 'PROCESS_ROLE needs DATABASE_URL: the embedded database serves one process.';
  const exposed = !LOOPBACK_HOSTS.includes(set.HOST) || set.TRUSTED_PROXY;
  if (exposed && !set.TLS_CERT_FILE && !set.TRUSTED_PROXY)
    return `HOST=${set.HOST} would send patient data unencrypted. Set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXY to the address of a proxy that ends TLS.`;
  if (exposed && !set.PUBLIC_URL?.startsWith('https:'))
    return 'Set PUBLIC_URL to the https address at which people reach this server.';
  const token = set.OPERATOR_TOKEN;
  if (exposed && token && token.length < 32)
    return 'Beyond this machine, OPERATOR_TOKEN needs at least 32 characters.';
}

function readVariables(env: NodeJS.ProcessEnv) {
  const given = Object.entries(env)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = Variables.safeParse(Object.fromEntries(given));
  if (error)
    throw new OperatorError(
      error.issues
        .map(({ path, message }) => `${path.join('.')}: ${message}`)
        .join('\n'),
    );
  const conflict = conflictIn(data);
  if (conflict) throw new OperatorError(conflict);
  return data;
}

export function readSettings(env: NodeJS.ProcessEnv) {
  const set = readVariables(env);
  const scheme = set.TLS_CERT_FILE ? 'https' : 'http';
  const host = set.HOST.includes(':') ? `[${set.HOST}]` : set.HOST;
  return {
    host: set.HOST,
    port: set.PORT,
    /** An origin, without a closing slash. */
    publicUrl: new URL(set.PUBLIC_URL ?? `${scheme}://${host}:${set.PORT}`)
      .origin,
    tls: set.TLS_CERT_FILE
      ? { certFile: set.TLS_CERT_FILE, keyFile: set.TLS_KEY_FILE! }
      : undefined,
    trustedProxy: set.TRUSTED_PROXY,
    dataDir: set.DATA_DIR,
    databaseUrl: set.DATABASE_URL,
    databaseConnections: set.DATABASE_CONNECTIONS,
    masterKeyFile: set.MASTER_KEY_FILE,
    models: {
      modelsDir: set.MODELS_DIR,
      source: set.MODELS_SOURCE,
      speechModel: set.SPEECH_MODEL,
    },
    writer: set.WRITER_URL
      ? {
          url: set.WRITER_URL,
          model: set.WRITER_MODEL!,
          apiKey: set.WRITER_API_KEY,
          contextTokens: set.WRITER_CONTEXT_TOKENS,
          evidenceTokens: set.WRITER_EVIDENCE_TOKENS,
        }
      : undefined,
    operatorToken: set.OPERATOR_TOKEN,
    accountUrl: set.ACCOUNT_URL,
    processRole: set.PROCESS_ROLE,
    requestsPerMinute: set.REQUESTS_PER_MINUTE,
    signInsPerMinute: set.SIGN_INS_PER_MINUTE,
    logLevel: set.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings>;
