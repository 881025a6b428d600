// Follows docs/operating.md: install the build, run a first tournament, back up and restore.
import {addDays, toClubTime} from '@finalka/domain/common/clubTime';
import {HOUR_MS} from '@finalka/domain/common/duration';
import {chromium} from '@playwright/test';
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {cpSync, existsSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, test} from 'node:test';
import {createLaunchOptions} from '../../dev/chromium';
import {createAppContext} from '../../dev/createAppContext';
import {MODERATOR_CONTACT} from '../../dev/environment';
import {createNetwork} from '../../dev/faults/network';
import {signUp} from '../../dev/faults/people';
import {startMailbox} from '../../dev/mailbox';
import {startServerProcess} from '../../dev/serverProcess';
import {pressButton} from '../support/page';
import {createTestClient} from '../support/testClient';
import {createTestDatabase} from '../support/testServer';

const installDirectory = mkdtempSync(path.join(tmpdir(), 'finalka-'));
const database = await createTestDatabase();
const restoredDatabase = await createTestDatabase();
const mailbox = await startMailbox();
const browser = await chromium.launch(createLaunchOptions());
const browserErrors = [];
let server, moderator, admin, player, apiPlayers;

after(async () => {
  await browser.close();
  await server?.stop();
  mailbox.stop();
  await Promise.all([database.drop(), restoredDatabase.drop()]);
  rmSync(installDirectory, {recursive: true});
});

const runCommand = (command: string, ...commandArguments: string[]) =>
  execFileSync(command, commandArguments, {
    cwd: installDirectory,
    encoding: 'utf8',
  });
const startInstalledServer = (databaseUrl: string) =>
  startServerProcess([path.join(installDirectory, 'server/main.js')], {
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.url,
  });
const openTab = (page, name) => page.getByRole('tab', {name}).click();
const fillField = (page, name, text) =>
  page.getByRole('textbox', {name}).fill(text);

async function signUpInBrowser(contact: string, displayName: string) {
  const page = await (
    await createAppContext(browser, server.url, null)
  ).newPage();
  page.on('pageerror', error => browserErrors.push(error.message));
  page.on('console', message => {
    if (message.text().includes('Content Security Policy')) {
      browserErrors.push(message.text());
    }
  });
  await page.goto('/');
  await fillField(page, 'E-mail', contact);
  await pressButton(page, 'Get code');
  await page.getByRole('textbox', {name: /^Code$/}).waitFor();
  await fillField(page, /^Code$/, mailbox.getLastCode(contact));
  await fillField(page, 'Display name', displayName);
  await pressButton(page, /^Home city/);
  await page.getByRole('radio', {name: /^Казань/}).click();
  await page.getByRole('checkbox', {name: '18 or older'}).click();
  await page.getByRole('checkbox', {name: 'personal data'}).click();
  await pressButton(page, 'Continue');
  return page;
}

/** `day` is at most a month from the field's value. */
async function pickDate(page, fieldName, day: string) {
  await pressButton(page, fieldName);
  const monthName = await page
    .getByRole('dialog')
    .getByRole('heading', {level: 3})
    .textContent();
  const shownMonth = new Date(`1 ${monthName} UTC`).toISOString().slice(0, 7);
  if (!day.startsWith(shownMonth)) {
    await pressButton(page, day < shownMonth ? 'Previous month' : 'Next month');
  }
  await page
    .getByRole('dialog')
    .getByText(String(Number(day.slice(8))), {exact: true})
    .click();
  await pressButton(page, 'Done');
}

async function listStandings(serverUrl: string) {
  const client = createTestClient(serverUrl, apiPlayers[0].getAccessToken);
  const [season] = (await client.call('listSeasons')).items;
  return (await client.call('listStandings', {params: {id: season.id}})).items;
}

test('the build starts outside the checkout with its production dependencies alone', async () => {
  cpSync('dist', installDirectory, {recursive: true});
  runCommand('npm', 'install', '--omit=dev', '--prefer-offline', '--no-audit');
  server = await startInstalledServer(database.url);
  const isInstalled = name =>
    existsSync(path.join(installDirectory, 'node_modules', name));
  assert.deepEqual(
    ['fastify', 'react-native', 'tsx', 'esbuild'].filter(isInstalled),
    ['fastify'],
  );
});

test('a new database has no demo data', () => {
  const query =
    'select id from users union all select id from clubs union all select id from seasons';
  assert.equal(
    runCommand(
      'psql',
      '--tuples-only',
      '--no-align',
      '--command',
      query,
      database.url,
    ),
    '',
  );
});

