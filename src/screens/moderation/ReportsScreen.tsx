import type {Person} from '@finalka/domain/common/person';
import {REPORT_STATUSES} from '@finalka/domain/moderation/schemas';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {BanUserSheet} from '../../components/moderation/BanUserSheet';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {TopTabs} from '../../components/TopTabs';
import {
  useDismissReports,
  useReportCases,
  useSetContentHidden,
} from '../../hooks/useModeration';
import type {ScreenProps} from '../../navigation/types';
import {ReportCard} from './components/ReportCard';

export function ReportsScreen({
  route,
  navigation,
}: ScreenProps<'Reports'>): ReactElement {
  const {t} = useTranslation();
  const status =
    REPORT_STATUSES.find(value => value === route.params?.status) ?? 'open';
  const [userToBan, setUserToBan] = useState<Person | null>(null);
  const reportCasesQuery = useReportCases(status);
  const setContentHidden = useSetContentHidden();
  const dismissReports = useDismissReports();

  return (
    <Screen title={t('moderation.reports.title')} body="fixed">
      <TopTabs
        tabs={REPORT_STATUSES.map(value => ({
          value,
          label: t(`moderation.reports.${value}.tab`),
        }))}
        value={status}
        onChange={value => navigation.setParams({status: value})}
        className="mx-5 mb-1"
      />
      <PagedList
        key={status}
        query={reportCasesQuery}
        getKey={reportCase => reportCase.contentId}
        renderItem={reportCase => {
          const {kind, contentId, hidden, author} = reportCase;
          return (
            <ReportCard
              reportCase={reportCase}
              isTogglingHidden={
                setContentHidden.isPending &&
                setContentHidden.variables.body.contentId === contentId
              }
              isDismissing={
                dismissReports.isPending &&
                dismissReports.variables.params.id === contentId
              }
              onToggleHidden={() =>
                setContentHidden.mutate({
                  body: {kind, contentId, hidden: !hidden},
                })
              }
              onDismiss={() => dismissReports.mutate({params: {id: contentId}})}
              onBan={() => setUserToBan(author)}
            />
          );
        }}
        empty={
          <EmptyState
            icon={ShieldTick}
            tone="lime"
            title={t(`moderation.reports.${status}.empty`)}
            hint={t(`moderation.reports.${status}.emptyHint`)}
          />
        }
      />
      <BanUserSheet user={userToBan} onClose={() => setUserToBan(null)} />
    </Screen>
  );
}
