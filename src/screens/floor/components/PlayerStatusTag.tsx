import type {FloorPlayer} from '@finalka/domain/floor/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Tag} from '../../../components/Tag';
import {getRosterGroup} from '../rosterGroups';

const TINT_BY_STATUS = {
  inPlay: 'lime',
  out: 'violet',
  absent: 'neutral',
  cancelled: 'neutral',
} as const;

export function PlayerStatusTag({player}: {player: FloorPlayer}): ReactElement {
  const {t} = useTranslation();
  const status =
    player.state === 'cancelled' ? 'cancelled' : getRosterGroup(player);
  return (
    <Tag label={t(`floor.status.${status}`)} tone={TINT_BY_STATUS[status]} />
  );
}
