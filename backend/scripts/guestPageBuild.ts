import { fileURLToPath } from 'node:url';
import type { BuildOptions } from 'esbuild';

/** The voice encoder is a separate chunk, which the page imports only when recording starts. */
export const GUEST_PAGE_BUILD = {
  entryPoints: [fileURLToPath(new URL('../guestPage/guest.ts', import.meta.url))],
  outdir: fileURLToPath(new URL('../public/dist', import.meta.url)),
  bundle: true,
  splitting: true,
  minify: true,
  format: 'esm',
  target: 'es2017',
  // Every browser with modules has import(); ES2017 itself does not.
  supported: { 'dynamic-import': true, bigint: true },
} satisfies BuildOptions;
