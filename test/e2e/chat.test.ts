import {HOUR_MS} from '@finalka/domain/common/duration';
import {createChatMember, postMessages} from '../support/chat';
import {createClub, createUser, getModerator} from '../support/factories';
import {getButton} from '../support/page';
import {expect, startWebServer, test} from './fixtures';

test.use({serverOptions: {environment: {CHAT_MESSAGES_PER_MINUTE: '200'}}});

const createTexts = count =>
  Array.from({length: count}, (_, index) => `Text ${index + 1}`);
const getChatPath = club => `/clubs/${club.id}/chat`;
const getBubble = (page, text) =>
  page.getByRole('log').getByText(text, {exact: true});

async function sendText(page, text) {
  await page.getByRole('textbox', {name: 'Message'}).fill(text);
  await getButton(page, 'Send').click();
}

// Recycled rows are not in document order, so they are sorted by position.
function readMessageTexts(page) {
  return getBubble(page, /^Text \d+$/).evaluateAll(elements =>
    elements
      .sort(
        (a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top,
      )
      .map(element => element.textContent),
  );
}

test('two browsers on two servers end with identical histories after a restart', async ({
  server,
  openApp,
}) => {
  const club = await createClub(server);
  const serverOptions = {
    databaseUrl: server.databaseUrl,
    clock: server.clock,
    runsJobs: false,
  };
  let secondServer = await startWebServer(serverOptions);
  try {
    const firstPage = await openApp(club.admin, getChatPath(club));
    const secondPage = await openApp(
      await createChatMember(server, club),
      getChatPath(club),
      {serverUrl: secondServer.url},
    );
    await sendText(firstPage, 'Text 1');
    await expect(getBubble(secondPage, 'Text 1')).toBeVisible();
    await sendText(secondPage, 'Text 2');
    await expect(getBubble(firstPage, 'Text 2')).toBeVisible();

    await secondServer.close();
    await expect(secondPage.getByText('Reconnecting')).toBeVisible();
    await sendText(firstPage, 'Text 3');
    await sendText(secondPage, 'Text 4');
    await expect(secondPage.getByText('Not sent. No connection')).toBeVisible();

    // The access tokens expire during the outage.
    server.clock.advance(HOUR_MS);
    secondServer = await startWebServer({
      ...serverOptions,
      environment: {PORT: new URL(secondServer.url).port},
    });
    await expect(secondPage.getByText('Reconnecting')).toBeHidden();
    await expect(getBubble(secondPage, 'Text 3')).toBeVisible();
    await getButton(secondPage, 'Retry').click();

    for (const page of [firstPage, secondPage]) {
      await expect
        .poll(() => readMessageTexts(page))
        .toEqual(['Text 1', 'Text 2', 'Text 3', 'Text 4']);
    }
  } finally {
    await secondServer.close();
  }
});

test('a visitor reads, joins, and gets markup and emoji back as typed', async ({
  server,
  openApp,
}) => {
  const club = await createClub(server);
  await postMessages(server, club, club.admin, ['Welcome']);
  const page = await openApp(await createUser(server), getChatPath(club));
  await expect(getBubble(page, 'Welcome')).toBeVisible();
  await expect(page.getByText('Read-only')).toBeVisible();

  await getButton(page, 'Add to favourites and join').click();
  const text = '<b>A♠K♥</b> &amp; <img src=x> {{name}} 👨‍👩‍👧🎉';
  await sendText(page, text);
  await expect(page.getByRole('img', {name: 'Sent'})).toBeVisible();
  await expect(getBubble(page, text)).toBeVisible();
});

test('a reported message is hidden live and then restored', async ({
  server,
  openApp,
}) => {
  const club = await createClub(server);
  await postMessages(server, club, await createChatMember(server, club), [
    'Cash game tonight',
  ]);
  const chatPage = await openApp(club.admin, getChatPath(club));
  await getBubble(chatPage, 'Cash game tonight').hover();
  await chatPage.mouse.down();
  await expect(getButton(chatPage, 'Report')).toBeVisible();
  await chatPage.mouse.up();
  await getButton(chatPage, 'Report').click();
  await getButton(chatPage, 'Playing for money').click();
  await expect(chatPage.getByText('Report sent').first()).toBeVisible();

  const moderatorPage = await openApp(
    await getModerator(server),
    '/moderation/reports',
  );
  await getButton(moderatorPage, 'Hide').click();
  await expect(getBubble(chatPage, 'Hidden by a moderator')).toBeVisible();
  await expect(getBubble(chatPage, 'Cash game tonight')).toBeHidden();

  await moderatorPage.getByRole('tab', {name: 'Resolved'}).click();
  await getButton(moderatorPage, 'Restore').click();
  await expect(getBubble(chatPage, 'Cash game tonight')).toBeVisible();
});

test('a player blocks a sender from the keyboard, then unblocks them', async ({
  server,
  openApp,
}) => {
  const club = await createClub(server);
  await postMessages(
    server,
    club,
    await createChatMember(server, club, {displayName: 'Boris'}),
    ['Noise'],
  );
  const page = await openApp(club.admin, getChatPath(club));
  await page.getByRole('button', {name: 'Noise'}).press('Enter');
  await getButton(page, 'Block').click();
  await getButton(
    page.getByRole('dialog', {name: 'Block this player?'}),
    'Block',
  ).click();
  await expect(page.getByText('No messages yet')).toBeVisible();

  // A closing sheet still traps the focus.
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Chat rules').press('Enter');
  await getButton(page, 'Blocked players').click();
  await getButton(page, 'Unblock: Boris').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await page.goBack();
  await expect(getBubble(page, 'Noise')).toBeVisible();
});

test('a long history opens at its end and pages back to its start', async ({
  server,
  openApp,
}) => {
  const club = await createClub(server);
  await postMessages(server, club, club.admin, createTexts(120));
  const page = await openApp(
    await createChatMember(server, club),
    getChatPath(club),
  );
  await expect(getBubble(page, 'Text 120')).toBeInViewport();

  // An on-screen keyboard takes this much of the window.
  await page.setViewportSize({width: 390, height: 480});
  await expect(getBubble(page, 'Text 120')).toBeInViewport();

  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getBubble(page, 'Text 1')).toBeInViewport({timeout: 200});
  }).toPass({intervals: [50]});
  expect((await readMessageTexts(page)).length).toBeLessThan(60);

  await getButton(page, 'Go to the latest message').click();
  await expect(getBubble(page, 'Text 120')).toBeInViewport();
});

