import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Text} from './Text';

interface TopTabsProps<Value> {
  tabs: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  className?: string;
}

export function TopTabs<Value extends string>({
  tabs,
  value,
  onChange,
  className,
}: TopTabsProps<Value>): ReactElement {
  return (
    <View
      role="tablist"
      className={twMerge('flex-row border-b border-primary/15', className)}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Pressable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            className={twMerge(
              '-mb-px min-h-11 shrink grow items-center justify-center border-b-2 px-1 active:opacity-70',
              isSelected ? 'border-lime' : 'border-transparent',
            )}>
            <Text
              variant="smallStrong"
              tone={isSelected ? 'primary' : 'secondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}>
              {tab.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
