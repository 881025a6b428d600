import type {Club} from '@finalka/domain/clubs/schemas';
import {useNavigation} from '@react-navigation/native';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ChatButton} from '../../../components/chat/ChatButton';
import {RouteButton} from '../../../components/clubs/RouteButton';
import {useCurrentUser} from '../../../hooks/useCurrentUser';

export function ClubActions({club}: {club: Club}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isModerator = useCurrentUser().data?.role === 'moderator';
  return (
    <>
      <View className="flex-row items-center gap-3">
        {club.status === 'verified' && (
          <View className="flex-1">
            <ChatButton clubId={club.id} />
          </View>
        )}
        <RouteButton club={club} className="flex-1" />
      </View>
      {isModerator && (
        <Button
          variant="tonal"
          size="medium"
          icon={ShieldTick}
          label={t('clubs.moderation.title')}
          onPress={() =>
            navigation.navigate('ClubModeration', {clubId: club.id})
          }
        />
      )}
    </>
  );
}
