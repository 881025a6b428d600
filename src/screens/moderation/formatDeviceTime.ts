import {formatClubDate, formatClubTime} from '../../utils/format';

const DEVICE_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Moderation spans all clubs, so its instants are shown in the device's zone. */
export function formatDeviceTime(instant: string): string {
  return `${formatClubDate(instant, DEVICE_TIME_ZONE)}, ${formatClubTime(instant, DEVICE_TIME_ZONE)}`;
}
