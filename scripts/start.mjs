// `npm start`: from a fresh clone to a running server. Arguments go to the command line.
const shell = process.ppid;
await import('./install.mjs');
await import('./build-web.mjs');

// npm sends its signals to the shell that started this, and dash dies without passing them on.
const watch = setInterval(() => {
  if (process.ppid === shell) return;
  clearInterval(watch);
  process.kill(process.pid, 'SIGTERM');
}, 250).unref();

await import('../bin/clinical-record-assistant.js');
