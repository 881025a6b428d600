import type {ModeratedClub} from '@finalka/domain/clubs/schemas';
import type {Person} from '@finalka/domain/common/person';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {Cross, Plus} from '../../../components/glyphs';
import {IconButton} from '../../../components/IconButton';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {SectionHeader} from '../../../components/SectionHeader';
import {PersonAvatar} from '../../../components/shared/PersonAvatar';
import {Sheet} from '../../../components/Sheet';
import {useClubAdminMutation} from '../../../hooks/useClubModeration';
import {AssignAdminForm} from './AssignAdminForm';

export function ClubAdmins({club}: {club: ModeratedClub}): ReactElement {
  const {t} = useTranslation();
  const assignAdmin = useClubAdminMutation('assignClubAdmin');
  const removeAdmin = useClubAdminMutation('removeClubAdmin');
  const [isAssigning, setIsAssigning] = useState(false);
  const [adminToRemove, setAdminToRemove] = useState<Person | null>(null);
  const {id, admins, requester} = club;
  const canAssign = club.status === 'verified';
  const isRequesterAdmin = admins.some(
    ({userId}) => userId === requester?.userId,
  );

  function confirmRemoval(): void {
    if (adminToRemove) {
      removeAdmin.mutate(
        {params: {id, userId: adminToRemove.userId}},
        {onSettled: () => setAdminToRemove(null)},
      );
    }
  }

  return (
    <>
      <SectionHeader title={t('clubs.admins.title')} />
      {admins.length === 0 && <Notice message={t('clubs.admins.empty')} />}
      <ListGroup>
        {admins.map(admin => (
          <ListRow
            key={admin.userId}
            title={admin.displayName}
            leading={<PersonAvatar person={admin} size={40} />}
            action={
              <IconButton
                icon={Cross}
                label={t('clubs.admins.removeNamed', {name: admin.displayName})}
                onPress={() => setAdminToRemove(admin)}
              />
            }
          />
        ))}
        {canAssign && requester && !isRequesterAdmin && (
          <ListRow
            title={requester.displayName}
            subtitle={t('clubs.moderation.requester')}
            leading={<PersonAvatar person={requester} size={40} />}
            action={
              <Button
                size="small"
                label={t('clubs.admins.assign')}
                isLoading={assignAdmin.isPending}
                onPress={() =>
                  assignAdmin.mutate({
                    params: {id},
                    body: {userId: requester.userId},
                  })
                }
              />
            }
          />
        )}
        {canAssign && (
          <ListRow
            icon={Plus}
            title={t('clubs.admins.assignById')}
            onPress={() => setIsAssigning(true)}
          />
        )}
      </ListGroup>
      <Sheet
        isOpen={isAssigning}
        title={t('clubs.admins.assignTitle')}
        onClose={() => setIsAssigning(false)}>
        <AssignAdminForm clubId={id} onSuccess={() => setIsAssigning(false)} />
      </Sheet>
      <ConfirmSheet
        isOpen={adminToRemove !== null}
        title={t('clubs.admins.removeTitle')}
        message={t('clubs.admins.removeMessage', {
          name: adminToRemove?.displayName,
        })}
        confirmLabel={t('clubs.admins.remove')}
        isDestructive
        isLoading={removeAdmin.isPending}
        onConfirm={confirmRemoval}
        onClose={() => setAdminToRemove(null)}
      />
    </>
  );
}
