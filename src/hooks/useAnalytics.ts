import {
  buildExportFileName,
  type ExportKind,
} from '@finalka/domain/analytics/exportFileName';
import {
  CSV_MEDIA_TYPE,
  type PeriodUnit,
} from '@finalka/domain/analytics/schemas';
import type {Tournament} from '@finalka/domain/tournaments/schemas';
import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../device/DeviceContext';
import {RequestError} from '../services/ApiClient';
import {useServerClient} from '../services/ServerClient';
import {showToast} from '../services/toasts';
import {useApiQuery, type ApiQuery} from './useApi';

const EXPORT_ROUTES = {
  roster: 'exportRoster',
  results: 'exportResults',
} as const;
const BYTE_ORDER_MARK = '\ufeff';

export function useClubAnalytics(
  clubId: string,
  unit: PeriodUnit,
): ApiQuery<'getClubAnalytics'> {
  return useApiQuery('getClubAnalytics', {params: {id: clubId}, query: {unit}});
}

/** Decoding a response as text drops the BOM, which Excel needs to detect UTF-8. */
function restoreByteOrderMark(text: string): string {
  return text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
}

export function useCsvExport(
  tournament: Tournament,
  kind: ExportKind,
): UseMutationResult<void, Error, void> {
  const {t} = useTranslation();
  const {api} = useServerClient();
  const {sharing} = useDevice();
  return useMutation({
    async mutationFn() {
      const csv = await api.call(EXPORT_ROUTES[kind], {
        params: {id: tournament.id},
      });
      await sharing.saveFile({
        name: buildExportFileName(kind, tournament),
        mimeType: CSV_MEDIA_TYPE,
        content: restoreByteOrderMark(csv),
      });
    },
    onError: error =>
      showToast({
        tone: 'error',
        message:
          error instanceof RequestError
            ? error.message
            : t('analytics.export.failed'),
      }),
  });
}
