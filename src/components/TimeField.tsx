import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DateTimeField, type DateTimeFieldProps} from './internal/DateTimeField';

const DEFAULT_PICKER_TIME = '19:00';

/** `value` is `HH:mm`. */
export function TimeField(props: DateTimeFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <DateTimeField
      icon={Clock}
      placeholder={t('kit.choose')}
      picker={{mode: 'time', value: props.value || DEFAULT_PICKER_TIME}}
      {...props}
    />
  );
}
