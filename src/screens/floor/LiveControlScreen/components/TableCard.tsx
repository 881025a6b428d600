import type {FloorPlayer} from '@finalka/domain/floor/schemas';
import type {Table} from '@finalka/domain/floor/seats';
import {canBreakTable} from '@finalka/domain/floor/tables';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Button} from '../../../../components/Button';
import {Card} from '../../../../components/Card';
import {Text} from '../../../../components/Text';
import {useFloorContext} from '../../FloorContext';
import {createBreakStep} from '../nextSteps';
import {NumberBadge} from './NumberBadge';

const SEAT_CLASS_NAME = 'min-h-11 w-1/2 flex-row items-center gap-2 pr-2';

interface SeatCellProps {
  seatNumber: number;
  player: FloorPlayer | undefined;
}

function SeatCell({seatNumber, player}: SeatCellProps): ReactElement {
  const {t} = useTranslation();
  const {openSheet} = useFloorContext();
  if (!player) {
    return (
      <View className={SEAT_CLASS_NAME}>
        <Text variant="caption" tone="secondary" className="w-7 text-center">
          {seatNumber}
        </Text>
        <Text variant="caption" tone="secondary" className="flex-1">
          {t('floor.tables.free')}
        </Text>
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      className={twMerge(SEAT_CLASS_NAME, 'active:opacity-70')}
      onPress={() => openSheet({name: 'player', userId: player.userId})}>
      <NumberBadge value={seatNumber} />
      <Text variant="small" numberOfLines={2} className="min-w-0 flex-1">
        {player.displayName}
      </Text>
    </Pressable>
  );
}

/** Every seat has a fixed cell, so an elimination or a move shifts no other name. */
export function TableCard({table}: {table: Table}): ReactElement {
  const {t} = useTranslation();
  const {floor, openSheet} = useFloorContext();
  const {tableNumber, players, freeSeats} = table;
  const seatCount = players.length + freeSeats.length;
  const seatNumbers = Array.from({length: seatCount}, (_, index) => index + 1);
  const breakStep = createBreakStep(table);
  return (
    <Card className="py-3">
      <View className="min-h-11 flex-row items-center justify-between">
        <View>
          <Text role="heading" aria-level={2} variant="bodyStrong">
            {t('floor.tables.table', {tableNumber})}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('common.countOfTotal', {
              value: players.length,
              total: seatCount,
            })}
          </Text>
        </View>
        {canBreakTable(floor) && (
          <Button
            label={breakStep.label}
            variant="subtle"
            size="small"
            onPress={() => openSheet(breakStep.sheet)}
          />
        )}
      </View>
      <View className="flex-row flex-wrap">
        {seatNumbers.map(seatNumber => (
          <SeatCell
            key={seatNumber}
            seatNumber={seatNumber}
            player={players.find(player => player.seatNumber === seatNumber)}
          />
        ))}
      </View>
    </Card>
  );
}
