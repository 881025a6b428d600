import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Spinner} from '../../../components/Spinner';
import {Text} from '../../../components/Text';
import {useSocketStatus} from '../../../hooks/useSocket';

export function ConnectionStatus(): ReactElement | null {
  const {t} = useTranslation();
  if (useSocketStatus() !== 'reconnecting') {
    return null;
  }
  return (
    <View
      role="status"
      aria-live="polite"
      className="absolute top-2 flex-row items-center gap-2 self-center rounded-full bg-inverse py-1.5 pl-2 pr-3.5">
      <Spinner tone="onInverse" />
      <Text variant="captionStrong" tone="onInverse">
        {t('chat.reconnecting')}
      </Text>
    </View>
  );
}
