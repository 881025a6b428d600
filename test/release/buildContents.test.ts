// Reads the output of `npm run build`.
import assert from 'node:assert/strict';
import path from 'node:path';
import {before, test} from 'node:test';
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
  const initialSources = [];
  compiler.hooks.compilation.tap('listWebSources', compilation =>
    // At this hook the modules are in their chunks and not yet concatenated.
    compilation.hooks.afterOptimizeTree.tap(
      'listWebSources',
      (_chunks, modules) => {
        for (const module of modules) {
          const source = path.relative('.', module.resource ?? '');
          const chunks = compilation.chunkGraph.getModuleChunks(module);
          sources.push(source);
          if (chunks.some(chunk => chunk.canBeInitial())) {
            initialSources.push(source);
          }
        }
      },
    ),
  );
  await promisify(compiler.run).call(compiler);
  await promisify(compiler.close).call(compiler);
  return {sources, initialSources};
}

let webBuild;

before(async () => {
  webBuild = await listWebSources();
});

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

test('the web build contains no dev, test or server code', () => {
  const {sources} = webBuild;
  assert.ok(sources.includes('App.tsx'));
  assert.deepEqual(
    sources.filter(
      source => DEV_OR_TEST_SOURCE.test(source) || source.startsWith('server/'),
    ),
    [],
  );
});

test('the scripts that draw the saved schedule contain no request or form library', () => {
  const {initialSources} = webBuild;
  assert.ok(
    initialSources.includes('src/screens/tournaments/TournamentsScreen.tsx'),
  );
  assert.deepEqual(
    initialSources.filter(source =>
      /^node_modules\/(axios|react-hook-form|zod)\//.test(source),
    ),
    [],
  );
});
