import {DAY_MS, MINUTE_MS} from '@finalka/domain/common/duration';
import {sendMessage} from '../../server/src/chat/sendMessage';
import type {ServerContext} from '../../server/src/context';
import {runTransaction} from '../../server/src/database/transaction';
import {pickItem} from '../pickItem';
import {callHandler, rewindClock, type DemoUser} from './callHandler';
import content from './content.json' with {type: 'json'};
import type {DemoClub, DemoPeople} from './seedPeople';

const MESSAGE_INTERVAL_MS = 9 * MINUTE_MS;
const REVIEW_INTERVAL_MS = 6 * DAY_MS;

export async function postMessage(
  context: ServerContext,
  club: DemoClub,
  sender: DemoUser,
  text: string,
): Promise<string> {
  const {message} = await runTransaction(context, transaction =>
    sendMessage(transaction, sender.id, {channelId: club.chatChannelId, text}),
  );
  return message.id;
}

async function seedClubPosts(
  context: ServerContext,
  club: DemoClub,
  clubIndex: number,
): Promise<void> {
  for (const [index, body] of content.reviews.slice(clubIndex % 5).entries()) {
    const author = pickItem(club.regulars, index + 1);
    await callHandler(
      rewindClock(context, (index + 1) * REVIEW_INTERVAL_MS),
      author,
      'saveReview',
      {params: {id: club.id}, body},
    );
  }
  for (const [index, text] of content.chat.entries()) {
    const ageMs = (content.chat.length - index) * MESSAGE_INTERVAL_MS;
    await postMessage(
      rewindClock(context, ageMs),
      club,
      index % 2 === 0 ? club.admin : pickItem(club.regulars, index),
      text,
    );
  }
}

/** Reviews and a conversation in each club. */
export async function seedCommunity(
  context: ServerContext,
  {clubs}: DemoPeople,
): Promise<void> {
  await Promise.all(
    clubs.map((club, index) => seedClubPosts(context, club, index)),
  );
}
