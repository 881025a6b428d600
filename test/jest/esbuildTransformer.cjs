const {transformSync} = require('esbuild');

const LOADER_BY_EXTENSION = {js: 'jsx', ts: 'ts', tsx: 'tsx'};

module.exports = {
  process: (source, path) => ({
    code: transformSync(source, {
      loader: LOADER_BY_EXTENSION[path.split('.').at(-1)],
      format: 'cjs',
      jsx: 'automatic',
      // As under Babel, a field with only a type does not reset an inherited value.
      tsconfigRaw: {compilerOptions: {useDefineForClassFields: false}},
    }).code,
  }),
};
