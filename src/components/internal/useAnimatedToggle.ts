import {useEffect, useRef, useState} from 'react';
import {AccessibilityInfo, Animated} from 'react-native';

/** Animates between 0 and 1 as `isOn` changes, or jumps when the user prefers reduced motion. */
export function useAnimatedToggle(
  isOn: boolean,
  durationMs: number,
): Animated.Value {
  const [progress] = useState(() => new Animated.Value(Number(isOn)));
  const wasOn = useRef(isOn);

  useEffect(() => {
    if (wasOn.current === isOn) {
      return;
    }
    wasOn.current = isOn;
    void AccessibilityInfo.isReduceMotionEnabled().then(isMotionReduced =>
      Animated.timing(progress, {
        toValue: Number(isOn),
        duration: isMotionReduced ? 0 : durationMs,
        useNativeDriver: false,
      }).start(),
    );
  }, [durationMs, isOn, progress]);

  return progress;
}
