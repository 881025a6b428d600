import type {PickIndex} from '@finalka/domain/floor/seats';
import type {Logger} from 'pino';
import type {AccessTokens} from './auth/accessTokens';
import type {Clock} from './clock';
import type {Config} from './config';
import type {Database} from './database/connect';
import type {Mailer, SmsSender} from './messaging/senders';
import type {ReadCachedStandings} from './rating/standingsCache';
import type {CityDirectory} from './system/cities';

/** What an entry point hands to the server. */
export interface ServerDependencies {
  config: Config;
  clock: Clock;
  /** The random source of seat draws. */
  pickRandomIndex: PickIndex;
  mailer: Mailer;
  smsSender: SmsSender | null;
}

export interface ServerContext extends ServerDependencies {
  sql: Database;
  log: Logger;
  accessTokens: AccessTokens;
  cities: CityDirectory;
  readCachedStandings: ReadCachedStandings;
}
