import {
  applyCorrection,
  findChangedPlacements,
  type FinishingOrder,
} from '@finalka/domain/results/corrections';
import type {PlaceChange, PlayerResult} from '@finalka/domain/results/schemas';
import {useEffect, useState} from 'react';
import type {ApiPagedQuery} from '../../../hooks/useApi';
import {useResults} from '../../../hooks/useResults';

interface CorrectionDraft {
  query: ApiPagedQuery<'listResults'>;
  order: FinishingOrder<PlayerResult>;
  /** The saved result of each player whom the draft changes. */
  replacedResults: Map<string, PlayerResult>;
  applyChanges: (changes: PlaceChange[]) => void;
  buildPlaces: () => PlaceChange[];
}

/** Loads every place of a tournament and holds the unsaved changes to them. */
export function useCorrectionDraft(tournamentId: string): CorrectionDraft {
  const query = useResults(tournamentId);
  const {data, hasNextPage, isFetching, isError, fetchNextPage} = query;
  const [draft, setDraft] = useState<FinishingOrder<PlayerResult> | null>(null);

  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);

  const savedResults =
    data && !hasNextPage ? data.pages.flatMap(page => page.items) : [];
  const order = draft ?? {
    placements: savedResults,
    isWinnerMarked: data?.pages[0]?.summary?.isWinnerMarked ?? false,
  };
  const replaced = findChangedPlacements(order.placements, savedResults);

  return {
    query,
    order,
    replacedResults: new Map(replaced.map(result => [result.userId, result])),
    applyChanges: changes => setDraft(applyCorrection(order, changes)),
    buildPlaces: () =>
      order.placements.map(({userId, place, finalTable}) => ({
        userId,
        place,
        finalTable: place === 1 ? order.isWinnerMarked : finalTable,
      })),
  };
}
