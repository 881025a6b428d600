import type {Person} from '@finalka/domain/common/person';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListRow} from '../../../components/ListRow';
import {PersonAvatar} from '../../../components/shared/PersonAvatar';

export function ParticipantRow({person}: {person: Person}): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<PersonAvatar person={person} size={40} />}
      title={person.displayName}
      onPress={() => navigation.navigate('PlayerCard', {userId: person.userId})}
    />
  );
}
