import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {Animated, Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {LAYOUT} from '../constants/theme';
import {useThemeColors} from '../hooks/useThemeColors';
import {styles} from './internal/styles';
import {useAnimatedToggle} from './internal/useAnimatedToggle';
import {Text} from './Text';

const MARGIN = 16;
const ACTIVE_TAB_FLEX = 2.3;
const MIN_TAB_WIDTH = 44;
const MIN_ACTIVE_TAB_WIDTH = 138;

function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom + 4, MARGIN);
}

/** The distance from the bottom of the window at which content clears the floating tab bar. */
export function useTabBarInset(): number {
  return useTabBarOffset() + LAYOUT.tabBarHeight + MARGIN;
}

interface TabProps {
  title: string;
  renderIcon: BottomTabNavigationOptions['tabBarIcon'];
  isActive: boolean;
  onPress: () => void;
}

function Tab({title, renderIcon, isActive, onPress}: TabProps): ReactElement {
  const colors = useThemeColors();
  const progress = useAnimatedToggle(isActive, 300);
  const flexGrow = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [1, ACTIVE_TAB_FLEX],
  });
  const minWidth = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [MIN_TAB_WIDTH, MIN_ACTIVE_TAB_WIDTH],
  });

  return (
    <Animated.View style={{flexGrow, flexBasis: 0, minWidth}}>
      <Animated.View style={[StyleSheet.absoluteFill, {opacity: progress}]}>
        <View className="flex-1 rounded-full bg-inverse" />
      </Animated.View>
      <Pressable
        role="tab"
        aria-label={title}
        aria-selected={isActive}
        onPress={onPress}
        className="flex-1 flex-row items-center justify-center gap-1.5 overflow-hidden rounded-full px-2 active:opacity-70">
        <View aria-hidden>
          {renderIcon?.({
            focused: isActive,
            size: 24,
            color: isActive ? colors['on-inverse'] : colors.muted,
          })}
        </View>
        {isActive && (
          <Text
            variant="smallStrong"
            tone="onInverse"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            className="shrink">
            {title}
          </Text>
        )}
      </Pressable>
    </Animated.View>
  );
}

export function TabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps): ReactElement {
  const bottom = useTabBarOffset();
  return (
    <View
      role="navigation"
      className="absolute w-full max-w-column self-center px-4"
      style={[styles.pointerEventsBoxNone, {bottom}]}>
      <View
        role="tablist"
        className="flex-row rounded-full border border-card-line bg-raised p-[7px]"
        style={[styles.floatingShadow, {height: LAYOUT.tabBarHeight}]}>
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const isActive = index === state.index;

          function handlePress(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isActive && !event.defaultPrevented) {
              navigation.navigate(route.name, route.params);
            }
          }

          return (
            <Tab
              key={route.key}
              title={options?.title ?? route.name}
              renderIcon={options?.tabBarIcon}
              isActive={isActive}
              onPress={handlePress}
            />
          );
        })}
      </View>
    </View>
  );
}
