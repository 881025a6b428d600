import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {ClubFactsCard} from '../../components/clubs/ClubFactsCard';
import {ClubRequestHeading} from '../../components/clubs/ClubRequestHeading';
import {ClubStatusNotice} from '../../components/clubs/ClubStatusNotice';
import {RouteButton} from '../../components/clubs/RouteButton';
import {HeroCard} from '../../components/HeroCard';
import {IconButton} from '../../components/IconButton';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {useModeratedClub} from '../../hooks/useClubModeration';
import type {ScreenProps} from '../../navigation/types';
import {ClubAdmins} from './moderation/ClubAdmins';
import {RequesterCard} from './moderation/RequesterCard';
import {StatusActions} from './moderation/StatusActions';

export function ClubModerationScreen({
  route,
  navigation,
}: ScreenProps<'ClubModeration'>): ReactElement {
  const {t} = useTranslation();
  const {clubId} = route.params;
  const clubQuery = useModeratedClub(clubId);

  return (
    <Screen
      title={t('clubs.moderation.title')}
      headerRight={
        clubQuery.data && (
          <IconButton
            variant="outline"
            icon={Edit2}
            label={t('clubs.detail.edit')}
            onPress={() => navigation.navigate('ClubForm', {clubId})}
          />
        )
      }
      footer={clubQuery.data && <StatusActions club={clubQuery.data} />}
      onRefresh={clubQuery.refetch}>
      <QueryView query={clubQuery}>
        {club => (
          <>
            <HeroCard>
              <ClubRequestHeading club={club} />
            </HeroCard>
            {club.statusReason !== null && <ClubStatusNotice club={club} />}
            {(club.status === 'verified' || club.admins.length > 0) && (
              <ClubAdmins club={club} />
            )}
            <SectionHeader title={t('clubs.form.editTitle')} />
            <ClubFactsCard club={club} />
            <View className="flex-row gap-3">
              <Button
                variant="tonal"
                label={t('clubs.requests.open')}
                className="flex-1"
                onPress={() => navigation.navigate('ClubDetail', {clubId})}
              />
              <RouteButton club={club} className="flex-1" />
            </View>
            {club.status !== 'verified' && club.requester && (
              <RequesterCard requester={club.requester} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
