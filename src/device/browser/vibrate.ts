import type {VibrationResult} from '../types/device';

const PATTERNS_MS = {success: [60], error: [120, 80, 120]};

export function vibrate(result: VibrationResult): void {
  // Safari has no Vibration API.
  navigator.vibrate?.(PATTERNS_MS[result]);
}
