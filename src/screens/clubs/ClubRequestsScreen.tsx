import Buildings2 from 'iconsax-react-nativejs/dist/esm/Buildings2';
import LocationAdd from 'iconsax-react-nativejs/dist/esm/LocationAdd';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {useClubRequestMutation, useClubRequests} from '../../hooks/useClubs';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import type {ScreenProps} from '../../navigation/types';
import {ClubRequestCard} from './requests/ClubRequestCard';

export function ClubRequestsScreen({
  navigation,
}: ScreenProps<'ClubRequests'>): ReactElement {
  const {t} = useTranslation();
  const requestsQuery = useClubRequests();
  const userQuery = useCurrentUser();
  const withdrawRequest = useClubRequestMutation('withdrawClubRequest');
  const [withdrawalId, setWithdrawalId] = useState<string | null>(null);
  const closeSheet = (): void => setWithdrawalId(null);

  return (
    <Screen
      title={t('clubs.requests.title')}
      body="fixed"
      footer={
        <Button
          icon={LocationAdd}
          label={t('clubs.requests.add')}
          onPress={() => navigation.navigate('ClubForm')}
        />
      }>
      <PagedList
        query={requestsQuery}
        getKey={club => club.id}
        renderItem={club => (
          <ClubRequestCard
            club={club}
            isAdmin={userQuery.data?.clubId === club.id}
            onWithdraw={() => setWithdrawalId(club.id)}
          />
        )}
        empty={
          <EmptyState
            icon={Buildings2}
            title={t('clubs.requests.empty')}
            hint={t('clubs.requests.invitation')}
          />
        }
        onRefresh={userQuery.refetch}
      />
      <ConfirmSheet
        isOpen={withdrawalId !== null}
        title={t('clubs.requests.withdrawTitle')}
        message={t('clubs.requests.withdrawMessage')}
        confirmLabel={t('clubs.requests.withdraw')}
        isDestructive
        isLoading={withdrawRequest.isPending}
        onConfirm={() =>
          withdrawalId &&
          withdrawRequest.mutate(
            {params: {id: withdrawalId}},
            {onSettled: closeSheet},
          )
        }
        onClose={closeSheet}
      />
    </Screen>
  );
}