test('the list follows its end through a burst, and through a gap of several pages', async ({
  server,
  openApp,
}) => {
  const club = await createClub(server);
  await postMessages(server, club, club.admin, ['Welcome']);
  const page = await openApp(
    await createChatMember(server, club),
    getChatPath(club),
  );
  await getButton(page, club.admin.displayName).press('Enter');
  await expect(
    page.getByRole('heading', {name: club.admin.displayName}),
  ).toBeVisible();
  await postMessages(server, club, club.admin, createTexts(120));
  await page.goBack();
  await expect(getBubble(page, 'Text 120')).toBeInViewport();

  await postMessages(server, club, club.admin, ['Long '.repeat(150), 'Last']);
  await expect(getBubble(page, 'Last')).toBeInViewport();
});

test("the club's unread count clears once its chat is read", async ({
  server,
  openApp,
}) => {
  const club = await createClub(server);
  await postMessages(server, club, club.admin, ['Text 1', 'Text 2']);
  const page = await openApp(
    await createChatMember(server, club),
    `/clubs/${club.id}`,
  );
  await getButton(page, 'Chat · 2').click();
  await expect(getBubble(page, 'Text 2')).toBeVisible();
  await page.goBack();
  await expect(getButton(page, 'Chat')).toBeVisible();
});

test('a moderator finds a player by name and bans them from an open chat', async ({
  server,
  openApp,
}) => {
  const club = await createClub(server);
  const member = await createChatMember(server, club, {
    displayName: 'Пётр Ёлкин',
  });
  const chatPage = await openApp(member, getChatPath(club));
  const moderatorPage = await openApp(
    await getModerator(server),
    '/moderation/users',
  );
  await moderatorPage.getByLabel('Name or user ID').fill('елкин');
  await getButton(moderatorPage, /Пётр Ёлкин/).click();
  await getButton(moderatorPage, 'Ban from posting').click();
  await getButton(
    moderatorPage.getByRole('dialog', {name: 'Ban from posting?'}),
    'Ban from posting',
  ).click();
  await expect(
    chatPage.getByText('A moderator has banned you from posting'),
  ).toBeVisible();
});
