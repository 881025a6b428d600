import type {DateTimePickerProps} from '../types/pickers';

type PickerMode = DateTimePickerProps['mode'];

const TIME_MODE_DATE = '2000-01-01';

/** Pickers run in UTC, which has no daylight-saving gaps, so every wall-clock value exists. */
export function parseWallClock(mode: PickerMode, value: string): Date {
  return new Date(
    mode === 'date' ? `${value}T00:00:00Z` : `${TIME_MODE_DATE}T${value}:00Z`,
  );
}

export function formatWallClock(mode: PickerMode, date: Date): string {
  const isoText = date.toISOString();
  return mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16);
}

export function clampToMinimumDate({
  mode,
  value,
  minimumDate,
}: Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate'>): string {
  return mode === 'date' && minimumDate && value < minimumDate
    ? minimumDate
    : value;
}
