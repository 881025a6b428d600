import type {Club} from '@finalka/domain/clubs/schemas';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useClub} from '../../hooks/useClubs';
import {useDistanceLabel} from '../../hooks/useDistanceLabel';
import {formatClubAddress} from '../../utils/formatClubAddress';
import {joinDetails} from '../../utils/joinDetails';
import {Avatar} from '../Avatar';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {Skeleton} from '../Skeleton';

function ClubLinkRow({club}: {club: Club}): ReactElement {
  const navigation = useNavigation();
  const distanceLabel = useDistanceLabel(club);
  return (
    <ListRow
      title={club.name}
      subtitle={joinDetails([formatClubAddress(club), distanceLabel])}
      leading={<Avatar name={club.name} size={40} />}
      onPress={() => navigation.navigate('ClubDetail', {clubId: club.id})}
    />
  );
}

export function ClubLinkCard({clubId}: {clubId: string}): ReactElement | null {
  const {data: club, isLoading, error} = useClub(clubId);
  if (isLoading) {
    return <Skeleton className="h-[74px] rounded-3xl" />;
  }
  if (!club || error?.code === 'club_not_found') {
    return null;
  }
  return (
    <ListGroup>
      <ClubLinkRow club={club} />
    </ListGroup>
  );
}
