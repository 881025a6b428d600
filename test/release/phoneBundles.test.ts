// Reads the output of `npm run bundle`.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {relative} from 'node:path';
import {describe, test} from 'node:test';
import {PLATFORMS, readJson} from './nativeFiles';

const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const BROWSER_CODE =
  /^src\/device\/browser\/|node_modules\/(leaflet|jsqr|react-dom|react-native-web)\//;

const findSources = (platform: string, pattern: RegExp) =>
  readJson(`build/${platform}/index.bundle.map`)
    .sources.map((source: string) => relative('.', source))
    .filter((source: string) => pattern.test(source));

for (const platform of PLATFORMS) {
  describe(`the ${platform} release bundle`, () => {
    test('compiles to Hermes bytecode', () => {
      const bundlePath = `build/${platform}/index.bundle`;
      const bytecodePath = `${bundlePath}.hbc`;
      execFileSync(HERMES_COMPILER, [
        '-emit-binary',
        '-O',
        '-w',
        '-out',
        bytecodePath,
        bundlePath,
      ]);
      assert.equal(
        readFileSync(bytecodePath).readBigUInt64LE(),
        HERMES_MAGIC_NUMBER,
      );
    });

    test('contains the release entry point', () => {
      assert.deepEqual(findSources(platform, /^index\./), ['index.js']);
    });

    test('contains no dev, test or server code', () => {
      assert.deepEqual(
        findSources(platform, /^(dev|test|server)\/|\.test\.tsx?$/),
        [],
      );
    });

    test('contains no browser code', () => {
      assert.deepEqual(findSources(platform, BROWSER_CODE), []);
    });

    test("does not contain Expo's runtime, which replaces global fetch", () => {
      assert.deepEqual(findSources(platform, /node_modules\/expo\//), []);
    });
  });
}

test('the ios release bundle does not import ML Kit, which iOS does not link', () => {
  assert.deepEqual(findSources('ios', /vision-camera-barcode-scanner/), []);
});
