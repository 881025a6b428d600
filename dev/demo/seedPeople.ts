import {DAY_MS} from '@finalka/domain/common/duration';
import type {ServerContext} from '../../server/src/context';
import {requireRow} from '../../server/src/database/rows';
import {pickItem} from '../pickItem';
import type {DemoUser} from './callHandler';
import content from './content.json' with {type: 'json'};
import {TEST_LOGINS} from './testLogins';

const REGULARS_PER_CLUB = 24;
const ROOKIE_COUNT = 11;
const ACCOUNT_AGE_MS = 200 * DAY_MS;

export interface DemoClub {
  id: string;
  cityId: number;
  chatChannelId: string;
  admin: DemoUser;
  regulars: DemoUser[];
}

export interface DemoPeople {
  clubs: DemoClub[];
  regular: DemoUser;
  moderator: DemoUser;
  /** Players with no results yet. */
  rookies: DemoUser[];
}

function createName(index: number): string {
  const nickname = index % 3 === 0 ? content.nicknames[index / 3] : undefined;
  return (
    nickname ??
    `${pickItem(content.firstNames, index)} ${pickItem(content.initials, index)}.`
  );
}

/** Creates the clubs with their admins and regulars. A regular has the club among their favourites. */
export async function seedPeople({
  sql,
  clock,
}: ServerContext): Promise<DemoPeople> {
  const createdAt = new Date(clock.now().getTime() - ACCOUNT_AGE_MS);
  const homeCityId = pickItem(content.clubs, 0).cityId;
  let userCount = 0;

  async function insertUser(
    cityId: number,
    login?: {contact: string; name: string},
    clubId: string | null = null,
  ): Promise<DemoUser> {
    userCount += 1;
    const {name, contact} = login ?? {
      name: createName(userCount),
      contact: `player${userCount}@finalka.test`,
    };
    const user = requireRow(
      await sql<
        DemoUser[]
      >`insert into users ${sql({displayName: name, cityId, clubId, createdAt})} returning id, club_id`,
    );
    await sql`insert into contacts ${sql({contact, userId: user.id, verifiedAt: createdAt})}`;
    return user;
  }

  function insertUsers(cityId: number, count: number): Promise<DemoUser[]> {
    return Promise.all(Array.from({length: count}, () => insertUser(cityId)));
  }

  const adminLogins = [TEST_LOGINS.firstAdmin, TEST_LOGINS.secondAdmin];
  const regularLogins = [TEST_LOGINS.regular, TEST_LOGINS.secondPlayer];
  const clubs: DemoClub[] = [];
  for (const [index, details] of content.clubs.entries()) {
    const club = requireRow(
      await sql<
        DemoClub[]
      >`insert into clubs ${sql({...details, status: 'verified', createdAt})} returning *`,
    );
    const regulars = [
      await insertUser(club.cityId, regularLogins[index]),
      ...(await insertUsers(club.cityId, REGULARS_PER_CLUB - 1)),
    ];
    await sql`insert into favourites ${sql(regulars.map(({id}) => ({userId: id, clubId: club.id, createdAt})))}`;
    clubs.push({
      ...club,
      regulars,
      admin: await insertUser(club.cityId, adminLogins[index], club.id),
    });
  }

  return {
    clubs,
    regular: pickItem(pickItem(clubs, 0).regulars, 0),
    moderator: await insertUser(homeCityId, TEST_LOGINS.moderator),
    rookies: [
      await insertUser(homeCityId, TEST_LOGINS.newcomer),
      ...(await insertUsers(homeCityId, ROOKIE_COUNT)),
    ],
  };
}
