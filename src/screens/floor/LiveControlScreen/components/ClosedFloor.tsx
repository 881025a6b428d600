import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../../components/ListGroup';
import {ExportButtons} from '../../../../components/live/ExportButtons';
import {Notice} from '../../../../components/Notice';
import {TournamentResults} from '../../../../components/rating/TournamentResults';
import {Screen} from '../../../../components/Screen';
import type {ApiQuery} from '../../../../hooks/useApi';
import {useFloorContext} from '../../FloorContext';
import {BoardLinkButton} from './BoardLinkButton';
import {LogLinkRow} from './FloorMenu';

export function ClosedFloor({
  query,
}: {
  query: ApiQuery<'getFloor'>;
}): ReactElement {
  const {t} = useTranslation();
  const {tournament} = useFloorContext().floor;
  return (
    <Screen
      title={tournament.title}
      headerRight={<BoardLinkButton />}
      onRefresh={query.refetch}>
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
    </Screen>
  );
}
