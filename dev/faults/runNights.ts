import {addDays} from '@finalka/domain/common/clubTime';
import {setTimeout} from 'node:timers/promises';
import {createRange} from '../createRange';
import {createRandom, type Random} from '../random';
import {MODERATOR_CONTACT} from '../environment';
import type {Cluster} from './cluster';
import {drawSample} from './drawSample';
import {drawFaults} from './faultSchedule';
import {createNetwork, type Network} from './network';
import {createNight, PLAYERS_PER_NIGHT, type Night} from './night';
import {openClub, signUp, type Person} from './people';
import {STAGES} from './stages';

/** Fewer than a night needs, so nights share players and their Finish calls compete for standings. */
const NEW_PLAYERS_PER_NIGHT = 6;
/** Spreads a stage's tasks over time, so that the request rate does not grow with the number of nights. */
const TASK_DELAY_PER_NIGHT_MS = 200;
const SIGN_UP_BATCH_SIZE = 25;

export interface RunOptions {
  seed: number;
  nightCount: number;
  faultCount: number;
  onProgress?(message: string): void;
}

export interface Run {
  cluster: Cluster;
  network: Network;
  moderator: Person;
  seasonId: string;
  players: Person[];
  nights: Night[];
}

async function signUpPeople(
  network: Network,
  {mailbox}: Cluster,
  role: string,
  personCount: number,
): Promise<Person[]> {
  const people: Person[] = [];
  while (people.length < personCount) {
    const indexes = createRange(
      Math.min(SIGN_UP_BATCH_SIZE, personCount - people.length),
      people.length,
    );
    people.push(
      ...(await Promise.all(
        indexes.map(index =>
          signUp(network, mailbox, `${role}${index}@finalka.test`),
        ),
      )),
    );
  }
  return people;
}

async function prepareRun(
  cluster: Cluster,
  random: Random,
  nightCount: number,
): Promise<Run> {
  const network = createNetwork(cluster.serverProxies.map(({url}) => url));
  const moderator = await signUp(network, cluster.mailbox, MODERATOR_CONTACT);
  const today = new Date().toISOString().slice(0, 10);
  const season = await moderator.call('createSeason', {
    body: {
      name: 'Сезон',
      startDate: addDays(today, -7),
      endDate: addDays(today, 7),
    },
  });
  const playerCount = Math.max(
    PLAYERS_PER_NIGHT,
    nightCount * NEW_PLAYERS_PER_NIGHT,
  );
  const players = await signUpPeople(network, cluster, 'player', playerCount);
  const admins = await signUpPeople(network, cluster, 'admin', nightCount);
  const clubs = await Promise.all(
    admins.map(admin => openClub(moderator, admin)),
  );
  const nights = clubs.map(club =>
    createNight(network, club, drawSample(random, players, PLAYERS_PER_NIGHT)),
  );
  return {cluster, network, moderator, seasonId: season.id, players, nights};
}

/** Plays all nights at once while injecting the faults. Resolves when the last night and the last fault are over. */
export async function runNights(
  cluster: Cluster,
  {seed, nightCount, faultCount, onProgress}: RunOptions,
): Promise<Run> {
  const random = createRandom(seed);
  onProgress?.(`Signing up the players and opening ${nightCount} clubs`);
  const run = await prepareRun(cluster, random, nightCount);
  const faults = drawFaults(cluster, random, faultCount);
  const injections: Promise<void>[] = [];
  let progress = 0;

  function advanceProgress(share: number): void {
    progress += share;
    for (const fault of faults.slice(injections.length)) {
      if (fault.progress <= progress) {
        injections.push(fault.inject());
        onProgress?.(
          `Fault ${injections.length} of ${faultCount}: ${fault.kind}`,
        );
      }
    }
  }

  async function playNight(night: Night): Promise<void> {
    for (const listTasks of STAGES) {
      const tasks = listTasks(night);
      await Promise.all(
        tasks.map(async runTask => {
          await setTimeout(
            random.drawInteger(nightCount * TASK_DELAY_PER_NIGHT_MS),
          );
          await runTask();
          advanceProgress(1 / (nightCount * STAGES.length * tasks.length));
        }),
      );
    }
  }

  await Promise.all(run.nights.map(playNight));
  await Promise.all(injections);
  for (const night of run.nights) {
    night.dueMails = night.dueMails.filter(
      ({dueAtMs}) => dueAtMs <= Date.now(),
    );
  }
  return run;
}

export function closeChatClients({nights}: Run): void {
  nights.flatMap(night => night.chatClients).forEach(client => client.close());
}
