import {toClubTime, type ClubTime} from '@finalka/domain/common/clubTime';
import {MINUTE_MS} from '@finalka/domain/common/duration';

/** The device's wall-clock reading, for an instant that belongs to no club. */
export function toDeviceTime(instant: Date | string | number): ClubTime {
  const date = new Date(instant);
  return toClubTime(
    new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS),
    'Z',
  );
}
