import { isSetUp, sandboxLink, setupLink } from '../accounts/first-run.ts';
import type { AccountServices } from '../accounts/hooks.ts';
import { startServer } from '../http/server.ts';
import type { Settings } from '../platform/index.ts';

async function welcome(services: AccountServices) {
  const { settings, keys } = services;
  if (keys.firstUse)
    console.log(
      `\nThe data in ${settings.dataDir} is encrypted with the key in ${settings.masterKeyFile}.\nKeep a copy of that key somewhere safe: the data and its backups are useless without it.`,
    );
  if (settings.processRole === 'worker' || (await isSetUp(services))) return;
  console.log(`\nSet up your practice:\n  ${setupLink(services)}`);
  const sandbox = await sandboxLink(services);
  console.log(
    `\nOr look around a sandbox of fictional patients (the link works once):\n  ${sandbox}\n`,
  );
}

/** Runs until SIGINT or SIGTERM, then lets requests and jobs finish. */
export async function serve(settings: Settings) {
  const { services, close } = await startServer(settings, {
    report: console.log,
  });
  // The listeners stay, since npm repeats a Ctrl+C that the terminal also sent.
  const stopped = new Promise((stop) => {
    process.on('SIGINT', stop).on('SIGTERM', stop);
  });
  console.log(`Clinical Record Assistant is running at ${settings.publicUrl}`);
  await welcome(services).catch((err) =>
    services.log.error({ err }, 'could not prepare the sandbox'),
  );
  await stopped;
  console.log('Stopping…');
  await close();
}
