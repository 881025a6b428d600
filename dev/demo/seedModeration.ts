import {DAY_MS, HOUR_MS, MINUTE_MS} from '@finalka/domain/common/duration';
import type {ServerContext} from '../../server/src/context';
import {pickItem} from '../pickItem';
import {callHandler, rewindClock} from './callHandler';
import content from './content.json' with {type: 'json'};
import {postMessage} from './seedCommunity';
import type {DemoPeople} from './seedPeople';

async function seedClubRequests(
  context: ServerContext,
  {clubs, regular, moderator}: DemoPeople,
): Promise<void> {
  const {id} = await callHandler(
    rewindClock(context, 2 * DAY_MS),
    regular,
    'requestClub',
    {body: content.rejectedClub},
  );
  await callHandler(rewindClock(context, HOUR_MS), moderator, 'rejectClub', {
    params: {id},
    body: {reason: content.rejectionReason},
  });
  for (const [index, body] of content.pendingClubs.entries()) {
    const requester = pickItem(pickItem(clubs, 3 + index).regulars, 5);
    await callHandler(
      rewindClock(context, index * DAY_MS + HOUR_MS),
      requester,
      'requestClub',
      {body},
    );
  }
}

async function seedReports(
  context: ServerContext,
  {clubs, moderator}: DemoPeople,
): Promise<void> {
  const club = pickItem(clubs, 1);
  const spammer = pickItem(club.regulars, 22);
  const reporter = pickItem(club.regulars, 1);

  async function postReportedSpam(ageMs: number): Promise<string> {
    const earlierContext = rewindClock(context, ageMs);
    const contentId = await postMessage(
      earlierContext,
      club,
      spammer,
      content.spam,
    );
    await callHandler(earlierContext, reporter, 'reportContent', {
      body: {kind: 'message', contentId, reason: 'spam'},
    });
    return contentId;
  }

  await callHandler(context, moderator, 'setContentHidden', {
    body: {
      kind: 'message',
      contentId: await postReportedSpam(5 * MINUTE_MS),
      hidden: true,
    },
  });
  await postReportedSpam(0);

  const review = await callHandler(
    rewindClock(context, DAY_MS),
    spammer,
    'saveReview',
    {
      params: {id: club.id},
      body: content.spamReview,
    },
  );
  for (const user of [reporter, club.admin]) {
    await callHandler(
      rewindClock(context, 3 * HOUR_MS),
      user,
      'reportContent',
      {
        body: {kind: 'review', contentId: review.id, reason: 'gambling'},
      },
    );
  }
}

/** Club requests and reports, both open and decided. */
export async function seedModeration(
  context: ServerContext,
  people: DemoPeople,
): Promise<void> {
  await seedClubRequests(context, people);
  await seedReports(context, people);
}
