import type {Person} from '@finalka/domain/common/person';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {PersonAvatar} from '../../../components/shared/PersonAvatar';

export function RequesterCard({requester}: {requester: Person}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        title={requester.displayName}
        subtitle={t('clubs.moderation.requester')}
        leading={<PersonAvatar person={requester} size={40} />}
        onPress={() =>
          navigation.navigate('PlayerCard', {userId: requester.userId})
        }
      />
    </ListGroup>
  );
}
