import type {Season} from '@finalka/domain/rating/schemas';
import {getSeasonPhase} from '@finalka/domain/rating/seasons';
import {
  useFocusEffect,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../../components/Chip';
import {EmptyState} from '../../components/EmptyState';
import {OptionSheet} from '../../components/OptionSheet';
import {QueryView} from '../../components/QueryView';
import {formatSeasonDates} from '../../components/rating/formatSeasonDates';
import {CitySheet} from '../../components/shared/CitySheet';
import {MainTabScreen} from '../../components/shared/MainTabScreen';
import {invalidateRoutes} from '../../hooks/useApi';
import {useSeasons} from '../../hooks/useRating';
import {useCity} from '../../hooks/useSystem';
import type {TabScreenProps} from '../../navigation/types';
import {getServerNow} from '../../store/serverClockStore';
import {Leaderboard} from './components/Leaderboard';

/** The chosen season, or else the latest that has started, or else the first to come. */
function pickSeason(
  seasons: Season[],
  chosenSeasonId: string | undefined,
): Season | undefined {
  return (
    seasons.find(({id}) => id === chosenSeasonId) ??
    seasons.find(
      season => getSeasonPhase(season, getServerNow()) !== 'upcoming',
    ) ??
    seasons.at(-1)
  );
}

export function RatingScreen(): ReactElement {
  const {t} = useTranslation();
  const route = useRoute<TabScreenProps<'Rating'>['route']>();
  const navigation = useNavigation<TabScreenProps<'Rating'>['navigation']>();
  const queryClient = useQueryClient();
  const seasonsQuery = useSeasons();
  const cityId = Number(route.params?.cityId) || undefined;
  const cityName = useCity(cityId).data?.name ?? t('common.city.title');
  const [openSheet, setOpenSheet] = useState<'season' | 'city' | null>(null);
  const seasons = seasonsQuery.data?.items ?? [];
  const season = pickSeason(seasons, route.params?.seasonId);
  const clearCity = (): void => navigation.setParams({cityId: undefined});
  const closeSheet = (): void => setOpenSheet(null);

  // The tab stays mounted while other players' results move the ranks.
  useFocusEffect(
    useCallback(() => {
      invalidateRoutes(queryClient, [
        'listSeasons',
        'getSeasonSummary',
        'listStandings',
      ]);
    }, [queryClient]),
  );

  if (!season) {
    return (
      <MainTabScreen
        title={t('common.tabs.rating')}
        onRefresh={seasonsQuery.refetch}>
        <QueryView query={seasonsQuery}>
          {() => (
            <EmptyState
              icon={Cup}
              title={t('rating.noSeasons')}
              hint={t('rating.noSeasonsHint')}
            />
          )}
        </QueryView>
      </MainTabScreen>
    );
  }

  return (
    <MainTabScreen title={t('common.tabs.rating')} body="fixed">
      <Leaderboard
        key={`${season.id}:${cityId}`}
        season={season}
        cityId={cityId}
        onClearCity={clearCity}
        filters={
          <ChipRow>
            <Chip
              label={season.name}
              isSelected
              hasDropdown
              onPress={() => setOpenSheet('season')}
            />
            <Chip
              label={cityId ? cityName : t('common.city.all')}
              isSelected={cityId !== undefined}
              hasDropdown
              onPress={() => setOpenSheet('city')}
            />
          </ChipRow>
        }
      />
      <OptionSheet
        isOpen={openSheet === 'season'}
        onClose={closeSheet}
        title={t('rating.season')}
        options={seasons.map(option => ({
          value: option.id,
          label: option.name,
          hint: formatSeasonDates(option),
        }))}
        value={season.id}
        onChange={seasonId => navigation.setParams({seasonId})}
      />
      <CitySheet
        isOpen={openSheet === 'city'}
        onClose={closeSheet}
        selectedCityId={cityId}
        onSelect={city => navigation.setParams({cityId: String(city.id)})}
        onClear={clearCity}
      />
    </MainTabScreen>
  );
}
