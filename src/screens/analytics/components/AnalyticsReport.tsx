import type {
  AnalyticsPeriod,
  ClubAnalytics,
  PeriodUnit,
} from '@finalka/domain/analytics/schemas';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BarChart} from '../../../components/BarChart';
import {Card} from '../../../components/Card';
import {SectionHeader} from '../../../components/SectionHeader';
import {StatGrid, StatTile} from '../../../components/StatTile';
import {Text} from '../../../components/Text';
import {formatDecimal, formatInteger} from '../../../utils/format';
import {getLanguage} from '../../../utils/i18n';

const CHARTED_METRICS = [
  'checkInCount',
  'noShowCount',
  'returningPlayerCount',
  'newPlayerCount',
] as const;

/** Two cells share a row in a wide window. */
const CELL_CLASS_NAME = 'shrink grow basis-96';

type Metric = Exclude<keyof AnalyticsPeriod, 'startDate'>;

/** "25.02" or "Feb": six labels must fit across a 320 px screen. */
function formatPeriodLabel(startDate: string, unit: PeriodUnit): string {
  if (unit === 'month') {
    return new Date(startDate)
      .toLocaleDateString(getLanguage(), {month: 'short', timeZone: 'UTC'})
      .slice(0, 3);
  }
  const [, month, day] = startDate.split('-');
  return `${day}.${month}`;
}

export function AnalyticsReport({
  analytics: {periods, playerCount},
  unit,
}: {
  analytics: ClubAnalytics;
  unit: PeriodUnit;
}): ReactElement {
  const {t} = useTranslation();
  const sumMetric = (metric: Metric): number =>
    periods.reduce((total, period) => total + period[metric], 0);
  const tournamentCount = sumMetric('tournamentCount');
  const checkInCount = sumMetric('checkInCount');
  const noShowCount = sumMetric('noShowCount');
  const noShowPercent = (100 * noShowCount) / (checkInCount + noShowCount);

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <View className={CELL_CLASS_NAME}>
          <StatGrid>
            <StatTile
              icon={Calendar}
              value={formatInteger(tournamentCount)}
              label={t('analytics.tournaments', {count: tournamentCount})}
            />
            <StatTile
              icon={Profile2User}
              value={formatInteger(playerCount)}
              label={t('analytics.players', {count: playerCount})}
            />
          </StatGrid>
        </View>
        <View className={CELL_CLASS_NAME}>
          <StatGrid>
            <StatTile
              icon={People}
              value={formatDecimal(checkInCount / tournamentCount)}
              label={t('analytics.averageField')}
            />
            <StatTile
              icon={UserRemove}
              value={`${formatDecimal(noShowPercent)}%`}
              label={t('analytics.noShowRate')}
            />
          </StatGrid>
        </View>
        {CHARTED_METRICS.map(metric => (
          <Card key={metric} className={CELL_CLASS_NAME}>
            <SectionHeader title={t(`analytics.charts.${metric}.title`)} />
            <Text variant="caption" tone="secondary" className="mb-3">
              {t(`analytics.charts.${metric}.hint`)}
            </Text>
            <BarChart
              label={t(`analytics.charts.${metric}.title`)}
              bars={periods.map(period => ({
                label: formatPeriodLabel(period.startDate, unit),
                value: period[metric],
                isHighlighted: period === periods.at(-1),
              }))}
            />
          </Card>
        ))}
      </View>
      <Text variant="caption" tone="secondary">
        {t(`analytics.note.${unit}`)}
      </Text>
    </>
  );
}
