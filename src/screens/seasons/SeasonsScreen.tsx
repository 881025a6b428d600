import type {Season} from '@finalka/domain/rating/schemas';
import {getSeasonPhase} from '@finalka/domain/rating/seasons';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Plus} from '../../components/glyphs';
import {QueryList} from '../../components/QueryList';
import {formatSeasonDates} from '../../components/rating/formatSeasonDates';
import {Screen} from '../../components/Screen';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {useSeasons} from '../../hooks/useRating';
import {useServerNow} from '../../hooks/useServerNow';
import type {ScreenProps} from '../../navigation/types';

const PHASE_TINTS = {
  upcoming: 'violet',
  active: 'lime',
  ended: 'neutral',
} as const;

export function SeasonsScreen({
  navigation,
}: ScreenProps<'Seasons'>): ReactElement {
  const {t} = useTranslation();
  const seasonsQuery = useSeasons();
  const now = useServerNow();

  function renderSeason(season: Season): ReactElement {
    const phase = getSeasonPhase(season, now);
    return (
      <Card
        className="gap-1"
        onPress={() =>
          navigation.navigate('SeasonForm', {seasonId: season.id})
        }>
        <View className="flex-row items-start gap-3">
          <Text variant="bodyStrong" className="flex-1">
            {season.name}
          </Text>
          <Tag tone={PHASE_TINTS[phase]} label={t(`rating.seasons.${phase}`)} />
        </View>
        <Text variant="small" tone="secondary">
          {formatSeasonDates(season)}
        </Text>
      </Card>
    );
  }

  return (
    <Screen
      title={t('rating.seasons.title')}
      body="fixed"
      footer={
        <Button
          icon={Plus}
          label={t('rating.seasons.new')}
          onPress={() => navigation.navigate('SeasonForm')}
        />
      }>
      <QueryList
        query={seasonsQuery}
        items={seasonsQuery.data?.items}
        getKey={season => season.id}
        renderItem={renderSeason}
        empty={
          <EmptyState
            icon={Calendar}
            title={t('rating.noSeasons')}
            hint={t('rating.seasons.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
