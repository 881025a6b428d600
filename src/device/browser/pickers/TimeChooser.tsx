import {MINUTE_MS} from '@finalka/domain/common/duration';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Minus, Plus} from '../../../components/glyphs';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {formatWallClock, parseWallClock} from '../../shared/wallClock';
import {PickerCell} from './PickerCell';

function createOptions(count: number, step: number): string[] {
  return Array.from({length: count}, (_option, index) =>
    String(index * step).padStart(2, '0'),
  );
}

const HOUR_OPTIONS = createOptions(24, 1);
const MINUTE_OPTIONS = createOptions(12, 5);

function addMinutes(time: string, count: number): string {
  const timestamp = parseWallClock('time', time).getTime() + count * MINUTE_MS;
  return formatWallClock('time', new Date(timestamp));
}

interface OptionGridProps {
  label: string;
  options: string[];
  selectedOption?: string;
  onSelect: (option: string) => void;
}

function OptionGrid({
  label,
  options,
  selectedOption,
  onSelect,
}: OptionGridProps): ReactElement {
  return (
    <View role="group" aria-label={label} className="gap-1">
      <Text variant="captionStrong" tone="secondary">
        {label}
      </Text>
      <View className="flex-row flex-wrap rounded-3xl bg-page p-1">
        {options.map(option => (
          <View key={option} className="w-1/6 items-center">
            <PickerCell
              text={option}
              isSelected={option === selectedOption}
              onPress={() => onSelect(option)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

interface TimeChooserProps {
  value: string;
  onChange: (time: string) => void;
}

export function TimeChooser({value, onChange}: TimeChooserProps): ReactElement {
  const {t} = useTranslation();
  const [hour, minute] = value.split(':');
  return (
    <>
      <View className="flex-row items-center justify-center gap-5">
        <IconButton
          icon={Minus}
          variant="outline"
          label={t('device.minuteEarlier')}
          onPress={() => onChange(addMinutes(value, -1))}
        />
        <Text role="status" variant="headline">
          {value}
        </Text>
        <IconButton
          icon={Plus}
          variant="outline"
          label={t('device.minuteLater')}
          onPress={() => onChange(addMinutes(value, 1))}
        />
      </View>
      <OptionGrid
        label={t('device.hours')}
        options={HOUR_OPTIONS}
        selectedOption={hour}
        onSelect={option => onChange(`${option}:${minute}`)}
      />
      <OptionGrid
        label={t('device.minutes')}
        options={MINUTE_OPTIONS}
        selectedOption={minute}
        onSelect={option => onChange(`${hour}:${option}`)}
      />
    </>
  );
}
