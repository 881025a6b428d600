import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {showToast} from '../services/toasts';
import {useToastStore, type ToastOptions} from '../store/toastStore';
import {ChevronRight, Info} from './glyphs';
import {Icon} from './Icon';
import {OptionalPressable} from './internal/OptionalPressable';
import {styles} from './internal/styles';
import {Text} from './Text';

const TOAST_TONES = {
  success: {icon: TickCircle, tone: 'success'},
  error: {icon: Danger, tone: 'error'},
  info: {icon: Info, tone: 'violet'},
} as const;

const TOP_MARGIN = 12;

function renderToast({
  isVisible,
  hide,
  props: {tone, title, message, onPress},
}: ToastConfigParams<ToastOptions>): ReactElement | null {
  if (!isVisible) {
    return null;
  }
  const handlePress = (): void => {
    hide();
    onPress?.();
  };
  return (
    <View
      role="alert"
      className="w-full max-w-column px-5"
      style={styles.pointerEventsBoxNone}
      onLayout={({nativeEvent}) =>
        useToastStore.setState({inset: TOP_MARGIN + nativeEvent.layout.height})
      }>
      <OptionalPressable
        onPress={handlePress}
        className="min-h-14 flex-row items-center gap-3 rounded-3xl border border-line bg-raised px-4 py-3"
        style={styles.floatingShadow}>
        <Icon size={24} {...TOAST_TONES[tone]} />
        <View className="flex-1">
          {title ? <Text variant="smallStrong">{title}</Text> : null}
          <Text variant={title ? 'small' : 'smallStrong'}>{message}</Text>
        </View>
        {onPress && <Icon icon={ChevronRight} size={18} />}
      </OptionalPressable>
    </View>
  );
}

/** Toasts appear in the most recently mounted host. A modal covers the app's, so it mounts its own. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  // When a modal closes, its toast moves to the host underneath.
  useEffect(() => {
    const toastBeforeMount = useToastStore.getState().visibleToast;
    return () => {
      const {visibleToast} = useToastStore.getState();
      if (visibleToast && visibleToast !== toastBeforeMount) {
        showToast(visibleToast);
      }
    };
  }, []);

  return (
    <Toast
      type="card"
      config={{card: renderToast}}
      topOffset={insets.top + TOP_MARGIN}
    />
  );
}
