import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useDevice} from '../device/DeviceContext';
import type {Notifications} from '../device/types/notifications';
import {useAlertStore} from '../store/alertStore';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** `inexact`: Android shows notifications, but may fire a scheduled one late. */
type PermissionStatus = 'missing' | 'inexact' | 'granted';

async function getPermissionStatus({
  hasPermission,
  exactAlarms,
}: Notifications): Promise<PermissionStatus> {
  if (!(await hasPermission())) {
    return 'missing';
  }
  return !exactAlarms || (await exactAlarms.hasPermission())
    ? 'granted'
    : 'inexact';
}

/** Read again whenever the app returns to the foreground, as it does from the system's settings. */
export function usePermissionStatus(): PermissionStatus | undefined {
  const {notifications} = useDevice();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => getPermissionStatus(notifications),
    networkMode: 'always',
  }).data;
}

export function useRequestPermission(): () => Promise<boolean> {
  const {notifications} = useDevice();
  const queryClient = useQueryClient();
  return async () => {
    useAlertStore.setState({hasRequestedPermission: true});
    const isGranted = await notifications.requestPermission();
    await queryClient.invalidateQueries({queryKey: PERMISSION_QUERY_KEY});
    return isGranted;
  };
}

/** Returns a function that asks for the notification permission on its first call only. */
export function useAlertPermission(): () => void {
  const requestPermission = useRequestPermission();
  return () => {
    if (!useAlertStore.getState().hasRequestedPermission) {
      requestPermission().catch(console.warn);
    }
  };
}
