import type {ClubDetail} from '@finalka/domain/clubs/schemas';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {useCurrentUser} from '../../../hooks/useCurrentUser';

/** The club's admins cannot review it, so they get the editor of its details. */
export function ClubMainAction({club}: {club: ClubDetail}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().data?.clubId === club.id;
  if (isAdmin) {
    return (
      <Button
        label={t('clubs.detail.edit')}
        onPress={() => navigation.navigate('ClubForm', {clubId: club.id})}
      />
    );
  }
  return (
    <Button
      label={t(club.ownReview ? 'reviews.edit' : 'reviews.write')}
      onPress={() => navigation.navigate('WriteReview', {clubId: club.id})}
    />
  );
}
