import {ApiError} from '@finalka/domain/api/errors';
import {instantSchema} from '@finalka/domain/common/schemas';
import {
  getLateRegistrationError,
  type TournamentTimes,
} from '@finalka/domain/tournaments/times';
import {assertNoError} from './assertNoError';

/** Returns both times in UTC. Times derived by a move or a repeat rule can leave the supported years. */
export function validateTimes({
  startAt,
  lateRegEndAt,
}: TournamentTimes): TournamentTimes {
  const times = {
    startAt: new Date(startAt).toISOString(),
    lateRegEndAt: new Date(lateRegEndAt).toISOString(),
  };
  assertNoError(getLateRegistrationError(times));
  if (!instantSchema.safeParse(times.lateRegEndAt).success) {
    throw new ApiError('year_out_of_range');
  }
  return times;
}
