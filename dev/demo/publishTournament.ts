import {
  addDays,
  fromClubTime,
  toClubTime,
} from '@finalka/domain/common/clubTime';
import {HOUR_MS} from '@finalka/domain/common/duration';
import type {ServerContext} from '../../server/src/context';
import {callHandler, type DemoUser} from './callHandler';
import content from './content.json' with {type: 'json'};
import type {DemoClub} from './seedPeople';

interface Announcement {
  title: string;
  startAt: Date;
  capacity: number;
  buyIn: number;
  players: DemoUser[];
}

export async function publishTournament(
  context: ServerContext,
  club: DemoClub,
  {startAt, players, ...fields}: Announcement,
): Promise<{id: string}> {
  const {id} = await callHandler(context, club.admin, 'createTournament', {
    body: {
      ...fields,
      description: content.description,
      allowsReentry: true,
      startAt: startAt.toISOString(),
      lateRegEndAt: new Date(startAt.getTime() + 2 * HOUR_MS).toISOString(),
    },
  });
  for (const player of players) {
    await callHandler(context, player, 'register', {params: {id}});
  }
  return {id};
}

/** The instant of `time` in the club's zone, `dayOffset` days from today. */
export function getClubInstant(
  context: ServerContext,
  club: DemoClub,
  dayOffset: number,
  time: string,
): Date {
  const {timeZone} = context.cities.get(club.cityId);
  const today = toClubTime(context.clock.now(), timeZone).day;
  return fromClubTime({day: addDays(today, dayOffset), time}, timeZone);
}
