import {fileURLToPath} from 'node:url';

/** The output of `npm run build:web`. */
export const WEB_DIRECTORY = fileURLToPath(
  new URL('../dist/web', import.meta.url),
);
