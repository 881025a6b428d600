import {useTranslation} from 'react-i18next';
import {useDevice} from '../device/DeviceContext';
import {showToast} from '../services/toasts';

/** Copies to the clipboard and reports the result in a toast. Call it straight from a press handler. */
export function useCopyText(): (text: string) => void {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  return text =>
    sharing.copyText(text).then(
      () => showToast({tone: 'success', message: t('common.copied')}),
      () => showToast({tone: 'error', message: t('common.copyFailed')}),
    );
}
