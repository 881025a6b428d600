import {
  formatCoordinates,
  parseCoordinates,
} from '@finalka/domain/clubs/coordinates';
import {getDistanceKm} from '@finalka/domain/clubs/distance';
import type {ClubFields} from '@finalka/domain/clubs/schemas';
import type {City} from '@finalka/domain/system/schemas';
import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import {useMemo, useTransition, type ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {TextField} from '../../../components/TextField';
import {useDevice} from '../../../device/DeviceContext';
import {showToast} from '../../../services/toasts';
import {formatInteger} from '../../../utils/format';
import {PinMap} from '../map/PinMap';
import type {ClubFormValues} from './clubFormSchema';

/** A greater distance usually means a wrong city or swapped coordinates. */
const MAX_EXPECTED_DISTANCE_KM = 60;

interface LocationFieldProps {
  control: Control<ClubFormValues, unknown, ClubFields>;
  city: City | undefined;
}

/** Takes typed coordinates, the device's position or a press on the map. */
export function LocationField({
  control,
  city,
}: LocationFieldProps): ReactElement {
  const {t} = useTranslation();
  const {getCurrentPosition} = useDevice();
  const {field, fieldState} = useController({control, name: 'coordinates'});
  const [isLocating, startLocating] = useTransition();
  const pin = useMemo(() => parseCoordinates(field.value), [field.value]);
  const distanceFromCityKm = pin && city ? getDistanceKm(pin, city) : 0;

  async function applyDevicePosition(): Promise<void> {
    const position = await getCurrentPosition();
    if (position) {
      field.onChange(formatCoordinates(position));
    } else {
      showToast({tone: 'error', message: t('clubs.form.positionUnavailable')});
    }
  }

  return (
    <View className="gap-2">
      <TextField
        ref={field.ref}
        label={t('clubs.form.coordinates')}
        placeholder={t('clubs.form.coordinatesPlaceholder')}
        hint={t('clubs.form.coordinatesHint')}
        error={fieldState.error?.message}
        value={field.value}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
      {distanceFromCityKm > MAX_EXPECTED_DISTANCE_KM && (
        <Notice
          tone="warning"
          message={t('clubs.form.farFromCity', {
            distance: formatInteger(distanceFromCityKm),
          })}
        />
      )}
      <Button
        variant="tonal"
        size="medium"
        icon={Gps}
        label={t('clubs.form.usePosition')}
        isLoading={isLocating}
        onPress={() => startLocating(applyDevicePosition)}
      />
      <PinMap
        pin={pin}
        city={city}
        onPinChange={coordinates =>
          field.onChange(formatCoordinates(coordinates))
        }
      />
    </View>
  );
}
