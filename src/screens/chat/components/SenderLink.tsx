import type {ChatMessage} from '@finalka/domain/chat/schemas';
import {DELETED_PLAYER_NAME} from '@finalka/domain/common/person';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {PersonAvatar} from '../../../components/shared/PersonAvatar';
import {Text} from '../../../components/Text';
import {getLanguage} from '../../../utils/i18n';

/** The avatar and name above a group of messages. The negative margin lifts the first bubble beside the avatar. */
export function SenderLink({message}: {message: ChatMessage}): ReactElement {
  const navigation = useNavigation();
  const displayName = message.senderName ?? DELETED_PLAYER_NAME[getLanguage()];
  return (
    <Pressable
      role="button"
      disabled={message.senderName === null}
      onPress={() =>
        navigation.navigate('PlayerCard', {userId: message.senderId})
      }
      className="-mb-5 max-w-full flex-row gap-2 self-start active:opacity-70">
      <View className="-mx-px mt-1 self-start rounded-full border border-line">
        <PersonAvatar
          person={{displayName, photoUrl: message.senderPhotoUrl}}
          size={32}
        />
      </View>
      <View className="min-h-11 shrink pb-6 pt-1">
        <Text
          variant="captionStrong"
          tone={message.senderName === null ? 'secondary' : 'violet'}
          numberOfLines={1}>
          {displayName}
        </Text>
      </View>
    </Pressable>
  );
}
