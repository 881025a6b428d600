import {MINUTE_MS, SECOND_MS} from '@finalka/domain/common/duration';
import {hasBlinds} from '@finalka/domain/live/readClock';
import type {BlindLevel, Level, Structure} from '@finalka/domain/live/schemas';
import {t} from 'i18next';
import {formatInteger} from '../../utils/format';
import {joinDetails} from '../../utils/joinDetails';

/** "12:48". Rounds up, so the display reaches zero when the level ends. */
export function formatCountdown(durationMs: number): string {
  const totalSeconds = Math.ceil(durationMs / SECOND_MS);
  return [Math.floor(totalSeconds / 60), totalSeconds % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

/** "40 min" or "1 h 40 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.ceil(durationMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return t('live.minutes', {minutes});
  }
  return minutes === 0
    ? t('live.hours', {hours})
    : t('live.hoursMinutes', {hours, minutes});
}

export function formatBlinds({smallBlind, bigBlind}: BlindLevel): string {
  return `${formatInteger(smallBlind)} / ${formatInteger(bigBlind)}`;
}

export function formatAnte({ante}: BlindLevel): string | null {
  return ante > 0 ? t('live.ante', {amount: formatInteger(ante)}) : null;
}

/** "1,500 / 3,000 · ante 3,000" or "Break". */
export function formatLevel(level: Level): string {
  return hasBlinds(level)
    ? joinDetails([formatBlinds(level), formatAnte(level)])
    : t('live.break');
}

/** "Level 11" or "Break". */
export function formatLevelName(level: Level, levelNumber: number): string {
  return hasBlinds(level)
    ? t('live.level', {number: levelNumber})
    : t('live.break');
}

export function formatStructureSummary({
  startingStack,
  levels,
}: Structure): string {
  const durations = levels.filter(hasBlinds).map(level => level.minutes);
  const shortest = Math.min(...durations);
  const longest = Math.max(...durations);
  return t('live.structureSummary', {
    stack: formatInteger(startingStack),
    minutes: shortest === longest ? shortest : `${shortest}–${longest}`,
  });
}
