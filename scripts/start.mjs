// `npm start`: from a fresh clone to a running server. Arguments go to the command line.
await import('./install.mjs');
await import('./build-web.mjs');
await import('../bin/clinical-record-assistant.js');
