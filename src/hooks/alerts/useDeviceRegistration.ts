import {useQuery} from '@tanstack/react-query';
import {useDevice} from '../../device/DeviceContext';
import {useServerClient} from '../../services/ServerClient';
import {getOrCreateDeviceToken} from '../../store/alertStore';

/** Registers once per launch. It is a query, so that it waits for a connection and retries. */
export function useDeviceRegistration(): void {
  const {push} = useServerClient();
  const {platform} = useDevice();
  useQuery({
    queryKey: ['deviceRegistration'],
    async queryFn() {
      const token = getOrCreateDeviceToken();
      await push.register(token, platform);
      return token;
    },
    staleTime: Infinity,
  });
}
