import {
  periodUnitSchema,
  type PeriodUnit,
} from '@finalka/domain/analytics/schemas';
import Chart2 from 'iconsax-react-nativejs/dist/esm/Chart2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SkeletonList} from '../../components/Skeleton';
import {TopTabs} from '../../components/TopTabs';
import {useClubAnalytics} from '../../hooks/useAnalytics';
import type {ScreenProps} from '../../navigation/types';
import {AnalyticsReport} from './components/AnalyticsReport';

export function ClubAnalyticsScreen({
  route,
  navigation,
}: ScreenProps<'ClubAnalytics'>): ReactElement {
  const {t} = useTranslation();
  const unit: PeriodUnit = route.params.unit === 'month' ? 'month' : 'week';
  const query = useClubAnalytics(route.params.clubId, unit);

  return (
    <Screen title={t('analytics.title')} isWide onRefresh={query.refetch}>
      <TopTabs
        tabs={periodUnitSchema.options.map(value => ({
          value,
          label: t(`analytics.range.${value}`),
        }))}
        value={unit}
        onChange={value => navigation.setParams({unit: value})}
      />
      <QueryView
        query={query}
        skeleton={<SkeletonList count={3} itemClassName="h-44" />}>
        {analytics =>
          analytics.periods.some(period => period.tournamentCount > 0) ? (
            <AnalyticsReport analytics={analytics} unit={unit} />
          ) : (
            <EmptyState
              icon={Chart2}
              title={t('analytics.empty')}
              hint={t('analytics.emptyHint')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
