import type {ServerFrame} from '@finalka/domain/socket/frames';
import type {Queryable} from '../database/connect';

export const BUS_CHANNEL = 'socket_bus';

export type Topic =
  `${'user' | 'session' | 'channel' | 'tournament'}:${string}`;

/** The subscriber's rights in the club, or in all clubs, may have changed. */
export interface AccessChange {
  clubId?: string;
}

/** What every server does, in this order, to its connections that subscribe to `topic`. */
export interface BusMessage {
  topic: Topic;
  frame?: ServerFrame;
  accessChange?: AccessChange;
  closeCode?: number;
}

/** Delivered to all servers when the transaction commits. PostgreSQL limits a message to 8000 bytes. */
export async function publishMessages(
  sql: Queryable,
  messages: BusMessage[],
): Promise<void> {
  const payloads = messages.map(message => JSON.stringify(message));
  await sql`select pg_notify(${BUS_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`;
}
