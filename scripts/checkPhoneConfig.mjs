// Validates the phone build settings and prints the server's host name.
// Gradle, CocoaPods and Xcode run it with plain Node:
//   node scripts/checkPhoneConfig.mjs [--release] FILE
import {existsSync, readFileSync} from 'node:fs';
import {parseArgs, parseEnv} from 'node:util';

const SETTING_NAMES = ['SERVER_URL', 'GOOGLE_MAPS_API_KEY'];
const ORIGIN_PATTERN = /^https?:\/\/[a-z\d.-]+(:\d+)?\/?$/;

const {
  values: {release: isRelease},
  positionals: [configPath],
} = parseArgs({options: {release: {type: 'boolean'}}, allowPositionals: true});

/** @param {string} message */
function failBuild(message) {
  // Xcode lists lines that start with "error:" as build errors.
  console.error(`error: ${configPath}: ${message}`);
  process.exit(1);
}

if (!existsSync(configPath)) {
  failBuild('file not found. Copy .env.phone.example to .env.phone.');
}

const configText = readFileSync(configPath, 'utf8');
const settings = parseEnv(configText);
const serverUrl = settings.SERVER_URL ?? '';

// react-native-config would read a trailing comment as part of the value.
if (/^\w+\s*=.*#/m.test(configText)) {
  failBuild('a comment must be on its own line.');
}
for (const name of Object.keys(settings)) {
  if (!SETTING_NAMES.includes(name)) {
    failBuild(`unknown setting ${name}. Every value here ships in the app.`);
  }
}
if (!ORIGIN_PATTERN.test(serverUrl)) {
  failBuild(
    `SERVER_URL must be a lowercase ASCII origin such as https://finalka.example (Punycode for a Cyrillic domain), got "${serverUrl}".`,
  );
}
if (isRelease && !serverUrl.startsWith('https://')) {
  failBuild(`SERVER_URL must use HTTPS in a release, got "${serverUrl}".`);
}

console.log(new URL(serverUrl).hostname);
