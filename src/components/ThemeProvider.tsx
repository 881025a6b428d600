import {colorScheme} from 'nativewind';
import {useLayoutEffect, type ReactElement, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import type {ColorScheme} from '../constants/theme';
import {useDevice} from '../device/DeviceContext';
import {ColorSchemeContext} from '../hooks/useThemeColors';

interface ThemeProviderProps {
  preference: ColorScheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({
  preference,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  // In a browser NativeWind paints 'system' as light. On a phone an explicit scheme
  // overrides Appearance, which would hide later changes of the system setting.
  const nativeWindScheme = useDevice().platform === 'web' ? scheme : preference;

  useLayoutEffect(() => colorScheme.set(nativeWindScheme), [nativeWindScheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ColorSchemeContext>
  );
}
