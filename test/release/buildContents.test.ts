// Reads the output of `npm run build`.
import assert from 'node:assert/strict';
import path from 'node:path';
import {test} from 'node:test';
import {promisify} from 'node:util';
import webpack from 'webpack';
import createWebpackConfig from '../../webpack.config.js';
import {readJson} from './nativeFiles';

const DEV_OR_TEST_SOURCE = /^(dev|test)\/|\.test\.tsx?$/;

/** The web build has no source map, so this resolves its modules again, from webpack's cache. */
async function listWebSources() {
  const compiler = webpack(createWebpackConfig({}, {mode: 'production'}));
  compiler.hooks.shouldEmit.tap('listWebSources', () => false);
  const sources = [];
  compiler.hooks.compilation.tap('listWebSources', compilation =>
    compilation.hooks.finishModules.tap('listWebSources', modules => {
      sources.push(
        ...Array.from(modules, ({resource = ''}) =>
          path.relative('.', resource),
        ),
      );
    }),
  );
  await promisify(compiler.run).call(compiler);
  await promisify(compiler.close).call(compiler);
  return sources;
}

test('the server build contains no dev or test code', () => {
  const sources = readJson('dist/server/main.js.map').sources.map(source =>
    path.join('dist/server', source),
  );
  assert.ok(sources.includes('server/src/main.ts'));
  assert.deepEqual(
    sources.filter(source => DEV_OR_TEST_SOURCE.test(source)),
    [],
  );
});

test('the web build contains no dev, test or server code', async () => {
  const sources = await listWebSources();
  assert.ok(sources.includes('App.tsx'));
  assert.deepEqual(
    sources.filter(
      source => DEV_OR_TEST_SOURCE.test(source) || source.startsWith('server/'),
    ),
    [],
  );
});
