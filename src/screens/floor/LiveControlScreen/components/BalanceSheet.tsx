import {getTableAdvice} from '@finalka/domain/floor/tables';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow} from '../../../../components/ListRow';
import {Sheet} from '../../../../components/Sheet';
import {Text} from '../../../../components/Text';
import {useFloorContext} from '../../FloorContext';
import {NumberBadge} from './NumberBadge';

function BalanceChoices(): ReactElement {
  const {t} = useTranslation();
  const {floor, closeAndRun} = useFloorContext();
  const {balance} = getTableAdvice(floor);
  if (!balance) {
    return <Text tone="secondary">{t('floor.tables.balanced')}</Text>;
  }
  const {from, to} = balance;
  return (
    <View>
      <Text variant="bodyStrong">
        {t('floor.tables.unbalanced', {
          from: from.tableNumber,
          to: to.tableNumber,
        })}
      </Text>
      <Text variant="small" tone="secondary" className="pb-2">
        {t('floor.tables.balanceHint')}
      </Text>
      {from.players.map(({userId, displayName, seatNumber}) => (
        <ListRow
          key={userId}
          leading={<NumberBadge value={seatNumber} />}
          title={displayName}
          onPress={() =>
            closeAndRun({
              name: 'movePlayer',
              userId,
              tableNumber: to.tableNumber,
            })
          }
        />
      ))}
    </View>
  );
}

export function BalanceSheet(): ReactElement {
  const {t} = useTranslation();
  const {sheet, closeSheet} = useFloorContext();
  return (
    <Sheet
      isOpen={sheet?.name === 'balance'}
      onClose={closeSheet}
      title={t('floor.tables.balanceTitle')}>
      <BalanceChoices />
    </Sheet>
  );
}
