import {isTerminalStatus} from '@finalka/domain/tournaments/status';
import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/DeviceContext';
import {
  reportReminders,
  scheduleReminders,
} from '../../services/alerts/reminders';
import {useServerClient} from '../../services/ServerClient';
import {usePassStore} from '../../store/passStore';
import {usePermissionStatus} from '../useAlertPermission';
import {useIsAppActive, useIsOnline} from '../useAppStatus';
import {useCurrentUser} from '../useCurrentUser';

/** Keeps the device's start reminders in sync with the saved passes and the start toggle. */
export function useDeviceReminders(): void {
  const {api} = useServerClient();
  const {notifications} = useDevice();
  const {language} = useTranslation().i18n;
  const isEnabled = useCurrentUser().data?.notifyStart;
  const passes = usePassStore(state => state.passes);
  const permissionStatus = usePermissionStatus();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  const {mutate: syncReminders} = useMutation({
    // Mutations of one scope run one after another.
    scope: {id: 'deviceReminders'},
    async mutationFn(hasReminders: boolean) {
      const tournaments = usePassStore
        .getState()
        .passes.map(({tournament}) => tournament)
        .filter(({status}) => hasReminders && !isTerminalStatus(status));
      await scheduleReminders(notifications, tournaments);
      await reportReminders(api);
    },
  });

  useEffect(() => {
    if (isEnabled !== undefined) {
      syncReminders(isEnabled);
    }
  }, [
    syncReminders,
    isEnabled,
    passes,
    language,
    permissionStatus,
    isAppActive,
    isOnline,
  ]);
}
