import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Text} from '../../../components/Text';
import {useIsNarrowWindow} from '../../../hooks/useIsNarrowWindow';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

interface WeekdayPickerProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({
  value,
  onChange,
}: WeekdayPickerProps): ReactElement {
  const {t} = useTranslation();
  // Seven 44 px targets need the card's padding. In a narrow window the weekend wraps.
  const layoutClassName = useIsNarrowWindow()
    ? 'max-w-56 flex-wrap'
    : '-mx-4 justify-center';
  return (
    <View className={twMerge('flex-row', layoutClassName)}>
      {ISO_WEEKDAYS.map(weekday => {
        const isSelected = value.includes(weekday);
        return (
          <Pressable
            key={weekday}
            role="button"
            aria-pressed={isSelected}
            accessibilityState={{selected: isSelected}}
            className="h-11 w-11 rounded-full p-0.5 active:opacity-70"
            onPress={() =>
              onChange(
                isSelected
                  ? value.filter(other => other !== weekday)
                  : [...value, weekday],
              )
            }>
            <View
              className={twMerge(
                'flex-1 items-center justify-center rounded-full border',
                isSelected ? 'border-inverse bg-inverse' : 'border-primary/15',
              )}>
              <Text
                variant="captionStrong"
                tone={isSelected ? 'onInverse' : 'primary'}
                maxFontSizeMultiplier={1.3}>
                {t(`manage.repeat.weekdays.${weekday}`)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
