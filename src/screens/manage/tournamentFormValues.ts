import {fromClubTime, toClubTime} from '@finalka/domain/common/clubTime';
import {DAY_MS, HOUR_MS} from '@finalka/domain/common/duration';
import {
  repeatRuleSchema,
  tournamentFieldsSchema,
  type TournamentFields,
} from '@finalka/domain/tournaments/schemas';
import {moveStart, shiftInstant} from '@finalka/domain/tournaments/times';
import type {UseFormReturn} from 'react-hook-form';
import * as z from 'zod';
import {parseInteger} from '../../utils/parseNumber';

const DEFAULT_START_TIME = '19:00';
const DEFAULT_LATE_REGISTRATION_MS = 2 * HOUR_MS;
const WEEK_MS = 7 * DAY_MS;

const integerTextSchema = z.string().transform(parseInteger);

export const tournamentFormSchema = tournamentFieldsSchema.extend({
  capacity: integerTextSchema.pipe(tournamentFieldsSchema.shape.capacity),
  buyIn: integerTextSchema.pipe(tournamentFieldsSchema.shape.buyIn),
  repeat: repeatRuleSchema.nullable(),
  includesFollowing: z.boolean(),
});
export type TournamentFormValues = z.input<typeof tournamentFormSchema>;
export type TournamentFormOutput = z.output<typeof tournamentFormSchema>;
export type TournamentFormState = UseFormReturn<
  TournamentFormValues,
  unknown,
  TournamentFormOutput
>;

export function toFormValues(fields: TournamentFields): TournamentFormValues {
  const {
    title,
    startAt,
    lateRegEndAt,
    capacity,
    buyIn,
    description,
    allowsReentry,
  } = fields;
  return {
    title,
    startAt,
    lateRegEndAt,
    capacity: String(capacity),
    buyIn: String(buyIn),
    description,
    allowsReentry,
    repeat: null,
    includesFollowing: false,
  };
}

/** Starts on the next evening in club time. */
export function getBlankValues(
  timeZone: string,
  now: Date,
): TournamentFormValues {
  const tonight = fromClubTime(
    {day: toClubTime(now, timeZone).day, time: DEFAULT_START_TIME},
    timeZone,
  );
  const startAt = shiftInstant(
    tonight.toISOString(),
    tonight > now ? 0 : DAY_MS,
  );
  return {
    title: '',
    startAt,
    lateRegEndAt: shiftInstant(startAt, DEFAULT_LATE_REGISTRATION_MS),
    capacity: '',
    buyIn: '',
    description: '',
    allowsReentry: false,
    repeat: null,
    includesFollowing: false,
  };
}

/** Starts on the source's weekday and time, in the first later week that is still ahead. */
export function getCopiedValues(
  source: TournamentFields,
  now: Date,
): TournamentFormValues {
  const elapsedWeekCount = Math.floor(
    (now.getTime() - Date.parse(source.startAt)) / WEEK_MS,
  );
  const startAt = shiftInstant(
    source.startAt,
    (Math.max(0, elapsedWeekCount) + 1) * WEEK_MS,
  );
  return toFormValues({...source, ...moveStart(source, startAt)});
}

/** An edit sends only these, so that it keeps what differs in the following tournaments of a series. */
export function pickChangedFields(
  fields: TournamentFields,
  saved: TournamentFields,
): Partial<TournamentFields> {
  const changes: Partial<TournamentFields> = Object.fromEntries(
    tournamentFieldsSchema
      .keyof()
      .options.filter(name => fields[name] !== saved[name])
      .map(name => [name, fields[name]]),
  );
  // The server moves an omitted lateRegEndAt together with startAt.
  return changes.startAt
    ? {...changes, lateRegEndAt: fields.lateRegEndAt}
    : changes;
}
