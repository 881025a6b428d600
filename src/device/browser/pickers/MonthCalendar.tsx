import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChevronLeft, ChevronRight} from '../../../components/glyphs';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {parseWallClock} from '../../shared/wallClock';
import {addMonths, getCalendarWeeks, getMonth} from './calendarMonth';
import {PickerCell} from './PickerCell';

interface MonthCalendarProps {
  value: string;
  minimumDate?: string;
  onChange: (date: string) => void;
}

export function MonthCalendar({
  value,
  minimumDate,
  onChange,
}: MonthCalendarProps): ReactElement {
  const {t, i18n} = useTranslation();
  const [month, setMonth] = useState(getMonth(value));
  const weeks = getCalendarWeeks(month);
  const firstDate = `${month}-01`;

  function formatDate(
    date: string,
    options: Intl.DateTimeFormatOptions,
  ): string {
    return parseWallClock('date', date).toLocaleDateString(i18n.language, {
      ...options,
      timeZone: 'UTC',
    });
  }

  return (
    <>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon={ChevronLeft}
          variant="outline"
          label={t('device.previousMonth')}
          disabled={minimumDate !== undefined && firstDate <= minimumDate}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text
          role="heading"
          aria-level={3}
          aria-live="polite"
          variant="bodyStrong"
          className="capitalize">
          {formatDate(firstDate, {month: 'long'})}{' '}
          {formatDate(firstDate, {year: 'numeric'})}
        </Text>
        <IconButton
          icon={ChevronRight}
          variant="outline"
          label={t('device.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      {/* At 320 px, seven 44 px cells extend into the gutters. */}
      <View className="w-full min-w-[308px] self-center">
        <View aria-hidden className="flex-row justify-between pb-1">
          {weeks[0]?.map(date => (
            <Text
              key={date}
              variant="caption"
              tone="secondary"
              className="w-11 text-center capitalize">
              {formatDate(date, {weekday: 'short'})}
            </Text>
          ))}
        </View>
        {weeks.map(week => (
          <View key={week[0]} className="flex-row justify-between">
            {week.map(date =>
              getMonth(date) === month ? (
                <PickerCell
                  key={date}
                  text={formatDate(date, {day: 'numeric'})}
                  label={formatDate(date, {dateStyle: 'long'})}
                  isSelected={date === value}
                  isDisabled={minimumDate !== undefined && date < minimumDate}
                  onPress={() => onChange(date)}
                />
              ) : (
                <View key={date} className="h-11 w-11" />
              ),
            )}
          </View>
        ))}
      </View>
    </>
  );
}
