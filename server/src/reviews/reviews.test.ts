import {MINUTE_MS} from '@finalka/domain/common/duration';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import {after, describe, test} from 'node:test';
import {
  createClub,
  createLiveTournament,
  createTournament,
  createUser,
  createUsers,
  getModerator,
  registerPlayer,
} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/testServer';

const server = await startTestServer();
const moderator = await getModerator(server);
after(() => server.close());

function saveReview(author, club, stars = 5, text = 'Games start on time') {
  return author.call('saveReview', {
    params: {id: club.id},
    body: {stars, text},
  });
}

function deleteReview(author, club) {
  return author.call('deleteReview', {params: {id: club.id}});
}

function setHidden(review, hidden) {
  return moderator.call('setContentHidden', {
    body: {kind: 'review', contentId: review.id, hidden},
  });
}

async function listReviews(reader, club) {
  const page = await reader.call('listReviews', {params: {id: club.id}});
  return page.items;
}

async function getRating(club) {
  const {ratingAvg, reviewCount, starCounts} = await club.admin.call(
    'getClub',
    {params: {id: club.id}},
  );
  return {ratingAvg, reviewCount, starCounts};
}

async function createReviewedClub(stars = 5, text = undefined) {
  const club = await createClub(server);
  const author = await createUser(server);
  return {club, author, review: await saveReview(author, club, stars, text)};
}

describe('a review', () => {
  test("replaces its author's earlier one", async () => {
    const {club, author, review} = await createReviewedClub(5);
    const secondReview = await saveReview(
      author,
      club,
      2,
      'It has become crowded',
    );
    assert.equal(secondReview.id, review.id);
    assert.deepEqual(await getRating(club), {
      ratingAvg: 2,
      reviewCount: 1,
      starCounts: [0, 1, 0, 0, 0],
    });
  });

  test('can be deleted', async () => {
    const {club, author} = await createReviewedClub();
    await deleteReview(author, club);
    await assert.rejects(author.call('getReview', {params: {id: club.id}}), {
      code: 'review_not_found',
    });
    assert.deepEqual(await getRating(club), {
      ratingAvg: 0,
      reviewCount: 0,
      starCounts: [0, 0, 0, 0, 0],
    });
  });

  test('keeps markup and emoji as typed', async () => {
    const text = `<b>Лучший</b> &amp; "клуб" 'A♠' \\ {{x}}\n👨‍👩‍👧 🇷🇺`;
    const {club} = await createReviewedClub(5, text);
    const [review] = await listReviews(club.admin, club);
    assert.equal(review.text, text);
  });

  test('may hold 1000 emoji', async () => {
    const {review} = await createReviewedClub(5, '🃏'.repeat(1000));
    assert.equal([...review.text].length, 1000);
  });

  test('has its obscene words masked', async () => {
    const {review} = await createReviewedClub(1, 'The tables are shit');
    assert.equal(review.text, 'The tables are s***');
  });

  test('is rejected outside 1–5 stars and 10–1000 characters', async () => {
    const {club, author} = await createReviewedClub();
    for (const [stars, text] of [
      [0],
      [6],
      [4.5],
      [5, ' 123456789 '],
      [5, 'a'.repeat(1001)],
    ]) {
      await assert.rejects(saveReview(author, club, stars, text), {
        code: 'invalid_input',
      });
    }
  });

  test("is rejected from the club's admin", async () => {
    const club = await createClub(server);
    await assert.rejects(saveReview(club.admin, club), {
      code: 'own_club_review',
    });
  });

  test('is rejected from a banned player', async () => {
    const {club, author} = await createReviewedClub();
    await moderator.call('banUser', {params: {id: author.id}});
    await assert.rejects(saveReview(author, club), {code: 'posting_banned'});
  });

  test('is rejected for a club that is not verified', async () => {
    const club = await createClub(server, {status: 'pending'});
    await assert.rejects(saveReview(await createUser(server), club), {
      code: 'club_not_found',
    });
  });

  test('is marked once its author has checked in at the club', async () => {
    const {club, author} = await createReviewedClub();
    await createLiveTournament(server, club, [author]);
    const [review] = await listReviews(author, club);
    assert.equal(review.hasPlayed, true);
  });

  test('is not marked for a registration, or for a check-in elsewhere', async () => {
    const {club, author} = await createReviewedClub();
    await registerPlayer(author, await createTournament(server, club));
    await createLiveTournament(server, await createClub(server), [author]);
    const [review] = await listReviews(author, club);
    assert.equal(review.hasPlayed, false);
  });
});

