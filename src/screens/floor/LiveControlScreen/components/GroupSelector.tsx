import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Text} from '../../../../components/Text';
import {ROSTER_GROUPS, type RosterGroup} from '../../rosterGroups';

interface GroupSelectorProps {
  selectedGroup: RosterGroup | null;
  countGroup: (group: RosterGroup) => number;
  onSelect: (group: RosterGroup) => void;
}

/** A segmented control, because three chips with their counts do not fit in 320 px. */
export function GroupSelector({
  selectedGroup,
  countGroup,
  onSelect,
}: GroupSelectorProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-row rounded-full border border-primary/15 px-1">
      {ROSTER_GROUPS.map(group => {
        const isSelected = group === selectedGroup;
        return (
          <Pressable
            key={group}
            role="button"
            aria-pressed={isSelected}
            accessibilityState={{selected: isSelected}}
            className="shrink grow rounded-full py-1 active:opacity-70"
            onPress={() => onSelect(group)}>
            <View
              className={twMerge(
                'min-h-9 grow justify-center rounded-full px-1',
                isSelected ? 'bg-inverse' : 'bg-transparent',
              )}>
              <Text
                variant="smallStrong"
                tone={isSelected ? 'onInverse' : 'primary'}
                maxFontSizeMultiplier={1.4}
                className="text-center">
                {`${t(`floor.groups.${group}`)} ${countGroup(group)}`}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
