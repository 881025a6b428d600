import {MINUTE_MS} from '@finalka/domain/common/duration';
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, describe, test} from 'node:test';
import {
  createChatMember,
  joinChat,
  postMessages,
} from '../../../test/support/chat';
import {
  createClub,
  createUser,
  createUsers,
  getModerator,
} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/testServer';

const server = await startTestServer();
const moderator = await getModerator(server);
after(() => server.close());

async function createReportedMessage() {
  const club = await createClub(server);
  const author = await createChatMember(server, club);
  await postMessages(server, club, club.admin, [
    'Far before',
    'Two before',
    'One before',
  ]);
  const [message] = await postMessages(server, club, author, [
    'Reported',
    'One after',
  ]);
  const content = {kind: 'message', contentId: message.id};
  server.clock.advance(MINUTE_MS);
  await club.admin.call('reportContent', {body: {...content, reason: 'spam'}});
  return {club, author, content};
}

async function findReportCase({contentId}, status = 'open') {
  const {items} = await moderator.call('listReportCases', {
    query: {status, limit: 100},
  });
  return items.find(reportCase => reportCase.contentId === contentId);
}

const setHidden = (content, hidden) =>
  moderator.call('setContentHidden', {body: {...content, hidden}});

describe('reports', () => {
  test('the queue shows a reported message between its neighbours', async () => {
    const {author, content} = await createReportedMessage();
    const reportCase = await findReportCase(content);
    assert.equal(reportCase.author.displayName, author.displayName);
    assert.deepEqual(
      [
        ...reportCase.messagesBefore,
        reportCase,
        ...reportCase.messagesAfter,
      ].map(({text}) => text),
      ['Two before', 'One before', 'Reported', 'One after'],
    );
  });

  test('each reporter counts once', async () => {
    const {club, content} = await createReportedMessage();
    const reporter = await createUser(server);
    await Promise.all(
      [club.admin, reporter, reporter].map(user =>
        user.call('reportContent', {body: {...content, reason: 'abuse'}}),
      ),
    );
    const {reportCount, reasons} = await findReportCase(content);
    assert.deepEqual(
      {reportCount, reasons},
      {reportCount: 2, reasons: ['abuse', 'spam']},
    );
  });

  test('only a new reporter reopens a dismissed case', async () => {
    const {club, content} = await createReportedMessage();
    await moderator.call('dismissReports', {params: {id: content.contentId}});
    await club.admin.call('reportContent', {body: content});
    assert.equal(await findReportCase(content), undefined);
    await (await createUser(server)).call('reportContent', {body: content});
    assert.equal((await findReportCase(content)).status, 'open');
  });

  test("a report of one's own or of missing content is rejected", async () => {
    const {author, content} = await createReportedMessage();
    await assert.rejects(author.call('reportContent', {body: content}), {
      code: 'cannot_report_self',
    });
    await assert.rejects(
      author.call('reportContent', {
        body: {kind: 'review', contentId: randomUUID()},
      }),
      {code: 'content_not_found'},
    );
  });

  test('the open queue pages oldest first', async () => {
    const {items} = await moderator.call('listReportCases');
    const firstPage = await moderator.call('listReportCases', {
      query: {limit: 1},
    });
    const rest = await moderator.call('listReportCases', {
      query: {cursor: firstPage.nextCursor},
    });
    assert.deepEqual([...firstPage.items, ...rest.items], items);
    assert.ok(items[0].statusChangedAt < items[1].statusChangedAt);
  });
});

describe('hiding', () => {
  test('hiding and restoring reach an open chat', async () => {
    const {club, content} = await createReportedMessage();
    const chat = await joinChat(server, club, club.admin);
    await setHidden(content, true);
    await setHidden(content, false);
    const frames = [
      await chat.receive('message_changed'),
      await chat.receive('message_changed'),
    ];
    assert.deepEqual(
      frames.map(({state, text, revision}) => [state, text, revision]),
      [
        ['hidden', '', 1],
        ['visible', 'Reported', 2],
      ],
    );
  });

  test("the history withholds a hidden message's text", async () => {
    const {club, author, content} = await createReportedMessage();
    await setHidden(content, true);
    const history = await author.call('listMessages', {
      params: {id: club.chatChannelId},
    });
    assert.doesNotMatch(JSON.stringify(history), /Reported/);
  });

  test('hiding resolves the case', async () => {
    const {content} = await createReportedMessage();
    await setHidden(content, true);
    assert.equal((await findReportCase(content, 'resolved')).hidden, true);
  });
});

describe('reviews', () => {
  async function createReportedReview() {
    const [club, author] = await Promise.all([
      createClub(server),
      createUser(server),
    ]);
    const params = {id: club.id};
    const review = await author.call('saveReview', {
      params,
      body: {stars: 1, text: 'A reported review'},
    });
    const content = {kind: 'review', contentId: review.id};
    await club.admin.call('reportContent', {body: content});
    return {params, author, content};
  }

  test("hiding a reported review takes it out of the club's rating", async () => {
    const {params, content} = await createReportedReview();
    assert.equal((await findReportCase(content)).stars, 1);
    await setHidden(content, true);
    assert.equal((await moderator.call('getClub', {params})).reviewCount, 0);
  });

  test('a deleted review leaves the queue', async () => {
    const {params, author, content} = await createReportedReview();
    await author.call('deleteReview', {params});
    assert.equal(await findReportCase(content), undefined);
  });
});

