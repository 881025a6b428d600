import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {PersonAvatar} from '../../components/shared/PersonAvatar';
import {useBlockedUsers, useUnblockUser} from '../../hooks/useModeration';

export function BlockedUsersScreen(): ReactElement {
  const {t} = useTranslation();
  const blockedUsersQuery = useBlockedUsers();
  const unblockUser = useUnblockUser();
  return (
    <Screen title={t('moderation.blockedUsers.title')} body="fixed">
      <PagedList
        query={blockedUsersQuery}
        isGrouped
        getKey={person => person.userId}
        renderItem={person => (
          <ListRow
            title={person.displayName}
            leading={<PersonAvatar person={person} size={40} />}
            action={
              <Button
                variant="subtle"
                size="small"
                label={t('moderation.unblock.label')}
                aria-label={`${t('moderation.unblock.label')}: ${person.displayName}`}
                isLoading={
                  unblockUser.isPending &&
                  unblockUser.variables.params.id === person.userId
                }
                onPress={() =>
                  unblockUser.mutate({params: {id: person.userId}})
                }
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon={Profile2User}
            title={t('moderation.blockedUsers.empty')}
            hint={t('moderation.blockedUsers.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
