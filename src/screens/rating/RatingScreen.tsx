import type {Season} from '@finalka/domain/rating/schemas';
import {getSeasonPhase} from '@finalka/domain/rating/seasons';
import type {City} from '@finalka/domain/system/schemas';
import {useFocusEffect} from '@react-navigation/native';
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
import {getServerNow} from '../../store/serverClockStore';
import {Leaderboard} from './components/Leaderboard';

/** The chosen season, or else the latest that has started, or else the first to come. */
function pickSeason(
  seasons: Season[],
  chosenSeasonId: string | null,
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
  const queryClient = useQueryClient();
  const seasonsQuery = useSeasons();
  const [chosenSeasonId, setChosenSeasonId] = useState<string | null>(null);
  const [city, setCity] = useState<City | null>(null);
  const [openSheet, setOpenSheet] = useState<'season' | 'city' | null>(null);
  const seasons = seasonsQuery.data?.items ?? [];
  const season = pickSeason(seasons, chosenSeasonId);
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
        key={`${season.id}:${city?.id}`}
        season={season}
        cityId={city?.id}
        onClearCity={() => setCity(null)}
        filters={
          <ChipRow>
            <Chip
              label={season.name}
              isSelected
              hasDropdown
              onPress={() => setOpenSheet('season')}
            />
            <Chip
              label={city?.name ?? t('common.city.all')}
              isSelected={city !== null}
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
        onChange={setChosenSeasonId}
      />
      <CitySheet
        isOpen={openSheet === 'city'}
        onClose={closeSheet}
        selectedCityId={city?.id}
        onSelect={setCity}
        onClear={() => setCity(null)}
      />
    </MainTabScreen>
  );
}
