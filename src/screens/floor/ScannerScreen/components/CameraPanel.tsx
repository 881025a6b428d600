import {useIsFocused} from '@react-navigation/native';
import CameraSlash from 'iconsax-react-nativejs/dist/esm/CameraSlash';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Card} from '../../../../components/Card';
import {EmptyState} from '../../../../components/EmptyState';
import {IconButton} from '../../../../components/IconButton';
import {Spinner} from '../../../../components/Spinner';
import {useDevice} from '../../../../device/DeviceContext';
import type {CameraState} from '../../../../device/types/scanner';
import type {ScanState} from '../hooks/useScanner';

const FRAME_COLORS = {
  idle: 'border-white',
  checking: 'border-lavender',
  accepted: 'border-lime',
  rejected: 'border-error',
};
const FRAME_CORNERS = [
  'left-0 top-0 rounded-tl-3xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-3xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-3xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-3xl border-b-4 border-r-4',
];

export function isCameraUnavailable({status}: CameraState): boolean {
  return status === 'denied' || status === 'missing';
}

interface CameraPanelProps {
  camera: CameraState;
  onCameraChange: (camera: CameraState) => void;
  scanStatus: ScanState['status'];
  onScan: (text: string) => void;
}

export function CameraPanel({
  camera,
  onCameraChange,
  scanStatus,
  onScan,
}: CameraPanelProps): ReactElement {
  const {t} = useTranslation();
  const {QrScanner, KeepAwake, openSettings} = useDevice();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const isUnavailable = isCameraUnavailable(camera);
  const deniedHint = t(
    openSettings ? 'floor.camera.deniedHint' : 'floor.camera.deniedBrowserHint',
  );

  function restartCamera(): void {
    onCameraChange({status: 'starting'});
    setAttemptCount(attemptCount + 1);
  }

  return (
    <>
      {isFocused && <KeepAwake />}
      {/* The scanner stays mounted while it is unavailable, so that a phone recovers after Settings. */}
      <View
        className={twMerge(
          'min-h-44 flex-1 overflow-hidden rounded-3xl bg-black',
          isUnavailable && 'hidden',
        )}>
        <View className="absolute inset-0">
          <QrScanner
            key={attemptCount}
            isActive={isFocused}
            isTorchOn={isTorchOn}
            onScan={onScan}
            onStateChange={onCameraChange}
          />
        </View>
        <View className="absolute inset-0 items-center justify-center">
          <View className="aspect-square h-3/4 max-h-56 items-center justify-center">
            {FRAME_CORNERS.map(corner => (
              <View
                key={corner}
                className={twMerge(
                  'absolute h-10 w-10',
                  corner,
                  FRAME_COLORS[scanStatus],
                )}
              />
            ))}
            {camera.status === 'starting' && <Spinner tone="white" />}
          </View>
        </View>
        {camera.status === 'ready' && camera.hasTorch && (
          <IconButton
            icon={Flash}
            label={t(
              isTorchOn ? 'floor.camera.torchOff' : 'floor.camera.torchOn',
            )}
            variant={isTorchOn ? 'filled' : 'inverse'}
            className="absolute bottom-3 right-3"
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </View>
      {isUnavailable && scanStatus === 'idle' && (
        <Card className="grow justify-center py-0">
          <EmptyState
            icon={CameraSlash}
            tone="warning"
            title={t(
              camera.status === 'denied'
                ? 'floor.camera.denied'
                : 'floor.camera.missing',
            )}
            hint={
              camera.status === 'denied'
                ? deniedHint
                : t('floor.camera.missingHint')
            }
            action={
              camera.status === 'denied' && openSettings
                ? {
                    label: t('floor.camera.openSettings'),
                    onPress: () => openSettings(),
                  }
                : {label: t('kit.retry'), onPress: restartCamera}
            }
          />
        </Card>
      )}
    </>
  );
}
