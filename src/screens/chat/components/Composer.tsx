import {createErrorMap} from '@finalka/domain/api/validation';
import {
  MAX_MESSAGE_LENGTH,
  messageTextSchema,
} from '@finalka/domain/chat/schemas';
import Send2 from 'iconsax-react-nativejs/dist/esm/Send2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useWindowDimensions,
  View,
  type TextInputKeyPressEvent,
} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Input} from '../../../components/Input';
import {Text} from '../../../components/Text';
import {setDraft, useChatStore} from '../../../store/chatStore';
import {getLanguage} from '../../../utils/i18n';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH - 100;
const MIN_INPUT_HEIGHT = 46;
const MAX_INPUT_HEIGHT = 132;

interface ComposerProps {
  channelId: string;
  onSend: (text: string) => void;
}

export function Composer({channelId, onSend}: ComposerProps): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const draft = useChatStore(state => state.draftsByChannelId[channelId] ?? '');
  const characterCount = Array.from(draft.trim()).length;
  const validation = messageTextSchema.safeParse(draft, {
    error: createErrorMap(getLanguage()),
  });
  const error =
    characterCount > 0 ? validation.error?.issues[0]?.message : undefined;

  function sendDraft(): void {
    if (validation.success) {
      onSend(validation.data);
      setDraft(channelId, '');
    }
  }

  // Only a browser reports modifier keys. On a phone, Enter starts a new line.
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const {
      key,
      shiftKey,
      isComposing,
    }: {key: string; shiftKey?: boolean; isComposing?: boolean} =
      event.nativeEvent;
    if (key === 'Enter' && shiftKey === false && !isComposing) {
      event.preventDefault();
      sendDraft();
    }
  }

  return (
    <View className="gap-1">
      {(error !== undefined || characterCount > COUNTER_THRESHOLD) && (
        <View className="flex-row gap-2 px-4">
          <Text role="alert" variant="caption" tone="error" className="flex-1">
            {error}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('common.countOfTotal', {
              value: characterCount,
              total: MAX_MESSAGE_LENGTH,
            })}
          </Text>
        </View>
      )}
      <View className="flex-row items-end gap-2">
        <Input
          multiline
          label={t('chat.message')}
          placeholder={t('chat.message')}
          value={draft}
          error={error}
          onChangeText={text => setDraft(channelId, text)}
          onKeyPress={handleKeyPress}
          className="flex-1 rounded-3xl bg-raised"
          style={{
            minHeight: MIN_INPUT_HEIGHT,
            maxHeight:
              draft === ''
                ? MIN_INPUT_HEIGHT * Math.max(1, fontScale)
                : MAX_INPUT_HEIGHT,
          }}
        />
        <IconButton
          icon={Send2}
          variant="filled"
          label={t('chat.send')}
          disabled={!validation.success}
          className="h-12 w-12"
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}
