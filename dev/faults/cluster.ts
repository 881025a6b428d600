import {
  connectDatabase,
  type Database,
} from '../../server/src/database/connect';
import {createRange} from '../createRange';
import {createDatabase, dropDatabase, getDatabaseUrl} from '../database/admin';
import {startMailbox, type Mailbox} from '../mailbox';
import {startSupervisedServer, type SupervisedServer} from './supervisedServer';
import {startTcpProxy, type TcpProxy} from './tcpProxy';

const SERVER_COUNT = 2;
const DEFAULT_POSTGRES_PORT = '5432';

/** Built servers on a new database, with a proxy on every connection that a fault can cut. */
export interface Cluster {
  servers: SupervisedServer[];
  /** One in front of each server. */
  serverProxies: TcpProxy[];
  databaseProxy: TcpProxy;
  smtpProxy: TcpProxy;
  mailbox: Mailbox;
  /** Bypasses the proxy. */
  sql: Database;
  stop(): Promise<void>;
}

export async function startCluster(): Promise<Cluster> {
  const databaseName = `finalka_faults_${process.pid}`;
  await createDatabase(databaseName);
  const databaseUrl = new URL(getDatabaseUrl(databaseName));
  databaseUrl.port ||= DEFAULT_POSTGRES_PORT;
  const sql = connectDatabase(databaseUrl.href, 2);
  const mailbox = await startMailbox();
  const databaseProxy = await startTcpProxy(databaseUrl.href);
  const smtpProxy = await startTcpProxy(mailbox.url);
  const servers = await Promise.all(
    createRange(SERVER_COUNT).map(() =>
      startSupervisedServer({
        DATABASE_URL: databaseProxy.url,
        SMTP_URL: smtpProxy.url,
        // All clients share the loopback address.
        CODES_PER_ADDRESS_PER_HOUR: '1000000',
      }),
    ),
  );
  const serverProxies = await Promise.all(
    servers.map(({url}) => startTcpProxy(url)),
  );

  return {
    servers,
    serverProxies,
    databaseProxy,
    smtpProxy,
    mailbox,
    sql,
    async stop() {
      await Promise.all(servers.map(server => server.stop()));
      [...serverProxies, databaseProxy, smtpProxy].forEach(proxy =>
        proxy.stop(),
      );
      mailbox.stop();
      await sql.end();
      await dropDatabase(databaseName);
    },
  };
}