describe('a hidden review', () => {
  test('counts again only when restored', async () => {
    const {club, review} = await createReviewedClub(1);
    await saveReview(await createUser(server), club, 4);
    await setHidden(review, true);
    assert.deepEqual(await getRating(club), {
      ratingAvg: 4,
      reviewCount: 1,
      starCounts: [0, 0, 0, 1, 0],
    });
    await setHidden(review, false);
    assert.deepEqual(await getRating(club), {
      ratingAvg: 2.5,
      reviewCount: 2,
      starCounts: [1, 0, 0, 1, 0],
    });
  });

  test('is listed for moderators only', async () => {
    const {club, review} = await createReviewedClub();
    await setHidden(review, true);
    assert.deepEqual(await listReviews(club.admin, club), []);
    assert.deepEqual(await listReviews(moderator, club), [
      {...review, hidden: true},
    ]);
  });

  test('stays hidden when edited', async () => {
    const {club, author, review} = await createReviewedClub();
    await setHidden(review, true);
    assert.equal((await saveReview(author, club, 1)).hidden, true);
    assert.equal((await getRating(club)).reviewCount, 0);
  });

  test('stays hidden, with the same id, when deleted and written again', async () => {
    const {club, author, review} = await createReviewedClub();
    await setHidden(review, true);
    await deleteReview(author, club);
    assert.deepEqual(await saveReview(author, club), {...review, hidden: true});
    assert.equal((await getRating(club)).reviewCount, 0);
  });
});

describe('the list of reviews', () => {
  test('omits authors whom the reader has blocked', async () => {
    const {club, author} = await createReviewedClub();
    const reader = await createUser(server);
    await reader.call('blockUser', {params: {id: author.id}});
    assert.equal((await listReviews(reader, club)).length, 0);
    assert.equal((await listReviews(club.admin, club)).length, 1);
  });

  test('is paged newest first', async () => {
    const {club, author, review: olderReview} = await createReviewedClub();
    server.clock.advance(MINUTE_MS);
    const newerReview = await saveReview(await createUser(server), club);
    const params = {id: club.id};
    const firstPage = await author.call('listReviews', {
      params,
      query: {limit: 1},
    });
    const secondPage = await author.call('listReviews', {
      params,
      query: {cursor: firstPage.nextCursor},
    });
    assert.deepEqual(
      [...firstPage.items, ...secondPage.items],
      [newerReview, olderReview],
    );
  });
});

describe("a club's rating", () => {
  test("counts one player's concurrent first reviews once", async () => {
    const club = await createClub(server);
    const author = await createUser(server);
    await Promise.all(
      [1, 2, 3, 4, 5].map(stars => saveReview(author, club, stars)),
    );
    assert.equal((await getRating(club)).reviewCount, 1);
  });

  test("drops the review of a player who becomes the club's admin", async () => {
    const club = await createClub(server);
    const author = await createUser(server);
    await saveReview(author, club);
    await moderator.call('assignClubAdmin', {
      params: {id: club.id},
      body: {userId: author.id},
    });
    assert.equal((await getRating(club)).reviewCount, 0);
  });

  test('drops the review of a deleted account', async () => {
    const {club, author} = await createReviewedClub();
    await author.call('deleteMe');
    assert.equal((await getRating(club)).reviewCount, 0);
  });

  test('equals a recount after concurrent edits, deletions, hiding and account deletions', async () => {
    const clubs = [await createClub(server), await createClub(server)];
    const authors = await createUsers(server, 14);
    const targets = await Promise.all(
      authors.flatMap(author =>
        clubs.map(async club => ({
          author,
          club,
          review: await saveReview(author, club),
        })),
      ),
    );
    const operations = [
      ({author, club}, stars) => saveReview(author, club, stars),
      ({author, club}) => deleteReview(author, club),
      ({review}, stars) => setHidden(review, stars < 3),
    ];
    const steps = fc.sample(
      fc.tuple(
        fc.nat(operations.length - 1),
        fc.nat(targets.length - 1),
        fc.integer({min: 1, max: 5}),
      ),
      {seed: 1, numRuns: 60, unbiased: true},
    );

    const outcomes = await Promise.allSettled([
      ...authors.slice(0, 4).map(author => author.call('deleteMe')),
      ...steps.map(([operationIndex, targetIndex, stars]) =>
        operations[operationIndex](targets[targetIndex], stars),
      ),
    ]);

    assert.deepEqual(
      outcomes.filter(
        ({reason}) =>
          reason &&
          !['unauthorized', 'content_not_found'].includes(reason.code),
      ),
      [],
    );
    for (const club of clubs) {
      const reviews = await listReviews(club.admin, club);
      assert.deepEqual(await getRating(club), {
        ratingAvg:
          reviews.reduce((sum, {stars}) => sum + stars, 0) / reviews.length,
        reviewCount: reviews.length,
        starCounts: [1, 2, 3, 4, 5].map(
          stars => reviews.filter(review => review.stars === stars).length,
        ),
      });
    }
  });
});
