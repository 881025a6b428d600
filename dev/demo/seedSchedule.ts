import {HOUR_MS, MINUTE_MS} from '@finalka/domain/common/duration';
import {BUILT_IN_PRESETS} from '@finalka/domain/live/presets';
import type {ServerContext} from '../../server/src/context';
import {pickItem} from '../pickItem';
import {callHandler, rewindClock, type DemoUser} from './callHandler';
import content from './content.json' with {type: 'json'};
import {getClubInstant, publishTournament} from './publishTournament';
import type {DemoClub, DemoPeople} from './seedPeople';

const START_TIME_STEP_MS = 15 * MINUTE_MS;
const START_TIMES = ['19:00', '16:00', '20:30', '18:30'];
const BUY_INS = [1500, 800, 1000, 500, 0, 3000];
const UPCOMING_COUNT_PER_CLUB = 5;

function getRoundedTime({clock}: ServerContext, offsetMs: number): Date {
  return new Date(
    Math.ceil((clock.now().getTime() + offsetMs) / START_TIME_STEP_MS) *
      START_TIME_STEP_MS,
  );
}

/** A tournament that began about half an hour ago, with all of `players` checked in. */
async function startTournament(
  context: ServerContext,
  club: DemoClub,
  title: string,
  players: DemoUser[],
): Promise<{id: string}> {
  const earlierContext = rewindClock(context, 2 * HOUR_MS);
  const startAt = getRoundedTime(context, -40 * MINUTE_MS);
  const params = await publishTournament(earlierContext, club, {
    title,
    startAt,
    capacity: 27,
    buyIn: 800,
    players,
  });
  for (const [index, player] of players.entries()) {
    const arrivalContext = rewindClock(context, (60 - index) * MINUTE_MS);
    await callHandler(arrivalContext, club.admin, 'checkInByName', {
      params,
      body: {userId: player.id},
    });
  }
  return params;
}

async function seedUpcomingTournaments(
  context: ServerContext,
  club: DemoClub,
  clubIndex: number,
): Promise<void> {
  for (let index = 0; index < UPCOMING_COUNT_PER_CLUB; index += 1) {
    const variant = clubIndex + index + 1;
    const dayOffset = 1 + 2 * index + (clubIndex % 2);
    await publishTournament(rewindClock(context, 3 * HOUR_MS), club, {
      title: pickItem(content.titles, variant),
      startAt: getClubInstant(
        context,
        club,
        dayOffset,
        pickItem(START_TIMES, variant),
      ),
      capacity: 27 + 9 * (variant % 3),
      buyIn: pickItem(BUY_INS, variant),
      players: club.regulars.slice(1, 17 - 3 * index - (clubIndex % 3)),
    });
  }
}

/** Tournaments that are upcoming, live, full and open for check-in. */
export async function seedSchedule(
  context: ServerContext,
  {clubs, rookies}: DemoPeople,
): Promise<void> {
  const [firstClub, secondClub, thirdClub] = [
    pickItem(clubs, 0),
    pickItem(clubs, 1),
    pickItem(clubs, 2),
  ];
  await Promise.all(
    clubs.map((club, index) => seedUpcomingTournaments(context, club, index)),
  );

  await startTournament(
    context,
    firstClub,
    'Кубок восьми',
    rookies.slice(0, 8),
  );
  await startTournament(
    context,
    firstClub,
    'Стол на четверых',
    rookies.slice(8, 12),
  );

  const params = await startTournament(
    context,
    secondClub,
    'Клубный турбо',
    secondClub.regulars.slice(0, 21),
  );
  await callHandler(context, secondClub.admin, 'setTables', {
    params,
    body: {tableCount: 3, tableSize: 9},
  });
  await callHandler(context, secondClub.admin, 'setClockStructure', {
    params,
    body: {structure: BUILT_IN_PRESETS.turbo},
  });
  await callHandler(
    rewindClock(context, 25 * MINUTE_MS),
    secondClub.admin,
    'controlClock',
    {params, body: {command: {type: 'start'}}},
  );
  for (const player of secondClub.regulars.slice(19, 21)) {
    await callHandler(context, secondClub.admin, 'eliminatePlayer', {
      params,
      body: {userId: player.id},
    });
  }

  const fullTournament = await publishTournament(
    rewindClock(context, HOUR_MS),
    thirdClub,
    {
      title: 'Шесть за столом',
      startAt: getRoundedTime(context, 4 * HOUR_MS),
      capacity: 18,
      buyIn: 1000,
      players: thirdClub.regulars.slice(0, 18),
    },
  );
  await callHandler(context, pickItem(thirdClub.regulars, 18), 'joinWaitlist', {
    params: fullTournament,
  });

  // Published last and in reverse, so that the test login's pass tops the dev panel's list.
  await publishTournament(context, firstClub, {
    title: 'Большой дипстек',
    startAt: getRoundedTime(context, HOUR_MS),
    capacity: 27,
    buyIn: 1500,
    players: firstClub.regulars.slice(0, 19).reverse(),
  });
}
