import type {ChatMessage} from '@finalka/domain/chat/schemas';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Text} from '../../../components/Text';
import type {MessageRow} from '../buildChatRows';
import {Bubble} from './Bubble';
import {DayHeading} from './DayHeading';
import {DeliveryIcon} from './DeliveryIcon';
import {SenderLink} from './SenderLink';

interface MessageItemProps extends Omit<MessageRow, 'type' | 'key'> {
  timeZone: string;
  isOwn: boolean;
  onSelect: (message: ChatMessage) => void;
}

export const MessageItem = memo(function MessageItem({
  message,
  clubTime,
  timeZone,
  isOwn,
  startsDay,
  startsGroup,
  onSelect,
}: MessageItemProps): ReactElement {
  const {t} = useTranslation();
  const {state} = message;
  const visibleVariant = isOwn ? 'own' : 'incoming';
  const variant = state === 'visible' ? visibleVariant : 'removed';
  const selectMessage = (): void => onSelect(message);

  return (
    <View className={twMerge('px-5 pb-1', startsGroup && 'pt-1.5')}>
      {startsDay && <DayHeading instant={message.sentAt} timeZone={timeZone} />}
      {startsGroup && !isOwn && <SenderLink message={message} />}
      {/* A press opens the actions too, for keyboards and screen readers. */}
      <Pressable
        role="button"
        accessibilityHint={t('chat.actionsHint')}
        disabled={state === 'deleted' || (isOwn && state === 'hidden')}
        onPress={selectMessage}
        onLongPress={selectMessage}
        className={twMerge(
          'max-w-[82%] rounded-[20px] active:opacity-70',
          isOwn ? 'self-end' : 'ml-10 self-start',
        )}>
        <Bubble
          text={state === 'visible' ? message.text : t(`chat.removed.${state}`)}
          variant={variant}
          isOwn={isOwn}>
          <Text
            variant="caption"
            tone={variant === 'own' ? 'onAccent' : 'secondary'}>
            {clubTime.time}
          </Text>
          {variant === 'own' && <DeliveryIcon status="sent" />}
        </Bubble>
      </Pressable>
    </View>
  );
});
