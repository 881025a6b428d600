import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {twMerge} from 'tailwind-merge';
import {ChevronLeft} from '../glyphs';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {getColumnClass} from './ScreenBody';
import {useAnimatedToggle} from './useAnimatedToggle';

export interface ScreenHeaderProps {
  title?: string;
  headerRight?: ReactNode;
  hasBackButton?: boolean;
  /** Replaces `navigation.goBack`. */
  onBack?: () => void;
  isWide?: boolean;
}

function BackButton({onBack}: {onBack?: () => void}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      variant="outline"
      label={t('kit.back')}
      onPress={() => (onBack ? onBack() : navigation.goBack())}
    />
  );
}

export function ScreenHeader({
  title,
  headerRight,
  hasBackButton = true,
  onBack,
  isWide,
  isScrolled,
}: ScreenHeaderProps & {isScrolled: boolean}): ReactElement {
  const insets = useSafeAreaInsets();
  const opacity = useAnimatedToggle(isScrolled, 200);
  if (!title && !headerRight && !hasBackButton) {
    return <View style={{height: insets.top}} />;
  }
  return (
    <View style={{paddingTop: insets.top}}>
      <Animated.View style={[StyleSheet.absoluteFill, {opacity}]}>
        <View className="flex-1 border-b border-line bg-raised" />
      </Animated.View>
      <View
        className={twMerge(
          'min-h-[72px] flex-row items-center gap-3 px-5 py-2',
          getColumnClass(isWide),
        )}>
        <View className="grow flex-row">
          <View className="w-11">
            {hasBackButton && <BackButton onBack={onBack} />}
          </View>
        </View>
        {title ? (
          <Text
            role="heading"
            variant="bodyStrong"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            className="shrink text-center leading-5">
            {title}
          </Text>
        ) : null}
        <View className="grow flex-row justify-end">
          <View className="min-w-11 flex-row gap-2">{headerRight}</View>
        </View>
      </View>
    </View>
  );
}
