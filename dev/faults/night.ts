import type {AlertKind} from '@finalka/domain/alerts/schemas';
import type {Registration} from '@finalka/domain/registrations/schemas';
import type {ChatClient} from './chatClient';
import type {Network} from './network';
import type {Club, Person} from './people';

export const CAPACITY = 10;
export const PLAYERS_PER_NIGHT = 13;
export const FINAL_TABLE_SIZE = 6;

/** One club's night. Below `players`, it records only what the servers acknowledged. */
export interface Night {
  network: Network;
  club: Club;
  players: Person[];
  tournamentId: string;
  registrations: Map<Person, Registration>;
  waitlistPositions: Map<Person, number | null>;
  /** In finishing order, the winner first. */
  checkedInPlayers: Person[];
  chatClients: ChatClient[];
  messageTexts: string[];
  dueAlerts: {userId: string; tournamentId: string; kind: AlertKind}[];
  dueMails: {contact: string; pattern: RegExp; dueAtMs: number}[];
}

export function createNight(
  network: Network,
  club: Club,
  players: Person[],
): Night {
  return {
    network,
    club,
    players,
    tournamentId: '',
    registrations: new Map(),
    waitlistPositions: new Map(),
    checkedInPlayers: [],
    chatClients: [],
    messageTexts: [],
    dueAlerts: [],
    dueMails: [],
  };
}

export function listSeatedPlayers({registrations}: Night): Person[] {
  return [...registrations]
    .filter(([, {state}]) => state !== 'cancelled')
    .map(([player]) => player);
}

export function expectAlerts(
  night: Night,
  kind: AlertKind,
  players: Person[],
  tournamentId = night.tournamentId,
): void {
  night.dueAlerts.push(
    ...players.map(({id}) => ({userId: id, tournamentId, kind})),
  );
}
