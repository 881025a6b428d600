import type {ExportKind} from '@finalka/domain/analytics/exportFileName';
import type {Tournament} from '@finalka/domain/tournaments/schemas';
import DocumentDownload from 'iconsax-react-nativejs/dist/esm/DocumentDownload';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCsvExport} from '../../hooks/useAnalytics';
import {Button} from '../Button';

function ExportButton({
  tournament,
  kind,
}: {
  tournament: Tournament;
  kind: ExportKind;
}): ReactElement {
  const {t} = useTranslation();
  const csvExport = useCsvExport(tournament, kind);
  return (
    <Button
      label={t(`analytics.export.${kind}`)}
      icon={DocumentDownload}
      variant="subtle"
      isLoading={csvExport.isPending}
      onPress={() => csvExport.mutate()}
    />
  );
}

export function ExportButtons({
  tournament,
}: {
  tournament: Tournament;
}): ReactElement {
  return (
    <View className="gap-2">
      {tournament.status === 'finished' && (
        <ExportButton tournament={tournament} kind="results" />
      )}
      <ExportButton tournament={tournament} kind="roster" />
    </View>
  );
}