test('the moderator signs in by e-mail and creates a season', async () => {
  moderator = await signUpInBrowser(MODERATOR_CONTACT, 'Вера');
  await openTab(moderator, 'Profile');
  await pressButton(moderator, /^Seasons/);
  await pressButton(moderator, 'New season');
  await fillField(moderator, 'Name', 'First season');
  await pickDate(
    moderator,
    /^End date/,
    addDays(toClubTime(new Date(), 'Europe/Moscow').day, 20),
  );
  await pressButton(moderator, 'Create season');
  await moderator
    .getByRole('button', {name: /First season.*Active|Active.*First season/})
    .waitFor();
});

test('a club is requested, approved and given an admin', async () => {
  admin = await signUpInBrowser('owner@finalka.test', 'Марат');
  await openTab(admin, 'Clubs');
  await admin.getByRole('button', {name: 'Add a club'}).first().click();
  await fillField(admin, 'Name', 'Button');
  await fillField(admin, 'Address', 'ул. Баумана, 12');
  await fillField(admin, 'Opening hours', '18:00–02:00');
  await fillField(admin, 'Coordinates', '55.79, 49.11');
  await pressButton(admin, 'Send request');
  await admin.getByText('Under review').waitFor();

  await pressButton(moderator, 'Back');
  await pressButton(moderator, /^Clubs queue/);
  await pressButton(moderator, /Button/);
  await pressButton(moderator, 'Approve');
  await pressButton(moderator, 'Make admin');
  await moderator.getByRole('button', {name: /^Remove admin/}).waitFor();
  await moderator.close();
});

test('the admin publishes a tournament, and six players register', async () => {
  const start = toClubTime(new Date(Date.now() + 2 * HOUR_MS), 'Europe/Moscow');
  await admin.reload();
  await pressButton(admin, 'My club tournaments');
  await pressButton(admin, 'Create tournament');
  await fillField(admin, 'Title', 'Opening night');
  await pickDate(admin, /^Date/, start.day);
  await pressButton(admin, /^Start/);
  await admin
    .getByRole('group', {name: 'Hours'})
    .getByText(start.time.slice(0, 2))
    .click();
  await pressButton(admin, 'Done');
  await fillField(admin, 'Capacity', '6');
  await fillField(admin, 'Buy-in', '1000');
  await pressButton(admin, 'Publish');
  await admin.getByRole('button', {name: /Opening night/}).waitFor();

  player = await signUpInBrowser('fox@finalka.test', 'Северный Лис');
  await pressButton(player, /Opening night/);
  await pressButton(player, 'Register');
  const network = createNetwork([server.url]);
  apiPlayers = await Promise.all(
    [6, 5, 4, 3, 2].map(place =>
      signUp(network, mailbox, `player${place}@finalka.test`),
    ),
  );
  const params = {id: player.url().split('/').at(-1)};
  await Promise.all(apiPlayers.map(({call}) => call('register', {params})));
  await player.getByRole('main').getByText('6 of 6').waitFor();
});

test('the admin checks the players in and finishes the tournament', async () => {
  await pressButton(admin, /Opening night/);
  await pressButton(admin, 'Live control');
  await pressButton(admin, 'Absent 6');
  const eliminatedNames = apiPlayers.map(({contact}) => contact.split('@')[0]);
  for (const name of ['Северный Лис', ...eliminatedNames]) {
    await pressButton(admin, `Check in: ${name}`);
  }
  await pressButton(admin, 'In play 6');
  for (const name of eliminatedNames) {
    await pressButton(admin, `Out: ${name}`);
  }
  await pressButton(admin, 'Finish the tournament');
  await pressButton(admin, 'Finish and publish');
  await admin.getByText('The tournament is finished.').waitFor();

  const standings = await listStandings(server.url);
  assert.deepEqual(
    standings.map(({displayName, points}) => `${displayName} ${points}`),
    [
      'Северный Лис 130',
      'player2 83',
      'player3 67',
      'player4 50',
      'player5 33',
      'player6 17',
    ],
  );
});

test('the browser reported no error or content policy violation', () => {
  assert.deepEqual(browserErrors, []);
});

test('the server printed no warning or error', () => {
  const lines = server.getOutput().trim().split('\n');
  assert.deepEqual(
    lines.filter(line => !line.startsWith('{"level":30,')),
    [],
  );
});

test('a restored dump serves the same standings', async t => {
  runCommand('pg_dump', '--format=custom', '--file=finalka.dump', database.url);
  runCommand(
    'pg_restore',
    '--no-owner',
    '--single-transaction',
    `--dbname=${restoredDatabase.url}`,
    'finalka.dump',
  );
  const restoredServer = await startInstalledServer(restoredDatabase.url);
  t.after(() => restoredServer.stop());

  const restoredStandings = await listStandings(restoredServer.url);
  assert.equal(restoredStandings.length, 6);
  assert.deepEqual(restoredStandings, await listStandings(server.url));
});
