import {useState, type ReactElement} from 'react';
import {useDevice} from '../../device/DeviceContext';
import type {DateTimePickerProps} from '../../device/types/pickers';
import {SelectField, type SelectFieldProps} from '../SelectField';

export interface DateTimeFieldProps extends Omit<SelectFieldProps, 'onPress'> {
  onChange: (value: string) => void;
}

type PickerOptions = Pick<
  DateTimePickerProps,
  'mode' | 'value' | 'minimumDate'
>;

export function DateTimeField({
  picker,
  onChange,
  ...field
}: DateTimeFieldProps & {picker: PickerOptions}): ReactElement {
  const {DateTimePicker} = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField onPress={() => setIsOpen(true)} {...field} />
      {isOpen && (
        <DateTimePicker
          title={field.label}
          onConfirm={value => {
            setIsOpen(false);
            onChange(value);
          }}
          onDismiss={() => setIsOpen(false)}
          {...picker}
        />
      )}
    </>
  );
}
