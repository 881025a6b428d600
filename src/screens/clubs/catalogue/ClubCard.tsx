import type {ClubSummary} from '@finalka/domain/clubs/schemas';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {UnreadBadge} from '../../../components/chat/UnreadBadge';
import {ClubRatingLine} from '../../../components/clubs/ClubRatingLine';
import {Text} from '../../../components/Text';
import {formatClubAddress} from '../../../utils/formatClubAddress';
import {NextTournamentLine} from './NextTournamentLine';

interface ClubCardProps {
  club: ClubSummary;
  className?: string;
}

export function ClubCard({club, className}: ClubCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      className={twMerge('gap-3', className)}
      onPress={() => navigation.navigate('ClubDetail', {clubId: club.id})}>
      <View className="flex-row items-center gap-3">
        <Avatar name={club.name} size={56} hasRing />
        <View className="flex-1 gap-0.5">
          <Text variant="bodyStrong" numberOfLines={2}>
            {club.name}
          </Text>
          <ClubRatingLine club={club} />
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {formatClubAddress(club)}
          </Text>
        </View>
        <UnreadBadge clubId={club.id} />
      </View>
      <NextTournamentLine club={club} />
    </Card>
  );
}
