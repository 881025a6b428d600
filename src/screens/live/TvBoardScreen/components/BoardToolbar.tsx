import {useNavigation} from '@react-navigation/native';
import Maximize4 from 'iconsax-react-nativejs/dist/esm/Maximize4';
import VolumeHigh from 'iconsax-react-nativejs/dist/esm/VolumeHigh';
import VolumeSlash from 'iconsax-react-nativejs/dist/esm/VolumeSlash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../components/Button';
import {ChevronLeft} from '../../../../components/glyphs';
import {IconButton} from '../../../../components/IconButton';
import {Text} from '../../../../components/Text';
import {useDevice} from '../../../../device/DeviceContext';
import {useIsOnline} from '../../../../hooks/useAppStatus';
import {showToast} from '../../../../services/toasts';
import type {BoardSound} from '../hooks/useBoardSound';

export function BoardToolbar({sound}: {sound: BoardSound}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {presentation} = useDevice();
  const isOnline = useIsOnline();

  function toggleFullscreen(): void {
    sound.confirmSound();
    presentation
      ?.toggleFullscreen()
      .catch(() =>
        showToast({tone: 'error', message: t('live.board.fullscreenFailed')}),
      );
  }

  return (
    <View className="flex-row items-center gap-2 px-[3%] py-2">
      {navigation.canGoBack() && (
        <IconButton
          icon={ChevronLeft}
          label={t('live.board.close')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Text
        role="status"
        variant="title3"
        tone="warning"
        numberOfLines={1}
        className="flex-1">
        {isOnline ? '' : t('live.board.offline')}
      </Text>
      {presentation && (
        <>
          {sound.status === 'on' ? (
            <IconButton
              icon={VolumeHigh}
              label={t('live.board.mute')}
              onPress={sound.toggleSound}
            />
          ) : (
            <Button
              icon={VolumeSlash}
              label={t('live.board.unmute')}
              variant="subtle"
              size="medium"
              onPress={sound.toggleSound}
            />
          )}
          <IconButton
            icon={Maximize4}
            iconVariant="Linear"
            label={t('live.board.fullscreen')}
            onPress={toggleFullscreen}
          />
        </>
      )}
    </View>
  );
}
