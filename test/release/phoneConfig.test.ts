import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {after, test} from 'node:test';

const directory = mkdtempSync(join(tmpdir(), 'finalka-phone-config-'));
after(() => rmSync(directory, {recursive: true}));

const runCheck = (...args: string[]) =>
  spawnSync('node', ['scripts/checkPhoneConfig.mjs', ...args], {
    encoding: 'utf8',
  });

function checkReleaseConfig(configText: string) {
  const configPath = join(directory, '.env.phone');
  writeFileSync(configPath, configText);
  return runCheck(configPath, '--release');
}

test('a debug build accepts the example config', () => {
  assert.equal(runCheck('.env.phone.example').status, 0);
});

test('a release accepts HTTPS and prints the host for share links', () => {
  const {status, stdout} = checkReleaseConfig(
    'SERVER_URL="https://finalka.example:8443/"',
  );
  assert.deepEqual({status, stdout}, {status: 0, stdout: 'finalka.example\n'});
});

test('a missing config file fails the build', () => {
  const {status, stderr} = runCheck(join(directory, 'missing'));
  assert.equal(status, 1);
  assert.match(stderr, /Copy \.env\.phone\.example/);
});

const INVALID_CONFIGS = [
  ['HTTP', 'SERVER_URL=http://finalka.example', /SERVER_URL must use HTTPS/],
  ['an unset URL', 'GOOGLE_MAPS_API_KEY=', /SERVER_URL must be/],
  [
    'a URL without a scheme',
    'SERVER_URL=finalka.example',
    /SERVER_URL must be/,
  ],
  [
    'a URL with a path',
    'SERVER_URL=https://finalka.example/api',
    /SERVER_URL must be/,
  ],
  [
    'a trailing comment',
    'SERVER_URL=https://finalka.example # main',
    /own line/,
  ],
  [
    'a server secret',
    'SERVER_URL=https://finalka.example\nJWT_SECRET=x',
    /unknown setting JWT_SECRET/,
  ],
] as const;

for (const [name, configText, expectedError] of INVALID_CONFIGS) {
  test(`a release rejects ${name}`, () => {
    const {status, stderr} = checkReleaseConfig(configText);
    assert.equal(status, 1);
    assert.match(stderr, expectedError);
  });
}
