import type {Pass} from '@finalka/domain/registrations/pass';
import {getIntervalMs} from '@finalka/domain/tournaments/times';
import {createPersistedStore} from './createPersistedStore';

/** The user's passes by start. They are stored apart from the query cache, so that no eviction can drop one. */
export const usePassStore = createPersistedStore<{passes: Pass[]}>('passes', {
  passes: [],
});

function listOtherPasses(tournamentId: string): Pass[] {
  return usePassStore
    .getState()
    .passes.filter(pass => pass.tournamentId !== tournamentId);
}

export function replacePasses(passes: Pass[]): void {
  usePassStore.setState({passes});
}

export function savePass(pass: Pass): void {
  replacePasses(
    [...listOtherPasses(pass.tournamentId), pass].sort((left, right) =>
      getIntervalMs(right.tournament.startAt, left.tournament.startAt),
    ),
  );
}

export function removePass(tournamentId: string): void {
  replacePasses(listOtherPasses(tournamentId));
}
