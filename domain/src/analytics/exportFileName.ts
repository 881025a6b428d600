import {toClubTime} from '../common/clubTime';
import type {Tournament} from '../tournaments/schemas';

export type ExportKind = 'roster' | 'results';

/** ASCII only and free of user text, so it is safe in a header and on any file system. */
export function buildExportFileName(
  kind: ExportKind,
  {startAt, timeZone}: Tournament,
): string {
  const {day, time} = toClubTime(startAt, timeZone);
  return `finalka-${kind}-${day}-${time.replace(':', '')}.csv`;
}
