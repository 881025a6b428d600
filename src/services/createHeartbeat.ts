import {useServerClockStore} from '../store/serverClockStore';

const PING_INTERVAL_MS = 20_000;
const PONG_TIMEOUT_MS = 8000;
// The offset is wrong by at most half of the round trip.
const MAX_CLOCK_SAMPLE_ROUND_TRIP_MS = 1000;

interface Heartbeat {
  sendPing(): void;
  handlePong(serverTime: string): void;
  stop(): void;
}

/** Detects a dead connection and measures the server's clock. React Native exposes no protocol-level ping. */
export function createHeartbeat(
  writePing: () => void,
  onTimeout: () => void,
): Heartbeat {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let pingSentAtMs: number | null = null;

  function sendPing(): void {
    if (pingSentAtMs !== null) {
      return;
    }
    clearTimeout(timer);
    pingSentAtMs = Date.now();
    timer = setTimeout(onTimeout, PONG_TIMEOUT_MS);
    writePing();
  }

  function stop(): void {
    clearTimeout(timer);
    pingSentAtMs = null;
  }

  function handlePong(serverTime: string): void {
    const roundTripMs = Date.now() - (pingSentAtMs ?? 0);
    if (roundTripMs <= MAX_CLOCK_SAMPLE_ROUND_TRIP_MS) {
      useServerClockStore.setState({
        offsetMs: Math.round(
          Date.parse(serverTime) + roundTripMs / 2 - Date.now(),
        ),
      });
    }
    stop();
    timer = setTimeout(sendPing, PING_INTERVAL_MS);
  }

  return {sendPing, handlePong, stop};
}
