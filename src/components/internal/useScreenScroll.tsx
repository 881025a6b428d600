import {onlineManager} from '@tanstack/react-query';
import {createContext, useContext, useState, type ReactElement} from 'react';
import {
  RefreshControl,
  type RefreshControlProps,
  type ScrollViewProps,
} from 'react-native';
import {LAYOUT} from '../../constants/theme';
import {useThemeColors} from '../../hooks/useThemeColors';

interface ScreenLayout {
  paddingTop: number;
  /** Clears the tab bar or the home indicator. */
  paddingBottom: number;
  onScroll?: ScrollViewProps['onScroll'];
}

export const ScreenLayoutContext = createContext<ScreenLayout>({
  paddingTop: 0,
  paddingBottom: 0,
});

export type RefreshHandler = () => Promise<unknown>;

type ScreenScrollProps = Pick<
  ScrollViewProps,
  | 'contentContainerStyle'
  | 'keyboardShouldPersistTaps'
  | 'onScroll'
  | 'refreshControl'
  | 'scrollEventThrottle'
>;

// The spinner follows the user's pull only, so background refetches stay invisible.
function useRefreshControl(
  onRefresh?: RefreshHandler,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        tintColor={colors.secondary}
        colors={[colors.violet]}
        progressBackgroundColor={colors.raised}
        onRefresh={() => {
          // Offline, a refetch stays pending until the connection returns.
          setIsRefreshing(onlineManager.isOnline());
          void onRefresh().finally(() => setIsRefreshing(false));
        }}
      />
    )
  );
}

/** Props for the main scroll view of the enclosing `Screen` or `TabScreen`. */
export function useScreenScroll(onRefresh?: RefreshHandler): ScreenScrollProps {
  const {onScroll, ...padding} = useContext(ScreenLayoutContext);
  return {
    contentContainerStyle: {paddingHorizontal: LAYOUT.gutter, ...padding},
    keyboardShouldPersistTaps: 'handled',
    onScroll,
    refreshControl: useRefreshControl(onRefresh),
    scrollEventThrottle: 16,
  };
}
