import type {ModeratedClub} from '@finalka/domain/clubs/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useClubStatusMutation} from '../../../hooks/useClubModeration';
import {StatusReasonForm} from './StatusReasonForm';

export function StatusActions({club}: {club: ModeratedClub}): ReactElement {
  const {t} = useTranslation();
  const approveClub = useClubStatusMutation('approveClub');
  const restoreClub = useClubStatusMutation('restoreClub');
  const [openSheet, setOpenSheet] = useState<'rejection' | 'suspension' | null>(
    null,
  );
  const closeSheet = (): void => setOpenSheet(null);
  const {id, status} = club;

  return (
    <>
      {(status === 'pending' || status === 'rejected') && (
        <Button
          label={t('clubs.moderation.approve')}
          isLoading={approveClub.isPending}
          onPress={() => approveClub.mutate({params: {id}})}
        />
      )}
      {status === 'pending' && (
        <Button
          variant="outline"
          label={t('clubs.moderation.reject')}
          onPress={() => setOpenSheet('rejection')}
        />
      )}
      {status === 'verified' && (
        <Button
          variant="outline"
          label={t('clubs.moderation.suspend')}
          onPress={() => setOpenSheet('suspension')}
        />
      )}
      {status === 'suspended' && (
        <Button
          label={t('clubs.moderation.restore')}
          isLoading={restoreClub.isPending}
          onPress={() => restoreClub.mutate({params: {id}})}
        />
      )}
      <Sheet
        isOpen={openSheet === 'rejection'}
        title={t('clubs.moderation.rejectTitle')}
        onClose={closeSheet}>
        <Text tone="secondary">{t('clubs.moderation.rejectMessage')}</Text>
        <StatusReasonForm
          routeName="rejectClub"
          clubId={id}
          submitLabel={t('clubs.moderation.reject')}
          onSuccess={closeSheet}
        />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'suspension'}
        title={t('clubs.moderation.suspendTitle')}
        onClose={closeSheet}>
        <Text tone="secondary">{t('clubs.moderation.suspendMessage')}</Text>
        {club.futureTournamentCount > 0 && (
          <Notice
            tone="warning"
            message={t('clubs.moderation.cancellationWarning', {
              count: club.futureTournamentCount,
            })}
          />
        )}
        <StatusReasonForm
          routeName="suspendClub"
          clubId={id}
          submitLabel={t('clubs.moderation.suspend')}
          onSuccess={closeSheet}
        />
      </Sheet>
    </>
  );
}
