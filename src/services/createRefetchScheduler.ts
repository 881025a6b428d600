export const BURST_REFETCH_COUNT = 5;
export const SUSTAINED_REFETCH_INTERVAL_MS = 2000;

export type RefetchScheduler = (isUrgent?: boolean) => void;

/**
 * Turns change notifications into calls of `refetch`: one at a time, and always one after the last change.
 * A token bucket lets occasional changes through at once and slows a sustained burst. Urgent changes skip it.
 */
export function createRefetchScheduler(
  refetch: () => Promise<void>,
): RefetchScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRefetching = false;
  let pendingChange: 'none' | 'normal' | 'urgent' = 'none';
  let bucketFullAtMs = 0;

  function getDelayMs(): number {
    const nextTokenAtMs =
      bucketFullAtMs -
      (BURST_REFETCH_COUNT - 1) * SUSTAINED_REFETCH_INTERVAL_MS;
    // The upper bound covers a device clock that was set back.
    return Math.min(
      Math.max(0, nextTokenAtMs - Date.now()),
      SUSTAINED_REFETCH_INTERVAL_MS,
    );
  }

  function startTimer(): void {
    if (pendingChange !== 'none' && !isRefetching) {
      clearTimeout(timer);
      timer = setTimeout(
        runRefetch,
        pendingChange === 'urgent' ? 0 : getDelayMs(),
      );
    }
  }

  async function runRefetch(): Promise<void> {
    pendingChange = 'none';
    isRefetching = true;
    bucketFullAtMs = Math.min(
      Math.max(bucketFullAtMs, Date.now()) + SUSTAINED_REFETCH_INTERVAL_MS,
      Date.now() + BURST_REFETCH_COUNT * SUSTAINED_REFETCH_INTERVAL_MS,
    );
    try {
      await refetch();
    } finally {
      isRefetching = false;
      startTimer();
    }
  }

  return (isUrgent = false) => {
    if (isUrgent || pendingChange === 'none') {
      pendingChange = isUrgent ? 'urgent' : 'normal';
      startTimer();
    }
  };
}
