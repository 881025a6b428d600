import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatDay} from '../utils/format';
import {DateTimeField, type DateTimeFieldProps} from './internal/DateTimeField';

function getLocalDate(): string {
  const now = new Date();
  return new Date(Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()))
    .toISOString()
    .slice(0, 10);
}

/** `value` and `minimumDate` are `yyyy-MM-dd`. */
export function DateField({
  value,
  minimumDate,
  ...field
}: DateTimeFieldProps & {minimumDate?: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <DateTimeField
      icon={Calendar}
      placeholder={t('kit.choose')}
      value={value && formatDay(value, 'field')}
      picker={{
        mode: 'date',
        value: value || minimumDate || getLocalDate(),
        minimumDate,
      }}
      {...field}
    />
  );
}
