/** Frozen until a test moves it. */
export class FakeClock {
  private timeMs = Date.parse('2030-03-01T09:00:00Z');

  now() {
    return new Date(this.timeMs);
  }

  set(instant: string | Date) {
    this.timeMs = new Date(instant).getTime();
  }

  advance(durationMs: number) {
    this.timeMs += durationMs;
  }
}
