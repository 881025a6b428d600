import {useNavigation} from '@react-navigation/native';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUnreadCountText} from '../../hooks/useChat';
import {Button} from '../Button';

export function ChatButton({clubId}: {clubId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const countText = useUnreadCountText(clubId);
  return (
    <Button
      variant="inverse"
      icon={Messages2}
      label={
        countText === null
          ? t('chat.title')
          : t('chat.titleWithUnread', {countText})
      }
      onPress={() => navigation.navigate('ClubChat', {clubId})}
    />
  );
}
