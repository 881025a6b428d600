import type {Table} from '@finalka/domain/floor/seats';
import {canBreakTable} from '@finalka/domain/floor/tables';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Button} from '../../../../components/Button';
import {Card} from '../../../../components/Card';
import {Text} from '../../../../components/Text';
import {useFloorContext} from '../../FloorContext';
import {createBreakStep} from '../nextSteps';
import {NumberBadge} from './NumberBadge';

export function TableCard({table}: {table: Table}): ReactElement {
  const {t} = useTranslation();
  const {floor, openSheet} = useFloorContext();
  const {tableNumber, players, freeSeats} = table;
  const breakStep = createBreakStep(table);
  return (
    <Card className="gap-1 pb-3">
      <View className="flex-row items-center justify-between">
        <Text role="heading" aria-level={2} variant="bodyStrong">
          {t('floor.tables.table', {tableNumber})}
        </Text>
        <Text variant="small" tone="secondary">
          {t('common.countOfTotal', {
            value: players.length,
            total: players.length + freeSeats.length,
          })}
        </Text>
      </View>
      <View className="flex-row flex-wrap">
        {players.map(({userId, displayName, seatNumber}) => (
          <Pressable
            key={userId}
            role="button"
            className="min-h-11 w-1/2 flex-row items-center gap-2 pr-2 active:opacity-70"
            onPress={() => openSheet({name: 'player', userId})}>
            <NumberBadge value={seatNumber} />
            <Text variant="small" numberOfLines={2} className="min-w-0 flex-1">
              {displayName}
            </Text>
          </Pressable>
        ))}
      </View>
      {canBreakTable(floor) && (
        <Button
          label={breakStep.label}
          variant="subtle"
          size="small"
          onPress={() => openSheet(breakStep.sheet)}
        />
      )}
    </Card>
  );
}
