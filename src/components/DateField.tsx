import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateTimeField, type DateTimeFieldProps} from './internal/DateTimeField';

// A date-only string parses as UTC midnight, so it is formatted in UTC too.
const DATE_FORMAT = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
} as const;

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
  const {t, i18n} = useTranslation();
  return (
    <DateTimeField
      icon={Calendar}
      placeholder={t('kit.choose')}
      value={
        value && new Date(value).toLocaleDateString(i18n.language, DATE_FORMAT)
      }
      picker={{
        mode: 'date',
        value: value || minimumDate || getLocalDate(),
        minimumDate,
      }}
      {...field}
    />
  );
}
