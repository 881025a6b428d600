import {createPersistedStore} from './createPersistedStore';

export const useScheduleFilterStore = createPersistedStore(
  'scheduleFilters',
  {},
);
