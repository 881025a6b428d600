import type {ClubRequest} from '@finalka/domain/clubs/schemas';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ClubRequestHeading} from '../../../components/clubs/ClubRequestHeading';
import {ClubStatusNotice} from '../../../components/clubs/ClubStatusNotice';

interface ClubRequestCardProps {
  club: ClubRequest;
  isAdmin: boolean;
  onWithdraw: () => void;
}

export function ClubRequestCard({
  club,
  isAdmin,
  onWithdraw,
}: ClubRequestCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card className="gap-3">
      <ClubRequestHeading club={club} />
      <ClubStatusNotice club={club} />
      {(club.status === 'pending' || club.status === 'rejected') && (
        <View className="flex-row gap-2">
          <Button
            variant="tonal"
            size="medium"
            label={t('common.edit')}
            className="flex-1"
            onPress={() =>
              navigation.navigate('ClubForm', {requestId: club.id})
            }
          />
          <Button
            variant="subtle"
            size="medium"
            label={t('clubs.requests.withdraw')}
            className="flex-1"
            onPress={onWithdraw}
          />
        </View>
      )}
      {club.status === 'verified' && (
        <View className="gap-1">
          {isAdmin && (
            <Button
              variant="inverse"
              size="medium"
              label={t('clubs.requests.manage')}
              onPress={() => navigation.navigate('ClubTournaments')}
            />
          )}
          <Button
            variant="tonal"
            size="medium"
            label={t('clubs.requests.open')}
            onPress={() => navigation.navigate('ClubDetail', {clubId: club.id})}
          />
        </View>
      )}
    </Card>
  );
}
