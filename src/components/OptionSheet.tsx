import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Glyph} from './Icon';
import type {SheetControlProps} from './internal/sheetTypes';
import {OptionRow} from './OptionRow';
import {Sheet} from './Sheet';

interface OptionSheetProps<Value> extends SheetControlProps {
  options: readonly {
    value: Value;
    label: string;
    hint?: string;
    icon?: Glyph;
  }[];
  value: Value | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheet}>
      <View role="radiogroup">
        {options.map(({value: optionValue, ...option}) => (
          <OptionRow
            key={String(optionValue)}
            isSelected={optionValue === value}
            onPress={() => {
              sheet.onClose();
              onChange(optionValue);
            }}
            {...option}
          />
        ))}
      </View>
    </Sheet>
  );
}
