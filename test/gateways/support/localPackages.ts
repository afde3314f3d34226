import { createRequire } from 'node:module';

/** Loads a package that only `npm ci --prefix test/gateways` installs, so lint passes without it. */
export const requireLocalPackage = createRequire(import.meta.url);
