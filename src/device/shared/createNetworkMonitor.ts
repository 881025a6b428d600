import type {NetworkMonitor} from '../types/device';

const PROBE_TIMEOUT_MS = 8_000;
const PROBE_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 4_000;
/** One lost request on a mobile network is not an outage. */
const OFFLINE_FAILURE_COUNT = 2;

/** Calls the listener whenever reachability may have changed. Returns the unsubscribe function. */
type ConnectionSource = (
  listener: (isConnected: boolean) => void,
) => () => void;

async function pingServer(pingUrl: string): Promise<boolean> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  try {
    const response = await fetch(pingUrl, {
      method: 'HEAD',
      cache: 'no-store',
      signal: controller.signal,
    });
    // A captive portal answers 200 or redirects.
    return response.status === 204;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

/** A lost connection is reported at once; only the server's response reports being online. */
export function createNetworkMonitor(
  serverUrl: string,
  subscribeToConnection: ConnectionSource,
): NetworkMonitor {
  const pingUrl = `${serverUrl.replace(/\/$/, '')}/ping`;

  return {
    subscribe(listener) {
      let lastReported: boolean | undefined;
      let failureCount = 0;
      let currentProbeId = 0;
      let timer: ReturnType<typeof setTimeout> | undefined;

      function reportStatus(isOnline: boolean): void {
        if (isOnline !== lastReported) {
          lastReported = isOnline;
          listener(isOnline);
        }
      }

      function cancelProbe(): void {
        clearTimeout(timer);
        currentProbeId += 1;
      }

      async function runProbe(): Promise<void> {
        cancelProbe();
        const probeId = currentProbeId;
        const isReachable = await pingServer(pingUrl);
        if (probeId !== currentProbeId) {
          return;
        }
        const retryDelayMs = Math.min(
          FIRST_RETRY_DELAY_MS * 2 ** failureCount,
          MAX_RETRY_DELAY_MS,
        );
        timer = setTimeout(
          runProbe,
          isReachable ? PROBE_INTERVAL_MS : retryDelayMs,
        );
        failureCount = isReachable ? 0 : failureCount + 1;
        if (isReachable || failureCount >= OFFLINE_FAILURE_COUNT) {
          reportStatus(isReachable);
        }
      }

      void runProbe();
      const unsubscribe = subscribeToConnection(isConnected => {
        void runProbe();
        if (!isConnected) {
          reportStatus(false);
        }
      });
      return () => {
        unsubscribe();
        cancelProbe();
      };
    },
  };
}
