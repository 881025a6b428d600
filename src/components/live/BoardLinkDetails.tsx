import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import ExportCurve from 'iconsax-react-nativejs/dist/esm/ExportCurve';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDevice} from '../../device/DeviceContext';
import {useClientConfig} from '../../hooks/useSystem';
import {useServerClient} from '../../services/ServerClient';
import {showToast} from '../../services/toasts';
import {Button} from '../Button';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {QrCode} from '../tournaments/QrCode';

interface BoardLinkDetailsProps {
  token: string;
  onOpenBoard: () => void;
  onRevoke: () => void;
}

export function BoardLinkDetails({
  token,
  onOpenBoard,
  onRevoke,
}: BoardLinkDetailsProps): ReactElement {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const {serverUrl} = useServerClient();
  const url = `${useClientConfig().data?.publicUrl ?? serverUrl}/tv/${token}`;

  const showCopiedToast = (): void =>
    showToast({tone: 'success', message: t('common.copied')});
  const showFailureToast = (): void =>
    showToast({tone: 'error', message: t('live.link.shareFailed')});

  function copyLink(): void {
    sharing.copyText(url).then(showCopiedToast, showFailureToast);
  }

  function shareLink(): void {
    sharing
      .shareLink({title: t('live.link.title'), url})
      .then(
        outcome => outcome === 'copied' && showCopiedToast(),
        showFailureToast,
      );
  }

  return (
    <>
      <View className="items-center gap-3">
        <QrCode value={url} label={t('live.link.qr')} size={184} />
        <Text selectable variant="bodyStrong" className="w-full text-center">
          {url}
        </Text>
        <Text variant="small" tone="secondary" className="text-center">
          {t('live.link.hint')}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <Button
          label={t('live.link.open')}
          className="flex-1"
          onPress={onOpenBoard}
        />
        <IconButton
          icon={Copy}
          label={t('live.link.copy')}
          variant="outline"
          onPress={copyLink}
        />
        <IconButton
          icon={ExportCurve}
          label={t('live.link.share')}
          variant="outline"
          onPress={shareLink}
        />
      </View>
      <Button
        label={t('live.link.revoke')}
        variant="danger"
        onPress={onRevoke}
      />
    </>
  );
}
