// Runs as this package is installed. On Linux, onnxruntime-node's own script then
// downloads CUDA libraries from NuGet unless their files exist: hundreds of
// megabytes that are never loaded here, and a failed install behind a firewall.
// A dependency has no way to pass it ONNXRUNTIME_NODE_INSTALL=skip.
import { appendFileSync, existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const folder = createRequire(import.meta.url)
  .resolve.paths('onnxruntime-node')
  .map((modules) => join(modules, 'onnxruntime-node/bin/napi-v6/linux/x64'))
  .find(existsSync);

if (folder)
  for (const provider of ['cuda', 'shared', 'tensorrt'])
    appendFileSync(join(folder, `libonnxruntime_providers_${provider}.so`), '');
