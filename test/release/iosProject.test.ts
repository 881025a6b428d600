import assert from 'node:assert/strict';
import {existsSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {test} from 'node:test';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import {
  FONT_DIRECTORY,
  listFiles,
  readJson,
  readText,
  readXml,
} from './nativeFiles';

const PROJECT_PATH = 'ios/Finalka.xcodeproj/project.pbxproj';
const SCHEME_PATH =
  'ios/Finalka.xcodeproj/xcshareddata/xcschemes/Finalka.xcscheme';
const ASSET_DIRECTORY = 'ios/Finalka/Images.xcassets';

const {objects} = xcode.project(PROJECT_PATH).parseSync().hash.project;
const readPlist = (name: string) =>
  plist.parse(readText(`ios/Finalka/${name}`));
const infoPlist = readPlist('Info.plist');

// The parser keeps each object's comment beside it, as a string.
const listObjects = (type: string) =>
  Object.values(objects[type]).filter(value => typeof value === 'object');
const resolveProjectPath = (path: string) =>
  join('ios', path.replaceAll('"', ''));

function assertFilesExist(paths: string[]) {
  assert.notEqual(paths.length, 0);
  assert.deepEqual(
    paths.filter(path => !existsSync(path)),
    [],
  );
}

test('the project and scheme reference only objects that the project defines', () => {
  const definedIds = Object.values(objects).flatMap(Object.keys);
  const referencedIds = [PROJECT_PATH, SCHEME_PATH].flatMap(path =>
    readText(path).match(/\b[\dA-F]{24}\b/g),
  );
  assert.deepEqual(
    referencedIds.filter(id => !definedIds.includes(id)),
    [],
  );
});

test('the project names files that exist', () => {
  assertFilesExist(
    listObjects('PBXFileReference')
      .filter(
        ({sourceTree, path}) =>
          sourceTree === '"<group>"' && !path.includes('Pods-Finalka'),
      )
      .map(({path}) => resolveProjectPath(path)),
  );
});

test('the build settings name files that exist', () => {
  assertFilesExist(
    listObjects('XCBuildConfiguration')
      .flatMap(({buildSettings}) => [
        buildSettings.INFOPLIST_FILE,
        buildSettings.CODE_SIGN_ENTITLEMENTS,
        buildSettings.SWIFT_OBJC_BRIDGING_HEADER,
      ])
      .filter(Boolean)
      .map(resolveProjectPath),
  );
});

test('the debug entry point exists', () => {
  assertFilesExist(
    listObjects('XCBuildConfiguration').flatMap(
      ({buildSettings}) => buildSettings.ENTRY_FILE ?? [],
    ),
  );
});

test('every font is registered and copied into the app', () => {
  const fontNames = listFiles(FONT_DIRECTORY, '.ttf').map(path =>
    basename(path),
  );
  const resources = listObjects('PBXResourcesBuildPhase')[0].files.map(
    ({comment}) => comment,
  );
  assert.deepEqual(infoPlist.UIAppFonts, fontNames);
  assert.deepEqual(
    fontNames.filter(name => !resources.includes(`${name} in Resources`)),
    [],
  );
});

for (const language of ['en', 'ru']) {
  test(`the name and every permission prompt have a text in ${language}`, () => {
    const promptKeys = Object.keys(infoPlist).filter(key =>
      key.endsWith('UsageDescription'),
    );
    const translatedKeys = readText(
      `ios/Finalka/${language}.lproj/InfoPlist.strings`,
    )
      .trim()
      .split('\n')
      .map(line => /^"(\w+)" = "[^"]+";$/.exec(line)?.[1]);
    assert.deepEqual(translatedKeys, ['CFBundleDisplayName', ...promptKeys]);
  });
}

test("the entitlements associate the server's host", () => {
  assert.deepEqual(
    readPlist('Finalka.entitlements')['com.apple.developer.associated-domains'],
    ['applinks:$(SERVER_HOST)'],
  );
});

test('the privacy manifest declares no tracking', () => {
  assert.equal(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
});

test('the asset catalog names images that exist', () => {
  assertFilesExist(
    listFiles(ASSET_DIRECTORY, 'Contents.json').flatMap(path =>
      (readJson(path).images ?? []).map(({filename}) =>
        join(dirname(path), filename),
      ),
    ),
  );
});

test('the app icon is 1024 px and opaque', async () => {
  const {width, height, hasAlpha} = await sharp(
    `${ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
  ).metadata();
  assert.deepEqual(
    {width, height, hasAlpha},
    {width: 1024, height: 1024, hasAlpha: false},
  );
});

test('the launch screen names assets that exist', () => {
  const [resources] = readXml(
    `ios/Finalka/${infoPlist.UILaunchStoryboardName}.storyboard`,
  ).document[0].resources;
  assertFilesExist([
    ...resources.image.map(({name}) => `${ASSET_DIRECTORY}/${name}.imageset`),
    ...resources.namedColor.map(
      ({name}) => `${ASSET_DIRECTORY}/${name}.colorset`,
    ),
  ]);
});