describe('bans', () => {
  test('a ban stops an open socket from sending until it is lifted', async () => {
    const club = await createClub(server);
    const member = await createChatMember(server, club);
    const chat = await joinChat(server, club, member, {allowsReadOnly: true});
    await moderator.call('banUser', {params: {id: member.id}});
    assert.equal((await chat.receive('refused')).code, 'posting_banned');
    chat.sendText('Banned');
    assert.equal((await chat.receive('error')).code, 'posting_banned');
    await moderator.call('unbanUser', {params: {id: member.id}});
    await chat.receive('joined');
    chat.sendText('Back');
    assert.equal((await chat.receive('message')).text, 'Back');
  });

  test('a moderator cannot be banned', async () => {
    await assert.rejects(
      moderator.call('banUser', {params: {id: moderator.id}}),
      {code: 'cannot_ban_moderator'},
    );
  });
});

describe('blocks', () => {
  test('a block is listed once, until it is removed', async () => {
    const [user, blocked] = await createUsers(server, 2);
    const params = {id: blocked.id};
    await user.call('blockUser', {params});
    await user.call('blockUser', {params});
    assert.deepEqual((await user.call('listBlockedUsers')).items, [
      {userId: blocked.id, displayName: blocked.displayName, photoUrl: null},
    ]);
    await user.call('unblockUser', {params});
    assert.deepEqual((await user.call('listBlockedUsers')).items, []);
  });

  test('blocking oneself or an unknown user is rejected', async () => {
    const user = await createUser(server);
    await assert.rejects(user.call('blockUser', {params: {id: user.id}}), {
      code: 'cannot_block_self',
    });
    await assert.rejects(user.call('blockUser', {params: {id: randomUUID()}}), {
      code: 'user_not_found',
    });
  });
});

describe('user search', () => {
  const searchIds = async searchText =>
    (await moderator.call('searchUsers', {query: {q: searchText}})).items.map(
      user => user.userId,
    );

  test('finds a user by id, or by word beginnings in any case, order and spelling of ё', async () => {
    const user = await createUser(server, {displayName: "Пётр О'Нил-Ёлкин"});
    for (const searchText of [
      ` ${user.id.toUpperCase()} `,
      'петр',
      'ЕЛК',
      'ёлкин  ПЁТ',
      "о'нил",
    ]) {
      assert.deepEqual(await searchIds(searchText), [user.id], searchText);
    }
  });

  test('lists a user once when two words of the name match', async () => {
    const user = await createUser(server, {displayName: 'Фома Фомин'});
    assert.deepEqual(await searchIds('фом'), [user.id]);
  });

  test('lists a whole word before the words that begin with it', async () => {
    const prefixMatch = await createUser(server, {displayName: 'Антон Глебов'});
    const wordMatch = await createUser(server, {displayName: 'Яшин Глеб'});
    assert.deepEqual(await searchIds('глеб'), [wordMatch.id, prefixMatch.id]);
  });

  test('finds a renamed user by the new name only', async () => {
    const user = await createUser(server, {displayName: 'Прежний'});
    await user.call('updateMe', {body: {displayName: 'Нынешний'}});
    assert.deepEqual(
      [await searchIds('прежний'), await searchIds('нынешний')],
      [[], [user.id]],
    );
  });

  test('treats query syntax as text', async () => {
    for (const searchText of [
      '%',
      '_',
      "'",
      '\\',
      '!x',
      'x|player',
      ':*',
      '<->',
      'a & (',
    ]) {
      assert.deepEqual(await searchIds(searchText), [], searchText);
    }
  });

  test('pages through users who share a name', async () => {
    await Promise.all(
      [1, 2, 3].map(() => createUser(server, {displayName: 'Тёзка'})),
    );
    const firstPage = await moderator.call('searchUsers', {
      query: {q: 'тезка', limit: 2},
    });
    const secondPage = await moderator.call('searchUsers', {
      query: {q: 'тезка', cursor: firstPage.nextCursor},
    });
    assert.deepEqual(
      [...firstPage.items, ...secondPage.items].map(user => user.userId),
      await searchIds('тезка'),
    );
  });

  test('an empty query lists the banned users', async () => {
    const user = await createUser(server);
    await moderator.call('banUser', {params: {id: user.id}});
    assert.deepEqual(await searchIds(''), [user.id]);
  });
});

test('the log lists each action once, newest first', async () => {
  const {author, content} = await createReportedMessage();
  await moderator.call('dismissReports', {params: {id: content.contentId}});
  await Promise.all([setHidden(content, true), setHidden(content, true)]);
  await moderator.call('banUser', {params: {id: author.id}});
  const {items} = await moderator.call('listModerationLog', {
    query: {limit: 3},
  });
  assert.deepEqual(
    items.map(({action, moderatorName, targetName, targetText}) => [
      action,
      moderatorName,
      targetName,
      targetText,
    ]),
    [
      ['ban_user', 'Moderator', author.displayName, null],
      ['hide_message', 'Moderator', author.displayName, 'Reported'],
      ['dismiss_reports', 'Moderator', author.displayName, 'Reported'],
    ],
  );
});
