import sharp from 'sharp';
import {getLastCode, getWrongCode} from '../support/codes';
import {
  createClub,
  createTournament,
  createUser,
  registerPlayer,
} from '../support/factories';
import {getButton, readStorage} from '../support/page';
import {expect, test} from './fixtures';

const PHONE_NUMBER = '8 (912) 345-67-89';

const getCodeField = page =>
  page.getByRole('textbox', {name: 'Code', exact: true});

/** Returns the code that the server sent. */
async function submitContact(page, server, contact) {
  await page.getByRole('textbox', {name: 'Phone or e-mail'}).fill(contact);
  await getButton(page, 'Get code').click();
  await expect(getCodeField(page)).toBeFocused();
  return getLastCode(server, contact);
}

async function verifyContact(page, server, contact) {
  await getCodeField(page).fill(await submitContact(page, server, contact));
}

async function finishSetup(page) {
  await page.getByRole('textbox', {name: 'Display name'}).fill('Северный Лис');
  await getButton(page, /^Home city/).click();
  await page.getByRole('dialog').locator('input').fill('казань');
  await page.getByRole('radio', {name: /^Казань/}).click();
  await page.getByRole('checkbox', {name: '18 or older'}).click();
  await page.getByRole('checkbox', {name: 'personal data'}).click();
  await getButton(page, 'Continue').click();
}

test('acceptance 1: a new phone number signs in, finishes setup and sees the empty schedule', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);
  await verifyContact(page, server, PHONE_NUMBER);
  await finishSetup(page);
  await expect(
    page.getByRole('heading', {name: 'Tournaments', exact: true}),
  ).toBeVisible();
  await expect(page.getByText('No tournaments match')).toBeVisible();
});

test('a link survives sign-in, a reload and setup', async ({
  server,
  openApp,
}) => {
  const tournament = await createTournament(server, await createClub(server));
  const page = await openApp(null, `/tournaments/${tournament.id}`);
  await verifyContact(page, server, 'Lis@Finalka.test');
  await expect(
    page.getByRole('heading', {name: 'Profile setup'}),
  ).toBeVisible();
  await page.reload();
  await finishSetup(page);
  await expect(getButton(page, 'Register')).toBeVisible();
  await expect(page).toHaveURL(`/tournaments/${tournament.id}`);
});

test('a wrong code shows an inline error, and a resent, pasted code signs in', async ({
  server,
  openApp,
}) => {
  const {contact} = await createUser(server);
  const page = await openApp(null);
  await page.clock.install();
  await getCodeField(page).fill(
    getWrongCode(await submitContact(page, server, contact)),
  );
  await expect(page.getByRole('alert')).toHaveText('Wrong code. Tries left: 4');
  await expect(page.getByText(/^Send again in \d+/)).toBeVisible();

  server.clock.advance(60_000);
  await page.clock.fastForward(60_000);
  await getButton(page, 'Send again').click();
  await expect(page.getByText(/^Send again in \d+/)).toBeVisible();
  await page.keyboard.insertText(server.mailer.messages.at(-1).subject);
  await expect(
    page.getByRole('heading', {name: 'Tournaments', exact: true}),
  ).toBeVisible();
});

test('a request that gets no response shows progress, then "No connection"', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await page.route('**/auth/code', () => {});
  await page.getByRole('textbox').fill(PHONE_NUMBER);
  await getButton(page, 'Get code').click();
  await expect(getButton(page, 'Get code')).toHaveAttribute(
    'aria-busy',
    'true',
  );
  await expect(page.getByRole('alert')).toHaveText('No connection', {
    timeout: 25_000,
  });
  await expect(page.getByRole('textbox')).toHaveValue(PHONE_NUMBER);
});

test.describe('without an SMS sender', () => {
  test.use({serverOptions: {smsSender: null}});

  test('sign-in offers e-mail only', async ({openApp}) => {
    const page = await openApp(null);
    await page
      .getByRole('textbox', {name: 'E-mail', exact: true})
      .fill(PHONE_NUMBER);
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toHaveText(
      'Enter an e-mail such as name@example.ru',
    );
  });
});

test('an edited name and photo show on the profile', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createUser(server), '/profile');
  const buffer = await sharp({
    create: {width: 800, height: 600, channels: 3, background: 'teal'},
  })
    .png()
    .toBuffer();
  await getButton(page, 'Edit profile').click();
  await page.getByRole('textbox', {name: 'Display name'}).fill('Дама Пик');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photo').click();
  await (
    await fileChooser
  ).setFiles({name: 'me.png', mimeType: 'image/png', buffer});
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', {name: 'Дама Пик'})).toBeVisible();
  await expect(page.locator('img[src*="/photos/"]').first()).toHaveJSProperty(
    'naturalWidth',
    320,
  );
});

test('an alert toggle survives a reload and reaches the account', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const page = await openApp(user, '/profile');
  const toggle = page.getByRole('switch', {name: 'Final table'});
  await toggle.click();
  await expect
    .poll(() => user.call('getMe'))
    .toMatchObject({notifyFinalTable: false});

  await page.reload();
  await expect(toggle).not.toBeChecked();
});

test('the theme and language survive a reload and reach the account', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const page = await openApp(user, '/settings');
  await getButton(page, /^Theme/).click();
  await page.getByRole('radio', {name: 'Dark'}).click();
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', {name: 'Русский'}).click();
  await expect.poll(() => user.call('getMe')).toMatchObject({language: 'ru'});

  await page.reload();
  await expect(page.getByRole('heading', {name: 'Настройки'})).toHaveCSS(
    'color',
    'rgb(255, 255, 255)',
  );
});

test("the account's language follows the device", async ({server, openApp}) => {
  const user = await createUser(server, {language: 'en'});
  await openApp(user, '/', {locale: 'ru-RU'});
  await expect.poll(() => user.call('getMe')).toMatchObject({language: 'ru'});
});

test("a second contact is added, unless it is another account's", async ({
  server,
  openApp,
}) => {
  const otherUser = await createUser(server);
  const page = await openApp(await createUser(server), '/settings');
  await getButton(page, /^Add a second contact/).click();
  await verifyContact(page, server, otherUser.contact);
  await expect(page.getByRole('alert')).toHaveText(
    'This contact belongs to another account',
  );

  await getButton(page, 'Change').click();
  await verifyContact(page, server, PHONE_NUMBER);
  await expect(getButton(page, 'Remove +7 912 345-67-89')).toBeVisible();
});

test('signing out offline clears the device at once and revokes the session later', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const {token} = await registerPlayer(
    user,
    await createTournament(server, await createClub(server)),
  );
  const secrets = [token, user.contact, user.refreshToken];
  const page = await openApp(user, '/profile');
  const findStoredSecrets = async () => {
    const storage = await readStorage(page);
    return secrets.filter(secret => storage.includes(secret));
  };
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect.poll(findStoredSecrets).toEqual(secrets);

  await page.context().setOffline(true);
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Get code')).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect.poll(findStoredSecrets).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(async () => (await user.request('getMe')).status).toBe(401);
});

test('after deleting the account, its contact starts a new one', async ({
  server,
  openApp,
}) => {
  const user = await createUser(server);
  const page = await openApp(user, '/profile');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete permanently').click();
  await expect(page.getByText('Account deleted')).toBeVisible();
  await verifyContact(page, server, user.contact);
  await expect(
    page.getByRole('heading', {name: 'Profile setup'}),
  ).toBeVisible();
});
