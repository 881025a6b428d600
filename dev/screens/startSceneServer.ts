import {randomInt, randomUUID} from 'node:crypto';
import {createSession} from '../../server/src/auth/sessions';
import {systemClock} from '../../server/src/clock';
import {parseConfig} from '../../server/src/config';
import {createServer} from '../../server/src/createServer';
import {requireRow} from '../../server/src/database/rows';
import {runTransaction} from '../../server/src/database/transaction';
import type {SignedInUser} from '../createAppContext';
import {createDatabase, dropDatabase, getDatabaseUrl} from '../database/admin';
import {LOCAL_ENVIRONMENT} from '../environment';
import {FakeSender} from '../fakes/FakeSender';
import {WEB_DIRECTORY} from '../paths';
import {applyLongestValues, eraseActivity} from './datasets';
import {seedScenes, type SceneIds, type SceneUser} from './seedScenes';
import type {Dataset} from './types';

export interface SceneServer {
  url: string;
  ids: SceneIds;
  signIn(user: SceneUser): Promise<SignedInUser>;
  close(): Promise<void>;
}

/** Serves the built web app over a temporary database that holds `dataset`. */
export async function startSceneServer(dataset: Dataset): Promise<SceneServer> {
  const databaseName = `finalka_screens_${randomUUID().replaceAll('-', '')}`;
  await createDatabase(databaseName);
  const config = parseConfig({
    ...LOCAL_ENVIRONMENT,
    DATABASE_URL: getDatabaseUrl(databaseName),
    DATABASE_POOL_SIZE: '6',
    PORT: '0',
    LOG_LEVEL: 'error',
  });
  const sender = new FakeSender();
  const server = await createServer(
    {
      config,
      clock: systemClock,
      pickRandomIndex: randomInt,
      mailer: sender,
      smsSender: sender,
    },
    {webDirectory: WEB_DIRECTORY, runsJobs: false},
  );
  const {context} = server;
  const {users, ids} = await seedScenes(context);
  if (dataset === 'longest') {
    await applyLongestValues(context);
  } else if (dataset === 'empty') {
    await eraseActivity(context);
  }

  return {
    url: await server.listen(),
    ids,
    async signIn(user) {
      const userId = users[user].id;
      const {displayName} = requireRow(
        await context.sql<
          {displayName: string | null}[]
        >`select display_name from users where id = ${userId}`,
      );
      const {sessionId, refreshToken} = await runTransaction(
        context,
        transaction => createSession(transaction, userId),
      );
      return {
        id: userId,
        displayName,
        refreshToken,
        getAccessToken: () => context.accessTokens.sign({userId, sessionId}),
      };
    },
    async close() {
      await server.close();
      await dropDatabase(databaseName);
    },
  };
}
