const FROZEN_TIME_MS = Date.parse('2030-03-01T09:00:00Z');

/** Frozen until a test moves it. Given `Date.now`, it also runs by itself. */
export class FakeClock {
  private readonly getBaseTimeMs: () => number;
  private offsetMs = 0;

  constructor(getBaseTimeMs = () => FROZEN_TIME_MS) {
    this.getBaseTimeMs = getBaseTimeMs;
  }

  now() {
    return new Date(this.getBaseTimeMs() + this.offsetMs);
  }

  set(instant: string | Date) {
    this.offsetMs = new Date(instant).getTime() - this.getBaseTimeMs();
  }

  advance(durationMs: number) {
    this.offsetMs += durationMs;
  }
}
