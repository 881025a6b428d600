import {build} from 'esbuild';
import {cp, rm, writeFile} from 'node:fs/promises';
import domainPackage from '../domain/package.json';
import rootPackage from '../package.json';
import serverPackage from './package.json';

const OUTPUT_DIRECTORY = '../dist';

// The domain workspace is compiled in; everything else stays a dependency of the output.
const {'@finalka/domain': _compiledIn, ...dependencies} = {
  ...domainPackage.dependencies,
  ...serverPackage.dependencies,
};

await build({
  entryPoints: ['src/main.ts'],
  outfile: `${OUTPUT_DIRECTORY}/server/main.js`,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  charset: 'utf8',
  sourcemap: true,
  external: Object.keys(dependencies),
});

await rm(`${OUTPUT_DIRECTORY}/migrations`, {recursive: true, force: true});
await cp('migrations', `${OUTPUT_DIRECTORY}/migrations`, {recursive: true});

const {name, version, engines, overrides} = rootPackage;
const outputPackage = {
  name,
  version,
  private: true,
  type: 'module',
  engines,
  scripts: {start: 'node --env-file-if-exists=.env server/main.js'},
  dependencies,
  overrides,
};
await writeFile(
  `${OUTPUT_DIRECTORY}/package.json`,
  JSON.stringify(outputPackage, null, 2),
);
// `npm install` keeps the locked versions of the packages it needs and prunes the rest.
await cp('../package-lock.json', `${OUTPUT_DIRECTORY}/package-lock.json`);
