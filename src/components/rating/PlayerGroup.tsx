import type {Person} from '@finalka/domain/common/person';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useUserId} from '../../store/sessionStore';
import {ListGroupItem} from '../ListGroup';

interface PlayerGroupProps<Player> {
  players: Player[];
  renderRow: (player: Player) => ReactElement;
}

/** A short list of players as one card, with the user's own row highlighted. */
export function PlayerGroup<Player extends Person>({
  players,
  renderRow,
}: PlayerGroupProps<Player>): ReactElement {
  const ownUserId = useUserId();
  return (
    <View>
      {players.map((player, index) => (
        <ListGroupItem
          key={player.userId}
          isFirst={index === 0}
          isLast={index === players.length - 1}
          isHighlighted={player.userId === ownUserId}>
          {renderRow(player)}
        </ListGroupItem>
      ))}
    </View>
  );
}
