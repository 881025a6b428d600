import type {Season, SeasonSummary} from '@finalka/domain/rating/schemas';
import {getSeasonPhase} from '@finalka/domain/rating/seasons';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {HeroCard} from '../../../components/HeroCard';
import {LineChart} from '../../../components/LineChart';
import {StandingFigures} from '../../../components/rating/StandingFigures';
import {Text} from '../../../components/Text';
import {useServerNow} from '../../../hooks/useServerNow';
import {formatDay, formatInteger} from '../../../utils/format';

interface SeasonSummaryCardProps {
  season: Season;
  summary: SeasonSummary;
  action: ReactNode;
}

export function SeasonSummaryCard({
  season,
  summary: {standing, chart, pointsToTop100},
  action,
}: SeasonSummaryCardProps): ReactElement {
  const {t} = useTranslation();
  const phase = getSeasonPhase(season, useServerNow());

  function formatOutlook(): string {
    if (phase === 'upcoming') {
      return t('rating.outlook.upcoming', {date: formatDay(season.startDate)});
    }
    if (phase === 'ended') {
      return t('rating.outlook.ended', {
        date: formatDay(season.endDate, 'year'),
      });
    }
    if (!standing) {
      return t('rating.outlook.notPlayed');
    }
    return pointsToTop100 > 0
      ? t('rating.outlook.gap', {
          count: pointsToTop100,
          points: formatInteger(pointsToTop100),
        })
      : t('rating.outlook.inTop100', {date: formatDay(season.endDate)});
  }

  return (
    <HeroCard className="gap-2">
      <StandingFigures standing={standing} />
      {chart.length > 0 && (
        <LineChart
          values={[0, ...chart.map(point => point.totalPoints)]}
          label={t('rating.chart')}
        />
      )}
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="caption" tone="secondary" className="grow basis-32">
          {formatOutlook()}
        </Text>
        {action}
      </View>
    </HeroCard>
  );
}
