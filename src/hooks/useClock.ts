import {readClock, type ClockReading} from '@finalka/domain/live/readClock';
import type {TournamentClock} from '@finalka/domain/live/schemas';
import {
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
} from './useApi';
import {useServerNow} from './useServerNow';
import {useTournamentUpdates} from './useTournamentUpdates';

// Devices tick out of phase, so a fraction of a second keeps their displays together.
const TICK_INTERVAL_MS = 200;

export const CLOCK_ROUTES = ['getLiveState', 'listFloorLog'] as const;

export function useLiveState(tournamentId: string): ApiQuery<'getLiveState'> {
  useTournamentUpdates(tournamentId, ['getLiveState']);
  return useApiQuery(
    'getLiveState',
    {params: {id: tournamentId}},
    {isPersisted: true},
  );
}

/** Re-renders several times a second: call it in the smallest component that shows the time. */
export function useClockReading(clock: TournamentClock): ClockReading {
  return readClock(clock, useServerNow(TICK_INTERVAL_MS));
}

export function useSetClockStructure(): ApiMutation<'setClockStructure'> {
  return useApiMutation('setClockStructure', {invalidates: CLOCK_ROUTES});
}

export function useRemoveClock(): ApiMutation<'removeClock'> {
  return useApiMutation('removeClock', {invalidates: CLOCK_ROUTES});
}

export function useClockPresets(): ApiQuery<'listClockPresets'> {
  return useApiQuery('listClockPresets', {});
}

export function useSaveClockPreset(): ApiMutation<'saveClockPreset'> {
  return useApiMutation('saveClockPreset', {invalidates: ['listClockPresets']});
}

export function useResetClockPreset(): ApiMutation<'resetClockPreset'> {
  return useApiMutation('resetClockPreset', {
    invalidates: ['listClockPresets'],
  });
}
