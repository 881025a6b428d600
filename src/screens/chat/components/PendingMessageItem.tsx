import Refresh from 'iconsax-react-nativejs/dist/esm/Refresh';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import type {PendingMessage} from '../../../hooks/useChatOutbox';
import {removeFromOutbox} from '../../../store/chatStore';
import {Bubble} from './Bubble';
import {DeliveryIcon} from './DeliveryIcon';

interface PendingMessageItemProps {
  message: PendingMessage;
  onRetry: (message: PendingMessage) => void;
}

export function PendingMessageItem({
  message,
  onRetry,
}: PendingMessageItemProps): ReactElement {
  const {t} = useTranslation();
  const {text, clientId, failureReason} = message;
  const hasFailed = message.status === 'failed';
  return (
    <View className="items-end px-5 pb-1">
      <View className="max-w-[82%]">
        <Bubble text={text} variant={hasFailed ? 'failed' : 'own'} isOwn>
          {!hasFailed && <DeliveryIcon status="sending" />}
        </Bubble>
      </View>
      {hasFailed && (
        <>
          <Text
            role="alert"
            variant="caption"
            tone="error"
            className="pt-1 text-right">
            {failureReason
              ? t('chat.delivery.failedWithReason', {reason: failureReason})
              : t('chat.delivery.failed')}
          </Text>
          <View className="flex-row">
            <Button
              variant="plain"
              size="small"
              label={t('common.delete')}
              onPress={() => removeFromOutbox(clientId)}
            />
            <Button
              variant="tonal"
              size="small"
              icon={Refresh}
              label={t('chat.retry')}
              onPress={() => onRetry(message)}
            />
          </View>
        </>
      )}
    </View>
  );
}
