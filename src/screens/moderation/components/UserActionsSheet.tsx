import type {ModeratedUser} from '@finalka/domain/moderation/schemas';
import {useNavigation} from '@react-navigation/native';
import Buildings from 'iconsax-react-nativejs/dist/esm/Buildings';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import Slash from 'iconsax-react-nativejs/dist/esm/Slash';
import ProfileCircle from 'iconsax-react-nativejs/dist/esm/ProfileCircle';
import UserTick from 'iconsax-react-nativejs/dist/esm/UserTick';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {BanUserSheet} from '../../../components/moderation/BanUserSheet';
import {Sheet} from '../../../components/Sheet';
import {useCopyText} from '../../../hooks/useCopyText';
import {useUnbanUser} from '../../../hooks/useModeration';

interface UserActionsSheetProps {
  user: ModeratedUser | null;
  onClose: () => void;
}

export function UserActionsSheet({
  user,
  onClose,
}: UserActionsSheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const copyText = useCopyText();
  const unbanUser = useUnbanUser();
  const [userToBan, setUserToBan] = useState<ModeratedUser | null>(null);
  const clubId = user?.clubId;

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <>
      <Sheet
        isOpen={user !== null}
        title={user?.displayName ?? ''}
        onClose={onClose}>
        {user && (
          <ListGroup>
            <ListRow
              icon={ProfileCircle}
              title={t('moderation.users.openCard')}
              onPress={() =>
                closeAndRun(() =>
                  navigation.navigate('PlayerCard', {userId: user.userId}),
                )
              }
            />
            <ListRow
              icon={Copy}
              title={t('moderation.users.copyId')}
              subtitle={user.userId}
              trailing={null}
              onPress={() => closeAndRun(() => copyText(user.userId))}
            />
            {clubId ? (
              <ListRow
                icon={Buildings}
                title={t('moderation.users.manageClub')}
                subtitle={t('moderation.users.adminOf', {
                  clubName: user.clubName,
                })}
                onPress={() =>
                  closeAndRun(() =>
                    navigation.navigate('ClubModeration', {clubId}),
                  )
                }
              />
            ) : null}
            {user.isBanned && (
              <ListRow
                icon={UserTick}
                title={t('moderation.unban')}
                trailing={null}
                disabled={unbanUser.isPending}
                onPress={() =>
                  unbanUser.mutate(
                    {params: {id: user.userId}},
                    {onSuccess: onClose},
                  )
                }
              />
            )}
            {!user.isBanned && !user.isModerator && (
              <ListRow
                icon={Slash}
                title={t('moderation.ban.label')}
                isDestructive
                onPress={() => closeAndRun(() => setUserToBan(user))}
              />
            )}
          </ListGroup>
        )}
      </Sheet>
      <BanUserSheet user={userToBan} onClose={() => setUserToBan(null)} />
    </>
  );
}
