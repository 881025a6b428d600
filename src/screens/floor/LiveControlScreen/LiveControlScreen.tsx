import type {Tournament} from '@finalka/domain/tournaments/schemas';
import {isTerminalStatus} from '@finalka/domain/tournaments/status';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../components/ListGroup';
import {BoardLinkButton} from '../../../components/live/BoardLinkButton';
import {ExportButtons} from '../../../components/live/ExportButtons';
import {Notice} from '../../../components/Notice';
import {QueryView} from '../../../components/QueryView';
import {TournamentResults} from '../../../components/rating/TournamentResults';
import {Screen} from '../../../components/Screen';
import {SkeletonList} from '../../../components/Skeleton';
import {useLiveState} from '../../../hooks/useClock';
import {useFloor} from '../../../hooks/useFloor';
import type {ScreenProps} from '../../../navigation/types';
import {LogLinkRow} from './components/FloorMenu';
import {OpenFloor} from './components/OpenFloor';

function ClosedFloor({tournament}: {tournament: Tournament}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      {tournament.status === 'finished' ? (
        <>
          <Notice
            tone="success"
            icon={TickCircle}
            message={t('floor.finish.done')}
          />
          <TournamentResults tournament={tournament} />
        </>
      ) : (
        <Notice
          tone="warning"
          icon={CloseCircle}
          message={t('floor.cancelled')}
        />
      )}
      <ExportButtons tournament={tournament} />
      <ListGroup>
        <LogLinkRow tournamentId={tournament.id} />
      </ListGroup>
    </>
  );
}

export function LiveControlScreen({
  route,
}: ScreenProps<'LiveControl'>): ReactElement {
  const {t} = useTranslation();
  const {tournamentId} = route.params;
  const floorQuery = useFloor(tournamentId);
  const floor = floorQuery.data;
  // The clock's card is above the roster, so its height must be known before any row is shown.
  const liveQuery = useLiveState(tournamentId);
  if (liveQuery.isLoading && !liveQuery.isFetched) {
    return (
      <Screen title={t('floor.title')}>
        <SkeletonList />
      </Screen>
    );
  }
  if (floor && !isTerminalStatus(floor.tournament.status)) {
    return <OpenFloor key={tournamentId} floor={floor} query={floorQuery} />;
  }
  return (
    <Screen
      title={floor?.tournament.title ?? t('floor.title')}
      headerRight={floor && <BoardLinkButton tournamentId={tournamentId} />}
      onRefresh={floorQuery.refetch}>
      <QueryView query={floorQuery}>
        {({tournament}) => <ClosedFloor tournament={tournament} />}
      </QueryView>
    </Screen>
  );
}
