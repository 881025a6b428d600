import {createRange} from '../createRange';
import type {Random} from '../random';
import {pickItem} from '../pickItem';
import type {Cluster} from './cluster';
import {drawSample} from './drawSample';

const MAX_DATABASE_OUTAGE_MS = 1500;
const MAX_SMTP_OUTAGE_MS = 4000;

export interface Fault {
  kind: string;
  /** The share of all work, from 0 to 1, after which the fault is injected. */
  progress: number;
  /** Resolves when the fault is over. */
  inject(): Promise<void>;
}

/** One fault of each kind, in random order. */
function drawFaultRound(
  {servers, serverProxies, databaseProxy, smtpProxy}: Cluster,
  random: Random,
): Omit<Fault, 'progress'>[] {
  const server = random.drawItem(servers);
  const serverProxy = random.drawItem(serverProxies);
  const databaseOutageMs = random.drawInteger(MAX_DATABASE_OUTAGE_MS);
  const smtpOutageMs = random.drawInteger(MAX_SMTP_OUTAGE_MS);
  const faults = [
    {kind: 'server killed', inject: () => server.kill()},
    {
      kind: 'database connections cut',
      inject: () => databaseProxy.cutConnections(databaseOutageMs),
    },
    {
      kind: 'client sockets dropped',
      inject: () => serverProxy.cutConnections(0),
    },
    {
      kind: 'SMTP unavailable',
      inject: () => smtpProxy.cutConnections(smtpOutageMs),
    },
  ];
  return drawSample(random, faults, faults.length);
}

/** Faults follow the work's progress instead of time, so each one is injected under load on a machine of any speed. */
export function drawFaults(
  cluster: Cluster,
  random: Random,
  faultCount: number,
): Fault[] {
  const faults: Omit<Fault, 'progress'>[] = [];
  while (faults.length < faultCount) {
    faults.push(...drawFaultRound(cluster, random));
  }
  return createRange(faultCount).map(index => ({
    ...pickItem(faults, index),
    progress: (index + 1) / (faultCount + 1),
  }));
}
