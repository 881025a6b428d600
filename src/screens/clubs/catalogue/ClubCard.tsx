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
import {useIsNarrowWindow} from '../../../hooks/useIsNarrowWindow';
import {formatClubAddress} from '../../../utils/formatClubAddress';
import {NextTournamentLine} from './NextTournamentLine';

interface ClubCardProps {
  club: ClubSummary;
  className?: string;
}

export function ClubCard({club, className}: ClubCardProps): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  return (
    <Card
      className={twMerge('gap-3', className)}
      onPress={() => navigation.navigate('ClubDetail', {clubId: club.id})}>
      <View className="flex-row items-center gap-3">
        <Avatar name={club.name} size={isNarrow ? 44 : 56} hasRing />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-start gap-2">
            <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
              {club.name}
            </Text>
            <UnreadBadge clubId={club.id} />
          </View>
          <ClubRatingLine club={club} />
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {formatClubAddress(club)}
          </Text>
        </View>
      </View>
      <NextTournamentLine club={club} />
    </Card>
  );
}
