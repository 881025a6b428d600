import {useNavigation} from '@react-navigation/native';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFavouriteClubs} from '../../hooks/useClubs';
import {Avatar} from '../Avatar';
import {UnreadBadge} from '../chat/UnreadBadge';
import {ChevronRight} from '../glyphs';
import {Icon} from '../Icon';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {QueryView} from '../QueryView';
import {SectionHeader} from '../SectionHeader';
import {Skeleton} from '../Skeleton';
import {NextPageButton} from './NextPageButton';

export function FavouriteClubs(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const favouritesQuery = useFavouriteClubs();
  const clubs = favouritesQuery.data?.pages.flatMap(page => page.items) ?? [];

  return (
    <View className="gap-3">
      <SectionHeader title={t('clubs.favourites.title')} />
      <QueryView
        isSection
        query={favouritesQuery}
        skeleton={<Skeleton className="h-[74px] rounded-3xl" />}>
        {() => (
          <ListGroup>
            {clubs.map(club => (
              <ListRow
                key={club.id}
                title={club.name}
                subtitle={club.city}
                leading={<Avatar name={club.name} size={40} />}
                trailing={
                  <>
                    <UnreadBadge clubId={club.id} />
                    <Icon icon={ChevronRight} size={18} />
                  </>
                }
                onPress={() =>
                  navigation.navigate('ClubDetail', {clubId: club.id})
                }
              />
            ))}
            {clubs.length === 0 && (
              <ListRow
                icon={Heart}
                title={t('clubs.favourites.empty')}
                subtitle={t('clubs.favourites.emptyHint')}
                onPress={() => navigation.navigate('Tabs', {screen: 'Clubs'})}
              />
            )}
          </ListGroup>
        )}
      </QueryView>
      <NextPageButton query={favouritesQuery} />
    </View>
  );
}
