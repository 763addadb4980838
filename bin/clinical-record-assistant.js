#!/usr/bin/env node
import { register } from 'tsx/esm/api';

// Any tsconfig.json in the caller's folder belongs to another project.
register({ tsconfig: false });
await import('../server/src/cli/main.ts');
