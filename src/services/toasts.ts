import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {useToastStore, type ToastOptions} from '../store/toastStore';

const DURATIONS_MS = {success: 3000, error: 5000, info: 6000};

/** `ToastHost` draws the toast. */
export function showToast(toast: ToastOptions): void {
  useToastStore.setState({visibleToast: toast});
  AccessibilityInfo.announceForAccessibility(toast.message);
  Toast.show({
    type: 'card',
    props: toast,
    visibilityTime: DURATIONS_MS[toast.tone],
    onHide: () => {
      if (useToastStore.getState().visibleToast === toast) {
        useToastStore.setState({visibleToast: null, inset: 0});
      }
    },
  });
}
