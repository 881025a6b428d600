import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {
  clampToMinimumDate,
  formatWallClock,
  parseWallClock,
} from '../../shared/wallClock';
import type {DateTimePickerProps} from '../../types/pickers';

const MONDAY = 1;

/** The system dialog. Its buttons follow the app's language; month names follow the system's. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const {mode, minimumDate, onConfirm, onDismiss} = props;
  const {t} = useTranslation();

  const confirmValue = useEffectEvent(onConfirm);
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parseWallClock(mode, clampToMinimumDate(props)),
      minimumDate:
        mode === 'date' && minimumDate
          ? parseWallClock(mode, minimumDate)
          : undefined,
      timeZoneName: 'UTC',
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      positiveButton: {label: t('device.confirm')},
      negativeButton: {label: t('device.cancel')},
      onValueChange: (_event, date) =>
        confirmValue(formatWallClock(mode, date)),
      onDismiss,
      onError: () => onDismiss(),
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode).catch(console.warn);
    };
  }, [mode]);
  return null;
}
