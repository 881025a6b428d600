import {toClubTime} from '@finalka/domain/common/clubTime';
import {MINUTE_MS} from '@finalka/domain/common/duration';
import type {ReactElement} from 'react';
import {Text} from '../../../components/Text';
import {useServerNow} from '../../../hooks/useServerNow';
import {
  formatDay,
  formatDayHeading,
  formatZoneIfDifferent,
} from '../../../utils/format';

export function DayHeading({
  instant,
  timeZone,
}: {
  instant: string;
  timeZone: string;
}): ReactElement {
  const {day} = toClubTime(instant, timeZone);
  const today = toClubTime(useServerNow(MINUTE_MS), timeZone).day;
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  const dayText = isThisYear
    ? formatDayHeading(day, today)
    : formatDay(day, 'year');
  const zoneName = formatZoneIfDifferent(instant, timeZone);
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="captionStrong"
      tone="secondary"
      className="py-3 text-center">
      {zoneName ? `${dayText} · ${zoneName}` : dayText}
    </Text>
  );
}
