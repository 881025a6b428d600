import type {User} from '@finalka/domain/account/schemas';
import {useNavigation} from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {HeroCard} from '../../../components/HeroCard';
import {IconButton} from '../../../components/IconButton';
import {PersonAvatar} from '../../../components/shared/PersonAvatar';
import {Text} from '../../../components/Text';
import {useIsNarrowWindow} from '../../../hooks/useIsNarrowWindow';
import {usePlayerCard} from '../../../hooks/usePlayers';
import {formatInteger} from '../../../utils/format';

export function ProfileHero({user}: {user: User}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const rank = usePlayerCard(user.id).data?.standing?.rank;
  const isNarrow = useIsNarrowWindow();
  const details = [
    user.city,
    rank && t('rating.nationalRank', {rank: formatInteger(rank)}),
  ];

  return (
    <HeroCard className="flex-row items-center gap-3">
      <PersonAvatar person={user} size={isNarrow ? 44 : 64} hasRing />
      <View className="flex-1">
        <Text
          role="heading"
          aria-level={2}
          numberOfLines={2}
          variant={isNarrow ? 'bodyStrong' : 'title3'}>
          {user.displayName}
        </Text>
        <Text variant={isNarrow ? 'caption' : 'small'} tone="secondary">
          {details.filter(Boolean).join(isNarrow ? '\n' : ' · ')}
        </Text>
      </View>
      <IconButton
        icon={Edit2}
        label={t('profile.edit')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </HeroCard>
  );
}
