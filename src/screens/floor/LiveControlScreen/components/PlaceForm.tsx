import {countCheckedIn} from '@finalka/domain/floor/roster';
import {placeSchema, type FloorPlayer} from '@finalka/domain/floor/schemas';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as z from 'zod';
import {Button} from '../../../../components/Button';
import {FormTextField} from '../../../../components/FormTextField';
import {useSchemaForm} from '../../../../hooks/useSchemaForm';
import {parseInteger} from '../../../../utils/parseNumber';
import {useFloorContext} from '../../FloorContext';

const placeFormSchema = z.object({
  place: z
    .string()
    .transform((text): unknown => parseInteger(text))
    .pipe(placeSchema),
});

export function PlaceForm({player}: {player: FloorPlayer}): ReactElement {
  const {t} = useTranslation();
  const {floor, runCommand, closeSheet} = useFloorContext();
  const form = useSchemaForm(placeFormSchema, {place: ''});
  const typedPlace = parseInteger(
    useWatch({control: form.control, name: 'place'}),
  );
  const holder = floor.players.find(
    other => other.place === typedPlace && other.userId !== player.userId,
  );

  function submitPlace(swapWithUserId?: string): Promise<void> {
    return form.handleSubmit(async ({place}) => {
      const result = await runCommand(
        {name: 'eliminatePlayer', userId: player.userId, place, swapWithUserId},
        error => form.setError('place', {message: error.message}),
      );
      if (result) {
        closeSheet();
      }
    })();
  }

  return (
    <View>
      <FormTextField
        control={form.control}
        name="place"
        label={t(
          player.place === null
            ? 'floor.player.enterPlace'
            : 'floor.player.changePlace',
        )}
        placeholder={t('floor.player.placeRange', {
          playerCount: countCheckedIn(floor),
        })}
        inputMode="numeric"
        enterKeyHint="done"
        onSubmitEditing={() => submitPlace()}
        trailing={
          <Button
            label={t('common.save')}
            variant="tonal"
            size="small"
            className="-mr-2"
            isLoading={form.formState.isSubmitting}
            onPress={() => submitPlace()}
          />
        }
      />
      {holder && player.place !== null && (
        <Button
          label={t('floor.player.swapPlaces', {name: holder.displayName})}
          variant="subtle"
          size="medium"
          onPress={() => submitPlace(holder.userId)}
        />
      )}
    </View>
  );
}
