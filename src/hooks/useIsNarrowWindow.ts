import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** True when a small phone or large text leaves no room for side-by-side layouts. */
export function useIsNarrowWindow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
