import {useFocusEffect} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useRef} from 'react';
import {invalidateRoutes} from './useApi';

/** A screen stays mounted behind others, so its seat counts are read again each time it returns to the front. */
export function useScheduleRefresh(): void {
  const queryClient = useQueryClient();
  const hasBeenFocused = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (hasBeenFocused.current) {
        invalidateRoutes(queryClient, [
          'listTournaments',
          'listPastClubTournaments',
          'listMyPasses',
        ]);
      }
      hasBeenFocused.current = true;
    }, [queryClient]),
  );
}
