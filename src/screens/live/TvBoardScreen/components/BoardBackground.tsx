import {vars} from 'nativewind';
import type {ReactElement, ReactNode} from 'react';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Glow} from '../../../../components/Glow';
import {THEME_COLORS} from '../../../../constants/theme';
import {ColorSchemeContext} from '../../../../hooks/useThemeColors';
import {toCssVariables} from '../../../../utils/toCssVariables';

const DARK_VARIABLES = vars(toCssVariables(THEME_COLORS.dark));

/** Dark in both themes: a white TV dazzles a dim room. */
export function BoardBackground({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {top, right, bottom, left} = useSafeAreaInsets();
  return (
    <ColorSchemeContext value="dark">
      <StatusBar barStyle="light-content" />
      <View role="main" className="flex-1" style={DARK_VARIABLES}>
        <View
          className="flex-1 bg-page"
          style={{
            paddingTop: top,
            paddingRight: right,
            paddingBottom: bottom,
            paddingLeft: left,
          }}>
          <Glow variant="card" />
          {children}
        </View>
      </View>
    </ColorSchemeContext>
  );
}
