import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FavouriteClubs} from '../../components/clubs/FavouriteClubs';
import {WalkInCodeRow} from '../../components/floor/WalkInCodeRow';
import {ModeratorLinks} from '../../components/moderation/ModeratorLinks';
import {QueryView} from '../../components/QueryView';
import {PlayerRecord} from '../../components/rating/PlayerRecord';
import {SectionHeader} from '../../components/SectionHeader';
import {MainTabScreen} from '../../components/shared/MainTabScreen';
import {UpcomingRegistrations} from '../../components/tournaments/UpcomingRegistrations';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {AccountActions} from './components/AccountActions';
import {AccountLinks} from './components/AccountLinks';
import {AlertSettings} from './components/AlertSettings';
import {ClubAdminLinks} from './components/ClubAdminLinks';
import {ProfileHero} from './components/ProfileHero';

export function ProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const userQuery = useCurrentUser();

  return (
    <MainTabScreen
      title={t('common.tabs.profile')}
      onRefresh={() => queryClient.refetchQueries({type: 'active'})}>
      <QueryView isSection query={userQuery}>
        {user => (
          <>
            <ProfileHero user={user} />
            {user.clubId !== null && <ClubAdminLinks />}
            {user.role === 'moderator' && <ModeratorLinks />}
            <PlayerRecord userId={user.id} />
            <UpcomingRegistrations />
            <WalkInCodeRow />
            <FavouriteClubs />
            <AlertSettings user={user} />
          </>
        )}
      </QueryView>
      <SectionHeader title={t('profile.account')} />
      <AccountLinks />
      <AccountActions />
    </MainTabScreen>
  );
}
