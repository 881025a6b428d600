import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {NativeViewGestureHandler} from 'react-native-gesture-handler';
import {useColorSchemeName} from '../../../hooks/useThemeColors';
import {PickerSheet} from '../../shared/PickerSheet';
import {formatWallClock, parseWallClock} from '../../shared/wallClock';
import type {DateTimePickerProps} from '../../types/pickers';

export function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const {mode, minimumDate} = props;
  const {i18n} = useTranslation();
  const colorScheme = useColorSchemeName();
  return (
    <PickerSheet {...props}>
      {(draft, setDraft) => (
        <View className="items-center">
          {/* Spinning a wheel must not drag the sheet. */}
          <NativeViewGestureHandler disallowInterruption>
            <View collapsable={false}>
              <NativeDateTimePicker
                mode={mode}
                // Only the spinner honours `locale` reliably. Both locales have a 24-hour clock.
                display="spinner"
                locale={i18n.language === 'ru' ? 'ru-RU' : 'en-GB'}
                timeZoneName="UTC"
                themeVariant={colorScheme}
                value={parseWallClock(mode, draft)}
                minimumDate={
                  mode === 'date' && minimumDate
                    ? parseWallClock(mode, minimumDate)
                    : undefined
                }
                onValueChange={(_event, date) =>
                  setDraft(formatWallClock(mode, date))
                }
              />
            </View>
          </NativeViewGestureHandler>
        </View>
      )}
    </PickerSheet>
  );
}
