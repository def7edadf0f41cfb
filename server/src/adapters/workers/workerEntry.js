// A worker thread does not inherit the TypeScript loader of its process.
import { argv } from 'node:process';
import { register } from 'tsx/esm/api';

register();
await import(argv.at(-1));
