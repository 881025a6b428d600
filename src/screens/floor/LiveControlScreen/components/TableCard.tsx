import type {Table} from '@finalka/domain/floor/seats';
import {canBreakTable} from '@finalka/domain/floor/tables';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../components/Button';
import {Card} from '../../../../components/Card';
import {Text} from '../../../../components/Text';
import {useFloorContext} from '../../FloorContext';
import {createBreakStep} from '../nextSteps';
import {SeatGrid} from './SeatGrid';

export function TableCard({table}: {table: Table}): ReactElement {
  const {t} = useTranslation();
  const {floor, openSheet} = useFloorContext();
  const {tableNumber, players, freeSeats} = table;
  const seatCount = players.length + freeSeats.length;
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
      <SeatGrid
        table={table}
        onPressPlayer={({userId}) => openSheet({name: 'player', userId})}
        renderFreeSeat={seatNumber => (
          <View className="flex-row items-center gap-2">
            <Text
              variant="caption"
              tone="secondary"
              className="w-7 text-center">
              {seatNumber}
            </Text>
            <Text variant="caption" tone="secondary" className="flex-1">
              {t('floor.tables.free')}
            </Text>
          </View>
        )}
      />
    </Card>
  );
}
