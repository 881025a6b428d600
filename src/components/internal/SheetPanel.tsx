import BottomSheet, {
  BottomSheetFlatList,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {LAYOUT} from '../../constants/theme';
import {Cross} from '../glyphs';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {SheetContext} from './SheetContext';
import {SHEET_ANIMATION_MS, type SheetPanelProps} from './sheetTypes';
import {styles} from './styles';

const TOP_MARGIN = 40;
const FULL_HEIGHT = ['100%'];

function SheetHeader(): ReactElement {
  const {t} = useTranslation();
  const sheet = useContext(SheetContext);
  return (
    <View className="px-5 pb-2 pt-2">
      <View className="h-1 w-10 self-center rounded-full bg-primary/15" />
      <View className="mt-1 flex-row items-center gap-3">
        <Text
          role="heading"
          aria-level={2}
          variant="title3"
          className="flex-1 py-1.5">
          {sheet?.title}
        </Text>
        <IconButton
          icon={Cross}
          label={t('kit.close')}
          onPress={sheet?.onClose}
        />
      </View>
    </View>
  );
}

function SheetBackground(): ReactElement {
  return (
    <View
      className="absolute inset-0 rounded-t-[32px] bg-surface"
      style={styles.pointerEventsNone}
    />
  );
}

export function SheetPanel<Item>({
  isOpen,
  onClose,
  title,
  footer,
  list,
  children,
}: SheetPanelProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const animationConfigs = useBottomSheetTimingConfigs({
    duration: SHEET_ANIMATION_MS,
  });
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: animatedIndex.value + 1,
  }));

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.snapToIndex(0);
    } else {
      sheetRef.current?.close();
    }
  }, [isOpen]);

  // Not padding: a browser reports no content size change when only padding changes.
  const footerSpacer = <View style={{height: footerHeight}} />;
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: LAYOUT.gutter,
    },
  } as const;

  return (
    <SheetContext value={{title, onClose}}>
      <GestureHandlerRootView>
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
          <View
            // Takes the initial focus, which would otherwise scroll to the off-screen sheet.
            tabIndex={-1}
            className="flex-1 bg-black/60"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
        </Animated.View>
        <View
          className="w-full max-w-column flex-1 self-center"
          style={styles.pointerEventsBoxNone}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={animatedIndex}
            animationConfigs={animationConfigs}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHeader}
            enableDynamicSizing={!list}
            snapPoints={list && FULL_HEIGHT}
            topInset={insets.top + TOP_MARGIN}
            enablePanDownToClose
            // Overdrag pads the sheet below the window, and focus in a browser scrolls into that padding.
            enableOverDrag={false}
            overDragResistanceFactor={0}
            enableBlurKeyboardOnGesture
            keyboardBlurBehavior="restore"
            onClose={onClose}>
            <View className="flex-1">
              {list ? (
                <>
                  <View className="gap-3 px-5 pb-2">{children}</View>
                  <BottomSheetFlatList
                    initialNumToRender={16}
                    ListFooterComponent={footerSpacer}
                    {...scrollProps}
                    {...list}
                  />
                </>
              ) : (
                <BottomSheetScrollView tabIndex={0} {...scrollProps}>
                  <View className="gap-3">{children}</View>
                  {footerSpacer}
                </BottomSheetScrollView>
              )}
              <View
                className="absolute inset-x-0 bottom-0 bg-surface px-5"
                style={{paddingBottom: insets.bottom + 16}}
                onLayout={event =>
                  setFooterHeight(event.nativeEvent.layout.height)
                }>
                {footer ? <View className="gap-2 pt-4">{footer}</View> : null}
              </View>
            </View>
          </BottomSheet>
        </View>
        {/* Blocks a second tap on an action while the sheet slides out. */}
        {!isOpen && (
          <View
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
          />
        )}
      </GestureHandlerRootView>
    </SheetContext>
  );
}
