import type {ActionResult, Floor} from '@finalka/domain/floor/schemas';
import {isTerminalStatus} from '@finalka/domain/tournaments/status';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {SkeletonList} from '../../../components/Skeleton';
import type {ApiQuery} from '../../../hooks/useApi';
import {useLiveState} from '../../../hooks/useClock';
import {useFloor} from '../../../hooks/useFloor';
import type {ScreenProps} from '../../../navigation/types';
import {FloorProvider} from '../components/FloorProvider';
import {ClosedFloor} from './components/ClosedFloor';
import {OpenFloor} from './components/OpenFloor';
import {SharingSheets} from './components/SharingSheets';

interface LoadedFloorProps {
  floor: Floor;
  query: ApiQuery<'getFloor'>;
}

function LoadedFloor({floor, query}: LoadedFloorProps): ReactElement {
  const [lastResult, setLastResult] = useState<ActionResult | null>(null);
  return (
    <FloorProvider floor={floor} onResult={setLastResult}>
      {isTerminalStatus(floor.tournament.status) ? (
        <ClosedFloor query={query} />
      ) : (
        <OpenFloor query={query} lastResult={lastResult} />
      )}
      <SharingSheets />
    </FloorProvider>
  );
}

export function LiveControlScreen({
  route,
}: ScreenProps<'LiveControl'>): ReactElement {
  const {t} = useTranslation();
  const {tournamentId} = route.params;
  const floorQuery = useFloor(tournamentId);
  // The clock's card is above the roster, so its height must be known before any row is shown.
  const liveQuery = useLiveState(tournamentId);
  const isClockLoading = liveQuery.isLoading && !liveQuery.isFetched;
  if (floorQuery.data && !isClockLoading) {
    return (
      <LoadedFloor
        key={tournamentId}
        floor={floorQuery.data}
        query={floorQuery}
      />
    );
  }
  return (
    <Screen title={t('floor.title')} onRefresh={floorQuery.refetch}>
      <QueryView query={floorQuery}>{() => <SkeletonList />}</QueryView>
    </Screen>
  );
}
