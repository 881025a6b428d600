import type {Standing} from '@finalka/domain/rating/schemas';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {RankMark} from '../../../components/rating/RankMark';
import {PersonAvatar} from '../../../components/shared/PersonAvatar';
import {Text} from '../../../components/Text';
import {formatInteger} from '../../../utils/format';

function PodiumStep({standing}: {standing: Standing}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const rank = standing.cityRank ?? standing.rank;
  const isLeader = rank === 1;
  return (
    <Pressable
      role="button"
      className="flex-1 items-center rounded-2xl active:opacity-70"
      onPress={() =>
        navigation.navigate('PlayerCard', {userId: standing.userId})
      }>
      <View className="h-[72px] justify-end">
        <PersonAvatar person={standing} size={isLeader ? 72 : 56} hasRing />
      </View>
      <View className="-mt-3.5 mb-1">
        <RankMark rank={rank} />
      </View>
      <Text
        variant="smallStrong"
        numberOfLines={2}
        className="w-full text-center">
        {standing.displayName}
      </Text>
      <Text variant="small" tone="secondary">
        {formatInteger(standing.points)}
      </Text>
      {standing.cityRank !== null && (
        <Text variant="caption" tone="secondary" className="text-center">
          {t('rating.nationalRank', {rank: formatInteger(standing.rank)})}
        </Text>
      )}
    </Pressable>
  );
}

export function Podium({
  standings: [first, second, third],
}: {
  standings: Standing[];
}): ReactElement {
  return (
    <View className="flex-row gap-2">
      {[second, first, third].map(
        standing =>
          standing && <PodiumStep key={standing.userId} standing={standing} />,
      )}
    </View>
  );
}
