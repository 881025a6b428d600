import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useUnreadCountText} from '../../hooks/useChat';
import {Tag} from '../Tag';

export function UnreadBadge({clubId}: {clubId: string}): ReactElement | null {
  const {t} = useTranslation();
  const countText = useUnreadCountText(clubId);
  if (countText === null) {
    return null;
  }
  return (
    <View accessible role="img" aria-label={t('chat.unread', {countText})}>
      <Tag icon={Messages2} tone="violet" label={countText} />
    </View>
  );
}
