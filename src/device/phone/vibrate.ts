import {trigger} from 'react-native-haptic-feedback';
import type {VibrationResult} from '../types/device';

export function vibrate(result: VibrationResult): void {
  trigger(result === 'success' ? 'notificationSuccess' : 'notificationError');
}
