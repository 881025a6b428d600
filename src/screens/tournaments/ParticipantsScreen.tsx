import People from 'iconsax-react-nativejs/dist/esm/People';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {useParticipants} from '../../hooks/useRegistrations';
import {useTournamentUpdates} from '../../hooks/useTournamentUpdates';
import type {ScreenProps} from '../../navigation/types';
import {ParticipantRow} from './components/ParticipantRow';

export function ParticipantsScreen({
  route,
}: ScreenProps<'Participants'>): ReactElement {
  const {tournamentId} = route.params;
  const {t} = useTranslation();
  const participantsQuery = useParticipants(tournamentId);
  useTournamentUpdates(tournamentId, ['listParticipants']);

  return (
    <Screen title={t('tournaments.participants.title')} body="fixed">
      <PagedList
        query={participantsQuery}
        isGrouped
        getKey={person => person.userId}
        renderItem={person => <ParticipantRow person={person} />}
        empty={
          <EmptyState
            icon={People}
            title={t('tournaments.participants.empty')}
            hint={t('tournaments.participants.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
