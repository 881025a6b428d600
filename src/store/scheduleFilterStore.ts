import type {ScheduleQuery} from '@finalka/domain/tournaments/schemas';
import {createPersistedStore} from './createPersistedStore';

export type DayRange = Pick<ScheduleQuery, 'from' | 'to'>;
export type BuyInRange = Pick<ScheduleQuery, 'buyInMin' | 'buyInMax'>;

export interface ScheduleFilters {
  city: {id: number; name: string; timeZone: string} | null;
  days: DayRange;
  buyIn: BuyInRange;
}

const NO_FILTERS: ScheduleFilters = {city: null, days: {}, buyIn: {}};

export const useScheduleFilterStore = createPersistedStore(
  'scheduleFilters',
  NO_FILTERS,
);

export function setScheduleFilters(filters: Partial<ScheduleFilters>): void {
  useScheduleFilterStore.setState(filters);
}

export function resetScheduleFilters(): void {
  setScheduleFilters(NO_FILTERS);
}
