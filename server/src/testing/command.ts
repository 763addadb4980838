import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const COMMAND = join(
  import.meta.dirname,
  '../../../bin/clinical-record-assistant.js',
);

/** The installed command, serving in a process of its own. */
export function startCommand(env: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, [COMMAND], {
    cwd: tmpdir(),
    env: { ...process.env, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (text) => (output += text));
  const exited = once(child, 'exit');

  return {
    pid: child.pid!,
    /** Waits for it to print something, and returns the match. */
    async printed(pattern: RegExp) {
      while (!pattern.test(output)) {
        if (child.exitCode !== null || child.signalCode)
          throw new Error(output);
        await Promise.race([once(child.stdout, 'data'), exited]);
      }
      return pattern.exec(output)![0];
    },
    /** Resolves to the exit code and signal. */
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return exited;
    },
  };
}
