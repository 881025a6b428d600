import type {ClubFields, ClubRequest} from '@finalka/domain/clubs/schemas';
import {useEffect, useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {ClubStatusNotice} from '../../../components/clubs/ClubStatusNotice';
import {FormTextField} from '../../../components/FormTextField';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {SelectField} from '../../../components/SelectField';
import {CitySheet} from '../../../components/shared/CitySheet';
import {DiscardGuard} from '../../../components/shared/DiscardGuard';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useCity} from '../../../hooks/useSystem';
import {
  clubFormSchema,
  toClubFormValues,
  type ClubFormValues,
} from './clubFormSchema';
import {LocationField} from './LocationField';
import {useSaveClub} from './useSaveClub';

interface ClubEditorProps {
  title: string;
  club: ClubRequest | undefined;
  isRequest: boolean;
}

export function ClubEditor({
  title,
  club,
  isRequest,
}: ClubEditorProps): ReactElement {
  const {t} = useTranslation();
  const homeCityId = useCurrentUser().data?.cityId ?? undefined;
  const {control, formState, handleSubmit, reset} = useSchemaForm<
    ClubFormValues,
    ClubFields
  >(clubFormSchema, toClubFormValues(club, homeCityId));
  const cityController = useController({control, name: 'cityId'});
  const city = useCity(cityController.field.value).data;
  const [isCitySheetOpen, setIsCitySheetOpen] = useState(false);
  const {saveClub, isSaving, isSaved} = useSaveClub(club, isRequest);
  const hasChanges = Object.keys(formState.dirtyFields).length > 0;

  // The form opens with cached data, which a refetch may replace.
  useEffect(() => {
    reset(toClubFormValues(club, homeCityId), {keepDirtyValues: true});
  }, [reset, club, homeCityId]);

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t(isRequest ? 'clubs.form.submit' : 'common.save')}
          isLoading={isSaving}
          onPress={() => handleSubmit(saveClub)()}
        />
      }>
      {club ? (
        <ClubStatusNotice club={club} />
      ) : (
        <Notice message={t('clubs.form.introduction')} />
      )}
      <View className="gap-1">
        <FormTextField
          control={control}
          name="name"
          label={t('clubs.form.name')}
        />
        <SelectField
          label={t('common.city.title')}
          value={city?.name}
          placeholder={t('kit.choose')}
          error={cityController.fieldState.error?.message}
          onPress={() => setIsCitySheetOpen(true)}
        />
        {!isRequest && cityController.fieldState.isDirty && (
          <Notice
            tone="warning"
            message={t('clubs.form.cityChangeWarning')}
            className="mb-4"
          />
        )}
        <FormTextField
          control={control}
          name="addressText"
          label={t('clubs.form.address')}
          placeholder={t('clubs.form.addressPlaceholder')}
        />
        <FormTextField
          control={control}
          name="hours"
          label={t('clubs.form.hours')}
          placeholder={t('clubs.form.hoursPlaceholder')}
        />
        <LocationField control={control} city={city} />
      </View>
      <CitySheet
        isOpen={isCitySheetOpen}
        selectedCityId={cityController.field.value}
        onSelect={({id}) => cityController.field.onChange(id)}
        onClose={() => setIsCitySheetOpen(false)}
      />
      <DiscardGuard hasUnsavedInput={hasChanges && !isSaving && !isSaved} />
    </Screen>
  );
}
