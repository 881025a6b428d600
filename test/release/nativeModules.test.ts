import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {listFiles, PLATFORMS, readJson} from './nativeFiles';

const EXPECTED_UNLINKED = {
  android: [],
  ios: ['react-native-vision-camera-barcode-scanner'],
};

const runJsonCommand = (...args: string[]) =>
  JSON.parse(execFileSync('npx', args, {encoding: 'utf8'}));

const nativePackages = Object.keys(
  readJson('package.json').dependencies,
).filter(name => existsSync(`node_modules/${name}/android`));
const expoPackages = nativePackages.filter(name => name.startsWith('expo-'));
const reactNativePackages = nativePackages.filter(
  name => !expoPackages.includes(name),
);

for (const platform of PLATFORMS) {
  test(`React Native autolinks every native library on ${platform}`, () => {
    const {dependencies} = runJsonCommand('react-native', 'config');
    assert.deepEqual(
      reactNativePackages.filter(
        name => !dependencies[name]?.platforms[platform],
      ),
      EXPECTED_UNLINKED[platform],
    );
  });

  test(`Expo autolinks every Expo module on ${platform}`, () => {
    const {modules} = runJsonCommand(
      'expo-modules-autolinking',
      'resolve',
      '--json',
      '--platform',
      platform === 'ios' ? 'apple' : platform,
    );
    const linkedNames = modules.map(module => module.packageName);
    assert.ok(expoPackages.includes('expo-keep-awake'));
    assert.deepEqual(
      expoPackages.filter(name => !linkedNames.includes(name)),
      [],
    );
  });

  test(`codegen generates every library's headers on ${platform}`, context => {
    const outputDirectory = mkdtempSync(join(tmpdir(), 'finalka-codegen-'));
    context.after(() => rmSync(outputDirectory, {recursive: true}));
    const specNames = reactNativePackages
      .map(name => readJson(`node_modules/${name}/package.json`).codegenConfig)
      .filter(config => config && !config.includesGeneratedCode)
      .map(config => config.name);

    execFileSync(
      'node',
      [
        'node_modules/react-native/scripts/generate-codegen-artifacts.js',
        '--path=.',
        `--targetPlatform=${platform}`,
        `--outputPath=${outputDirectory}`,
      ],
      {stdio: 'pipe'},
    );

    const headerPaths = listFiles(outputDirectory, '.h');
    assert.ok(specNames.includes('rnscreens'));
    assert.deepEqual(
      specNames.filter(
        name => !headerPaths.some(path => path.includes(`/${name}`)),
      ),
      [],
    );
  });
}
