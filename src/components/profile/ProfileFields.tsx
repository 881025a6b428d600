import {MAX_NAME_LENGTH, type Profile} from '@finalka/domain/account/schemas';
import {useState, type ReactElement} from 'react';
import {useController, useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {FormTextField} from '../FormTextField';
import {SelectField} from '../SelectField';
import {CitySheet} from '../shared/CitySheet';
import {PhotoField} from './PhotoField';

/** The photo, name and home city of the form in the surrounding `FormProvider`. */
export function ProfileFields(): ReactElement {
  const {t} = useTranslation();
  const user = useCurrentUser().data;
  const {control} = useFormContext<Profile>();
  const displayName = useWatch({control, name: 'displayName'});
  const photo = useController({control, name: 'photo'});
  const cityId = useController({control, name: 'cityId'});
  const [chosenCityName, setChosenCityName] = useState<string>();
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);

  return (
    <View className="gap-3">
      <PhotoField
        displayName={displayName}
        savedPhotoUrl={user?.photoUrl ?? null}
        value={photo.field.value}
        error={photo.fieldState.error?.message}
        onChange={photo.field.onChange}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.name.label')}
        hint={t('profile.name.hint')}
        counterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="nickname"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <SelectField
        label={t('profile.city.label')}
        value={chosenCityName ?? user?.city}
        placeholder={t('profile.city.placeholder')}
        hint={t('profile.city.hint')}
        error={cityId.fieldState.error && t('profile.city.required')}
        onPress={() => setIsCitySheetOpen(true)}
      />
      <CitySheet
        isOpen={isCitySheetOpen}
        selectedCityId={cityId.field.value}
        onSelect={({id, name, region, hasNamesake}) => {
          cityId.field.onChange(id);
          setChosenCityName(hasNamesake ? `${name}, ${region}` : name);
        }}
        onClose={() => setIsCitySheetOpen(false)}
      />
    </View>
  );
}
