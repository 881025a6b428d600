import {MAX_SEARCH_LENGTH} from '@finalka/domain/common/limits';
import type {ModeratedUser} from '@finalka/domain/moderation/schemas';
import UserSearch from 'iconsax-react-nativejs/dist/esm/UserSearch';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {SectionHeader} from '../../components/SectionHeader';
import {PersonAvatar} from '../../components/shared/PersonAvatar';
import {Tag} from '../../components/Tag';
import {useUserSearch} from '../../hooks/useModeration';
import {joinDetails} from '../../utils/joinDetails';
import {UserActionsSheet} from './components/UserActionsSheet';

export function UserSearchScreen(): ReactElement {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [selectedUser, setSelectedUser] = useState<ModeratedUser | null>(null);
  const usersQuery = useUserSearch(searchText.trim());
  const isSearching = searchText.trim() !== '';
  const hasResults = Boolean(usersQuery.data?.pages[0]?.items.length);

  function describeUser({city, isModerator, clubName}: ModeratedUser): string {
    return joinDetails([
      city,
      isModerator && t('moderation.users.moderator'),
      clubName && t('moderation.users.adminOf', {clubName}),
    ]);
  }

  return (
    <Screen title={t('moderation.users.title')} body="fixed">
      <SearchField
        label={t('moderation.users.search')}
        value={searchText}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={setSearchText}
        className="mx-5 my-1"
      />
      <PagedList
        query={usersQuery}
        isGrouped
        header={
          !isSearching &&
          hasResults &&
          !usersQuery.isPlaceholderData && (
            <SectionHeader
              variant="subtle"
              title={t('moderation.users.bannedUsers')}
            />
          )
        }
        getKey={user => user.userId}
        renderItem={user => (
          <ListRow
            title={user.displayName}
            subtitle={describeUser(user)}
            leading={<PersonAvatar person={user} size={40} />}
            trailing={
              user.isBanned ? (
                <Tag tone="error" label={t('moderation.users.banned')} />
              ) : undefined
            }
            onPress={() => setSelectedUser(user)}
          />
        )}
        empty={
          <EmptyState
            icon={UserSearch}
            title={t(
              isSearching
                ? 'moderation.users.notFound'
                : 'moderation.users.prompt',
            )}
            hint={t(
              isSearching
                ? 'moderation.users.notFoundHint'
                : 'moderation.users.promptHint',
            )}
          />
        }
      />
      <UserActionsSheet
        user={selectedUser}
        onClose={() => setSelectedUser(null)}
      />
    </Screen>
  );
}
