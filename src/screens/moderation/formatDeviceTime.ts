import {getServerNow} from '../../store/serverClockStore';
import {formatDay} from '../../utils/format';
import {toDeviceTime} from '../../utils/toDeviceTime';

/** Moderation spans all clubs, so its instants are shown in the device's zone. */
export function formatDeviceTime(instant: string): string {
  const {day, time} = toDeviceTime(instant);
  const currentYear = String(getServerNow().getFullYear());
  return `${formatDay(day, day.startsWith(currentYear) ? 'long' : 'year')}, ${time}`;
}
