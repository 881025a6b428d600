import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon, type Glyph} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {showToast} from '../../../components/Toast';
import {useDevice} from '../../../device/DeviceContext';

interface CopyRowProps {
  icon: Glyph;
  title: string;
  value: string;
}

export function CopyRow({icon, title, value}: CopyRowProps): ReactElement {
  const {t} = useTranslation();
  const {sharing} = useDevice();

  function copyValue(): void {
    sharing.copyText(value).then(
      () => showToast({tone: 'success', message: t('common.copied')}),
      () => showToast({tone: 'error', message: t('profile.copyFailed')}),
    );
  }

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={value}
      accessibilityHint={t('profile.copyHint')}
      trailing={<Icon icon={Copy} size={18} tone="secondary" />}
      onPress={copyValue}
    />
  );
}
