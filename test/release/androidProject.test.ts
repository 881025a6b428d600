import assert from 'node:assert/strict';
import {existsSync, readFileSync} from 'node:fs';
import {basename, dirname, parse} from 'node:path';
import {test} from 'node:test';
import {
  FONT_DIRECTORY,
  listFiles,
  readJson,
  readText,
  readXml,
} from './nativeFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java/ru/finalka/app`;
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

const [manifest] = readXml(MANIFEST_PATH).manifest;
const [application] = manifest.application;
const xmlPaths = listFiles(RESOURCE_DIRECTORY, '.xml');

const findMatches = (path: string, pattern: RegExp) =>
  readText(path).match(pattern) ?? [];

/** Returns the `@type/name` of each resource that the file defines. */
function listResourceIds(path: string) {
  const [type] = basename(dirname(path)).split('-');
  if (type !== 'values') {
    return [`@${type}/${parse(path).name}`];
  }
  return Object.entries(readXml(path).resources[0]).flatMap(([tag, elements]) =>
    elements.map(({name}) => `@${tag}/${name}`),
  );
}

test('every XML resource is well formed', () => {
  for (const path of xmlPaths) {
    assert.doesNotThrow(() => readXml(path), path);
  }
});

test('every referenced resource exists', () => {
  const definedIds = [
    ...xmlPaths,
    ...listFiles(RESOURCE_DIRECTORY, '.png'),
  ].flatMap(listResourceIds);
  // Names that start with abc_ belong to AppCompat.
  const referencedIds = [MANIFEST_PATH, ...xmlPaths].flatMap(path =>
    findMatches(path, /@\w+\/(?!abc_)\w+/g),
  );
  assert.deepEqual(
    [...referencedIds, '@drawable/ic_notification'].filter(
      id => !definedIds.includes(id),
    ),
    [],
  );
});

test('the manifest names classes that exist', () => {
  for (const component of [application, ...application.activity]) {
    const className = component['android:name'].slice(1);
    assert.ok(existsSync(`${SOURCE_DIRECTORY}/${className}.kt`), className);
  }
});

test('the Gradle files name npm directories that exist', () => {
  const paths = ['android/settings.gradle', 'android/build.gradle'].flatMap(
    path => findMatches(path, /node_modules\/[^"]+/g),
  );
  assert.notEqual(paths.length, 0);
  assert.deepEqual(
    paths.filter(path => !existsSync(path)),
    [],
  );
});

test('every permission of the app and its libraries is documented or removed', () => {
  const libraryManifests = Object.keys(readJson('package.json').dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(path))
    .map(path => readXml(path).manifest[0]);
  const removedNames = manifest['uses-permission']
    .filter(permission => permission['tools:node'] === 'remove')
    .map(permission => permission['android:name']);
  const documentation = readText('docs/phone-builds.md');

  const undocumentedNames = [manifest, ...libraryManifests]
    .flatMap(source => source['uses-permission'] ?? [])
    .map(permission => permission['android:name'])
    .filter(name => !removedNames.includes(name))
    .filter(name => !documentation.includes(`\`${name.split('.').at(-1)}\``));

  assert.deepEqual(undocumentedNames, []);
});

test('backups and device transfers exclude the files directory, where the tokens are', () => {
  const [rules] = readXml(
    `${RESOURCE_DIRECTORY}/${application['android:dataExtractionRules'].slice(1)}.xml`,
  )['data-extraction-rules'];
  assert.equal(application['android:allowBackup'], 'false');
  for (const section of ['cloud-backup', 'device-transfer']) {
    assert.ok(
      rules[section][0].exclude.some(({domain}) => domain === 'file'),
      section,
    );
  }
});

test('the Android assets hold an identical copy of every font', () => {
  const fontPaths = listFiles(FONT_DIRECTORY, '.ttf');
  assert.notEqual(fontPaths.length, 0);
  for (const path of fontPaths) {
    const copy = readFileSync(
      `${MAIN_DIRECTORY}/assets/fonts/${basename(path)}`,
    );
    assert.ok(copy.equals(readFileSync(path)), path);
  }
});
