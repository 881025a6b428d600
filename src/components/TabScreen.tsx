import {useMemo, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {LAYOUT} from '../constants/theme';
import {BottomFade} from './internal/BottomFade';
import {ScreenBody, type ScreenBodyProps} from './internal/ScreenBody';
import {styles} from './internal/styles';
import {ScreenLayoutContext} from './internal/useScreenScroll';
import {ScreenBanner} from './ScreenBanner';
import {useTabBarInset} from './TabBar';
import {Text} from './Text';

interface TabScreenProps extends Omit<ScreenBodyProps, 'isWide'> {
  title: string;
  headerRight?: ReactNode;
}

export function TabScreen({
  title,
  headerRight,
  ...body
}: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = useTabBarInset();
  const layout = useMemo(
    () => ({paddingTop: 16, paddingBottom}),
    [paddingBottom],
  );

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      className="flex-1 bg-page">
      <View
        className="z-10 w-full max-w-column self-center rounded-b-[32px] bg-raised"
        style={[styles.barShadow, {paddingTop: insets.top}]}>
        <View className="min-h-[76px] flex-row items-center gap-3 px-5 py-2">
          <Text
            role="heading"
            variant="title2"
            numberOfLines={1}
            className="flex-1">
            {title}
          </Text>
          {headerRight}
        </View>
      </View>
      <ScreenBanner />
      <ScreenLayoutContext value={layout}>
        <ScreenBody {...body} />
      </ScreenLayoutContext>
      <BottomFade height={paddingBottom - LAYOUT.tabBarHeight / 2} />
    </KeyboardAvoidingView>
  );
}
