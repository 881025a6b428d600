import type {Person} from '@finalka/domain/common/person';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {formatInteger} from '../../utils/format';
import {ListRow} from '../ListRow';
import {PersonAvatar} from '../shared/PersonAvatar';
import {Text} from '../Text';
import {RankMark} from './RankMark';

// In a narrower window the name needs the avatar's room.
const MIN_WIDTH_FOR_AVATAR = 350;

interface RankedPlayerRowProps {
  player: Person;
  rank: number;
  points: number;
  subtitle?: string;
  /** Replaces opening the player's card. */
  onPress?: () => void;
}

export function RankedPlayerRow({
  player,
  rank,
  points,
  subtitle,
  onPress,
}: RankedPlayerRowProps): ReactElement {
  const navigation = useNavigation();
  const {width, fontScale} = useWindowDimensions();
  const hasAvatar = width / fontScale >= MIN_WIDTH_FOR_AVATAR;
  const openPlayerCard = (): void =>
    navigation.navigate('PlayerCard', {userId: player.userId});
  return (
    <ListRow
      title={player.displayName}
      subtitle={subtitle}
      leading={
        <>
          <RankMark rank={rank} />
          {hasAvatar && <PersonAvatar person={player} size={40} />}
        </>
      }
      trailing={<Text variant="bodyStrong">{formatInteger(points)}</Text>}
      onPress={onPress ?? openPlayerCard}
    />
  );
}
