import {CLUB_STATUSES} from '@finalka/domain/clubs/schemas';
import {MAX_SEARCH_LENGTH} from '@finalka/domain/common/limits';
import Buildings2 from 'iconsax-react-nativejs/dist/esm/Buildings2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ClubRequestHeading} from '../../components/clubs/ClubRequestHeading';
import {EmptyState} from '../../components/EmptyState';
import {ChevronRight, Plus} from '../../components/glyphs';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {useModeratedClubs} from '../../hooks/useClubModeration';
import type {ScreenProps} from '../../navigation/types';

export function ClubsQueueScreen({
  route,
  navigation,
}: ScreenProps<'ClubsQueue'>): ReactElement {
  const {t} = useTranslation();
  const selectedStatus =
    CLUB_STATUSES.find(status => status === route.params?.status) ?? 'pending';
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const clubsQuery = useModeratedClubs(selectedStatus, searchText.trim());

  return (
    <Screen
      title={t('clubs.queue.title')}
      body="fixed"
      headerRight={
        <IconButton
          variant="outline"
          icon={Plus}
          label={t('clubs.requests.add')}
          onPress={() => navigation.navigate('ClubForm')}
        />
      }>
      <SearchField
        label={t('clubs.queue.search')}
        value={searchText}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={setSearchText}
        className="mx-5 my-1"
      />
      <PagedList
        query={clubsQuery}
        getKey={club => club.id}
        header={
          !isSearching && (
            <View className="flex-row flex-wrap gap-x-2">
              {CLUB_STATUSES.map(status => (
                <Chip
                  key={status}
                  label={t(`clubs.queue.filter.${status}`)}
                  isSelected={status === selectedStatus}
                  onPress={() => navigation.setParams({status})}
                />
              ))}
            </View>
          )
        }
        renderItem={club => (
          <Card
            className="flex-row items-center gap-2"
            onPress={() =>
              navigation.navigate('ClubModeration', {clubId: club.id})
            }>
            <View className="flex-1">
              <ClubRequestHeading club={club} />
            </View>
            <Icon icon={ChevronRight} size={18} />
          </Card>
        )}
        empty={
          <EmptyState
            icon={Buildings2}
            title={t(
              isSearching
                ? 'clubs.catalogue.noMatches'
                : `clubs.queue.empty.${selectedStatus}`,
            )}
            hint={t('clubs.queue.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
