import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { GUEST_PAGE_BUILD } from './guestPageBuild.js';

await rm(GUEST_PAGE_BUILD.outdir, { recursive: true, force: true });
await build({ ...GUEST_PAGE_BUILD, logLevel: 'info' });
