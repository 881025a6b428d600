import * as z from 'zod';
import {personSchema} from '../common/person';
import {createLineSchema, idSchema, instantSchema} from '../common/schemas';
import {registrationStateSchema} from '../registrations/schemas';
import {MAX_PLAYER_COUNT, tournamentSchema} from '../tournaments/schemas';

export const MIN_TABLE_SIZE = 6;
export const MAX_TABLE_SIZE = 10;
export const MAX_TABLE_COUNT = Math.ceil(MAX_PLAYER_COUNT / MIN_TABLE_SIZE);
export const WALK_IN_CODE_LENGTH = 6;

/** An idempotency key: a request that repeats it changes nothing and gets the first result. */
export const actionIdSchema = createLineSchema(1, 128).nullish();

export const placeSchema = z.int().min(1).max(MAX_PLAYER_COUNT);

export const walkInCodeSchema = z
  .string()
  .max(32)
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .refine(code => code.length === WALK_IN_CODE_LENGTH && /^\d+$/.test(code), {
    params: {errorCode: 'walk_in_code_malformed'},
  });

const floorPlayerSchema = personSchema.extend({
  state: registrationStateSchema,
  checkedInAt: instantSchema.nullable(),
  finalTable: z.boolean(),
  place: z.int().nullable(),
  reentryCount: z.int(),
  tableNumber: z.int().nullable(),
  seatNumber: z.int().nullable(),
});
export type FloorPlayer = z.infer<typeof floorPlayerSchema>;

const seatingSchema = z.object({
  tableSize: z.int(),
  openTables: z.array(z.int()),
});
export type Seating = z.infer<typeof seatingSchema>;

/** Everything that floor actions read and change. Cancelled registrations are left out. */
export const floorSchema = z.object({
  tournament: tournamentSchema,
  players: z.array(floorPlayerSchema),
  seating: seatingSchema.nullable(),
});
export type Floor = z.infer<typeof floorSchema>;

/** What the scanner shows. A rejected pass of the admin's own club carries it as the error's details. */
export const passSummarySchema = floorPlayerSchema.extend({
  tournamentId: idSchema,
  tournamentTitle: z.string(),
  startAt: instantSchema,
  timeZone: z.string(),
});
export type PassSummary = z.infer<typeof passSummarySchema>;

const logKindSchema = z.enum([
  'check_in',
  'walk_in',
  'check_out',
  'release',
  'late_registration',
  'start',
  'final_table',
  'elimination',
  'place',
  'reinstatement',
  'reentry',
  'tables',
  'move',
  'table_break',
  'final_draw',
  'finish',
  'clock_start',
  'clock_pause',
  'clock_step',
  'clock_adjust',
  'clock_structure',
  'board_link_create',
  'board_link_revoke',
]);
export type LogKind = z.infer<typeof logKindSchema>;
export type ClockLogKind = Extract<
  LogKind,
  `clock_${string}` | `board_${string}`
>;
export type FloorLogKind = Exclude<LogKind, ClockLogKind>;

const logDetailsSchema = z.object({
  place: z.int().nullish(),
  tableNumber: z.int().nullish(),
  seatNumber: z.int().nullish(),
  tableCount: z.int().optional(),
  tableSize: z.int().optional(),
  playerCount: z.int().optional(),
  lateRegEndAt: instantSchema.optional(),
});
export type LogDetails = z.infer<typeof logDetailsSchema>;

export const logEntrySchema = z.object({
  id: z.int(),
  kind: logKindSchema,
  actorName: z.string(),
  playerName: z.string().nullable(),
  details: logDetailsSchema,
  createdAt: instantSchema,
  undoneByName: z.string().nullable(),
  undoneAt: instantSchema.nullable(),
  canUndo: z.boolean(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export const actionResultSchema = z.object({
  /** The log entry to undo. Null when the action changed nothing. */
  entry: logEntrySchema.pick({id: true, kind: true, details: true}).nullable(),
  player: floorPlayerSchema.nullable(),
});
export type ActionResult = z.infer<typeof actionResultSchema>;

export const walkInCandidateSchema = personSchema.extend({
  waitlistPosition: z.int().nullable(),
});
export type WalkInCandidate = z.infer<typeof walkInCandidateSchema>;
