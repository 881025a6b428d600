import * as z from 'zod';
import {instantSchema} from '../common/schemas';
import {tournamentSchema} from '../tournaments/schemas';

export const MAX_LEVEL_COUNT = 60;
export const MAX_LEVEL_MINUTES = 90;
export const MAX_CHIP_COUNT = 10_000_000;
const MAX_ADJUSTMENT_SECONDS = 3600;

const chipCountSchema = z.int().min(1).max(MAX_CHIP_COUNT);
const minutesSchema = z.int().min(1).max(MAX_LEVEL_MINUTES);
const levelIndexSchema = z
  .int()
  .min(0)
  .max(MAX_LEVEL_COUNT - 1);

const blindLevelSchema = z
  .object({
    kind: z.literal('blinds'),
    minutes: minutesSchema,
    smallBlind: chipCountSchema,
    bigBlind: chipCountSchema,
    ante: z.int().min(0).max(MAX_CHIP_COUNT),
  })
  .refine(level => level.bigBlind >= level.smallBlind, {
    path: ['bigBlind'],
    params: {errorCode: 'big_blind_too_small'},
  });
export type BlindLevel = z.infer<typeof blindLevelSchema>;

export const levelSchema = z.discriminatedUnion('kind', [
  blindLevelSchema,
  z.object({kind: z.literal('break'), minutes: minutesSchema}),
]);
export type Level = z.infer<typeof levelSchema>;

export const structureSchema = z.object({
  startingStack: chipCountSchema,
  levels: z
    .array(levelSchema)
    .max(MAX_LEVEL_COUNT)
    .refine(levels => levels.at(-1)?.kind === 'blinds', {
      params: {errorCode: 'last_level_without_blinds'},
    }),
});
export type Structure = z.infer<typeof structureSchema>;

/** The clock showed `remainingMs` of level `levelIndex` at `runningSince`, which is null while it is paused. */
const anchorSchema = z.object({
  levelIndex: levelIndexSchema,
  remainingMs: z.int().min(0),
  runningSince: instantSchema.nullable(),
});

export const tournamentClockSchema = z.object({
  structure: structureSchema,
  anchor: anchorSchema,
});
export type TournamentClock = z.infer<typeof tournamentClockSchema>;

export const clockCommandSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('start')}),
  z.object({type: z.literal('pause')}),
  z.object({
    type: z.literal('step'),
    fromLevelIndex: levelIndexSchema,
    toLevelIndex: levelIndexSchema,
  }),
  z.object({
    type: z.literal('adjust'),
    seconds: z.int().min(-MAX_ADJUSTMENT_SECONDS).max(MAX_ADJUSTMENT_SECONDS),
  }),
]);
export type ClockCommand = z.infer<typeof clockCommandSchema>;

export const presetCodeSchema = z.enum(['turbo', 'standard', 'deep']);
export type PresetCode = z.infer<typeof presetCodeSchema>;

export const presetSchema = z.object({
  code: presetCodeSchema,
  structure: structureSchema,
  isCustomized: z.boolean(),
});
export type Preset = z.infer<typeof presetSchema>;

const liveFactsSchema = z.object({
  clock: tournamentClockSchema.nullable(),
  playerCount: z.int(),
  remainingPlayerCount: z.int(),
  reentryCount: z.int(),
});
export type LiveFacts = z.infer<typeof liveFactsSchema>;

const ownEntrySchema = z.object({
  tableNumber: z.int().nullable(),
  seatNumber: z.int().nullable(),
  place: z.int().nullable(),
  /** The points for the player's place or, while in play, for going out next. */
  securedPoints: z.int(),
});
export type OwnEntry = z.infer<typeof ownEntrySchema>;

/** `ownEntry` is null unless the caller is checked in. */
export const liveStateSchema = liveFactsSchema.extend({
  ownEntry: ownEntrySchema.nullable(),
});
export type LiveState = z.infer<typeof liveStateSchema>;

const boardSeatSchema = z.object({
  tableNumber: z.int(),
  seatNumber: z.int(),
  displayName: z.string(),
});
export type BoardSeat = z.infer<typeof boardSeatSchema>;

const podiumEntrySchema = z.object({
  place: z.int(),
  displayName: z.string(),
  points: z.int(),
});
export type PodiumEntry = z.infer<typeof podiumEntrySchema>;

/** Anyone with the link reads this, so it holds display names but no id, photo, contact or pass token. */
export const boardSchema = liveFactsSchema.extend({
  tournament: tournamentSchema.pick({
    title: true,
    clubName: true,
    status: true,
    startAt: true,
    lateRegEndAt: true,
    timeZone: true,
  }),
  seats: z.array(boardSeatSchema),
  /** Empty until Finish, and for a voided tournament. */
  podium: z.array(podiumEntrySchema),
});
export type Board = z.infer<typeof boardSchema>;

/** The link may be typed with a TV remote, so letter case is ignored. */
export const boardTokenSchema = z
  .string()
  .max(64)
  .regex(/^[0-9A-Za-z]+$/)
  .toLowerCase();
