import {buildRoutePath} from '@finalka/domain/api/definitions';
import {tournamentRoutes} from '@finalka/domain/tournaments/routes';
import {onlineManager} from '@tanstack/react-query';
import CalendarAdd from 'iconsax-react-nativejs/dist/esm/CalendarAdd';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {ListRow} from '../../../components/ListRow';
import {useServerClient} from '../../../services/ServerClient';
import {showToast} from '../../../services/toasts';
import {getLanguage} from '../../../utils/i18n';

/** Opens the event by link, so that the system offers its calendar and the app needs no calendar permission. */
export function CalendarRow({
  tournamentId,
}: {
  tournamentId: string;
}): ReactElement {
  const {t} = useTranslation();
  const {serverUrl} = useServerClient();

  function openCalendarFile(): void {
    if (!onlineManager.isOnline()) {
      showToast({tone: 'error', message: t('common.noConnection')});
      return;
    }
    const path = buildRoutePath(tournamentRoutes.getTournamentCalendar, {
      id: tournamentId,
    });
    Linking.openURL(`${serverUrl}${path}?language=${getLanguage()}`).catch(() =>
      showToast({
        tone: 'error',
        message: t('tournaments.detail.calendarFailed'),
      }),
    );
  }

  return (
    <ListRow
      icon={CalendarAdd}
      title={t('tournaments.detail.addToCalendar')}
      onPress={openCalendarFile}
    />
  );
}
