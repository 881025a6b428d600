const OUT_OF_VIEW_MS = 2000;

interface ScanGate {
  /** Call for every frame that contains a code. True when the frame starts a new scan. */
  acceptFrame: (text: string, nowMs: number, isBusy: boolean) => boolean;
  reset: () => void;
}

/** A code held in view is one scan. It counts again after 2 s out of view, or after `reset`. */
export function createScanGate(): ScanGate {
  const lastSeenMsByText = new Map<string, number>();
  return {
    acceptFrame(text, nowMs, isBusy) {
      const isStillInView =
        nowMs - (lastSeenMsByText.get(text) ?? -Infinity) < OUT_OF_VIEW_MS;
      // A code that first appears during another check stays unrecorded, so a later frame scans it.
      const isAccepted = !isStillInView && !isBusy;
      if (isStillInView || isAccepted) {
        lastSeenMsByText.set(text, nowMs);
      }
      return isAccepted;
    },
    reset: () => lastSeenMsByText.clear(),
  };
}
