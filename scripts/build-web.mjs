// Builds the app for the web into app/dist, unless its source is unchanged.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

const root = join(import.meta.dirname, '..');
const stamp = join(root, 'app/dist/.source-hash');
const SOURCES = [
  'package-lock.json',
  'packages/contract/src',
  'app/app.config.ts',
  'app/babel.config.js',
  'app/index.ts',
  'app/assets',
  'app/src',
];

const hash = createHash('sha256');
function add(path) {
  const full = join(root, path);
  if (statSync(full).isFile()) hash.update(path).update(readFileSync(full));
  else for (const name of readdirSync(full).sort()) add(join(path, name));
}
SOURCES.forEach(add);
const digest = hash.digest('hex');

if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== digest) {
  console.error('Building the web app. This takes a minute or so.');
  execSync('npx expo export --platform web --output-dir dist', {
    cwd: join(root, 'app'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  writeFileSync(stamp, digest);
}
