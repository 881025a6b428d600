import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useDevice} from '../device/DeviceContext';

/** While the screen is focused, Android's back button calls `onBack` instead of leaving it. */
export function useBackPress(onBack: () => void): void {
  const {interceptBackPress} = useDevice();
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(onBack);

  useEffect(
    () =>
      isFocused ? interceptBackPress?.(() => handleBackPress()) : undefined,
    [interceptBackPress, isFocused],
  );
}
