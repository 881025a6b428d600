import {addDays} from '@finalka/domain/common/clubTime';
import {getIsoWeekday} from '@finalka/domain/tournaments/times';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {DateField} from '../../../components/DateField';
import type {DayRange} from '../../../store/scheduleFilterStore';
import {FilterButtons} from './FilterButtons';

const SUNDAY = 7;

interface DayPreset extends DayRange {
  name: 'today' | 'tomorrow' | 'weekend';
}

function listPresets(today: string): DayPreset[] {
  const tomorrow = addDays(today, 1);
  const sunday = addDays(today, SUNDAY - getIsoWeekday(today));
  return [
    {name: 'today', from: today, to: today},
    {name: 'tomorrow', from: tomorrow, to: tomorrow},
    {
      name: 'weekend',
      from: sunday === today ? today : addDays(sunday, -1),
      to: sunday,
    },
  ];
}

interface DayFilterProps {
  initialRange: DayRange;
  today: string;
  onApply: (range: DayRange) => void;
}

export function DayFilter({
  initialRange,
  today,
  onApply,
}: DayFilterProps): ReactElement {
  const {t} = useTranslation();
  const [{from, to}, setRange] = useState(initialRange);

  return (
    <>
      <View className="flex-row flex-wrap gap-x-2">
        {listPresets(today).map(({name, ...range}) => (
          <Chip
            key={name}
            label={t(`tournaments.filters.${name}`)}
            isSelected={range.from === from && range.to === to}
            onPress={() => onApply(range)}
          />
        ))}
      </View>
      <View>
        <DateField
          label={t('tournaments.filters.firstDay')}
          value={from}
          minimumDate={today}
          onChange={day => setRange({from: day, to: to && to < day ? day : to})}
        />
        <DateField
          label={t('tournaments.filters.lastDay')}
          value={to}
          minimumDate={from ?? today}
          onChange={day => setRange({from, to: day})}
        />
      </View>
      <FilterButtons
        onReset={() => onApply({})}
        onApply={() => onApply({from, to})}
      />
    </>
  );
}
