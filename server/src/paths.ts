import {fileURLToPath} from 'node:url';

// Relative to this file in the checkout, and to dist/server/main.js in a build.
export const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../migrations', import.meta.url),
);
export const WEB_DIRECTORY = fileURLToPath(new URL('../web', import.meta.url));
