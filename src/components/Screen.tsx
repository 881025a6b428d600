import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {twMerge} from 'tailwind-merge';
import {Glow} from './Glow';
import {BottomFade} from './internal/BottomFade';
import {
  getColumnClass,
  ScreenBody,
  type ScreenBodyProps,
} from './internal/ScreenBody';
import {ScreenHeader, type ScreenHeaderProps} from './internal/ScreenHeader';
import {ScreenLayoutContext} from './internal/useScreenScroll';
import {ScreenBanner} from './ScreenBanner';

const BOTTOM_MARGIN = 16;
const HEADER_FADE_OFFSET = 8;

interface ScreenProps extends ScreenHeaderProps, ScreenBodyProps {
  hasGlow?: boolean;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
}

export function Screen({
  title,
  headerRight,
  hasBackButton,
  onBack,
  hasGlow = false,
  footer,
  isWide,
  ...body
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const paddingBottom = BOTTOM_MARGIN + (footer ? 0 : insets.bottom);
  const layout = useMemo(
    () => ({
      paddingTop: 8,
      paddingBottom,
      onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
        setIsScrolled(event.nativeEvent.contentOffset.y > HEADER_FADE_OFFSET);
      },
    }),
    [paddingBottom],
  );

  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{paddingLeft: insets.left, paddingRight: insets.right}}>
      {hasGlow && <Glow />}
      {/* An edge-to-edge Android window does not resize for the keyboard, so both phones pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        className="flex-1">
        <ScreenHeader
          title={title}
          headerRight={headerRight}
          hasBackButton={hasBackButton}
          onBack={onBack}
          isWide={isWide}
          isScrolled={isScrolled}
        />
        <ScreenBanner />
        <View className="flex-1">
          <ScreenLayoutContext value={layout}>
            <ScreenBody isWide={isWide} {...body} />
          </ScreenLayoutContext>
          {footer ? <BottomFade height={BOTTOM_MARGIN} /> : null}
        </View>
        {footer ? (
          <View
            className={twMerge('gap-2 px-5 pt-2', getColumnClass(isWide))}
            style={{paddingBottom: insets.bottom + BOTTOM_MARGIN}}>
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
