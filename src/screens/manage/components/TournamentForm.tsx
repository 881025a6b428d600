import {
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
  type TournamentDetail,
} from '@finalka/domain/tournaments/schemas';
import {useEffect, useRef, type ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormTextField';
import {ListGroup} from '../../../components/ListGroup';
import {Screen} from '../../../components/Screen';
import {DiscardGuard} from '../../../components/shared/DiscardGuard';
import {SwitchRow} from '../../../components/SwitchRow';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import {useSaveTournament} from '../hooks/useSaveTournament';
import {
  toFormValues,
  tournamentFormSchema,
  type TournamentFormValues,
} from '../tournamentFormValues';
import {RepeatFields} from './RepeatFields';
import {TimeFields} from './TimeFields';

interface TournamentFormProps {
  title: string;
  timeZone: string;
  initialValues: TournamentFormValues;
  edited?: TournamentDetail;
}

export function TournamentForm({
  title,
  timeZone,
  initialValues,
  edited,
}: TournamentFormProps): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(tournamentFormSchema, initialValues);
  const scrollRef = useRef<ScrollView>(null);
  const {control, reset} = form;
  const {saveTournament, isPending, isSuccess} = useSaveTournament(
    form,
    edited,
  );
  const hasChanges = Object.keys(form.formState.dirtyFields).length > 0;

  // The form opens on cached data. Fresh data replaces the fields that the admin has not changed.
  useEffect(() => {
    if (edited) {
      reset(toFormValues(edited), {keepDirtyValues: true, keepErrors: true});
    }
  }, [edited, reset]);

  function renderSwitch(
    name: 'allowsReentry' | 'includesFollowing',
  ): ReactElement {
    return (
      <Controller
        control={control}
        name={name}
        render={({field}) => (
          <SwitchRow
            title={t(`manage.form.${name}`)}
            subtitle={t(`manage.form.${name}Hint`)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    );
  }

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      footer={
        <Button
          label={t(edited ? 'common.save' : 'manage.form.publish')}
          isLoading={isPending}
          onPress={() => form.handleSubmit(saveTournament)()}
        />
      }>
      <View className="gap-1">
        <FormTextField
          control={control}
          name="title"
          label={t('manage.form.title')}
          placeholder={t('manage.form.titlePlaceholder')}
          counterLimit={MAX_TITLE_LENGTH}
        />
        <TimeFields form={form} timeZone={timeZone} edited={edited} />
        <View className="flex-row gap-3">
          <FormTextField
            control={control}
            name="capacity"
            label={t('manage.form.capacity')}
            hint={t('manage.form.capacityHint')}
            inputMode="numeric"
            className="flex-1"
          />
          <FormTextField
            control={control}
            name="buyIn"
            label={t('manage.form.buyIn')}
            hint={t('manage.form.buyInHint')}
            inputMode="numeric"
            className="flex-1"
          />
        </View>
        <FormTextField
          control={control}
          name="description"
          label={t('manage.form.description')}
          placeholder={t('manage.form.descriptionPlaceholder')}
          counterLimit={MAX_DESCRIPTION_LENGTH}
          multiline
          className="mt-2"
        />
      </View>
      <ListGroup>
        {renderSwitch('allowsReentry')}
        {edited?.seriesId ? renderSwitch('includesFollowing') : null}
        {!edited && (
          <RepeatFields
            form={form}
            timeZone={timeZone}
            onExpand={() => scrollRef.current?.scrollToEnd()}
          />
        )}
      </ListGroup>
      <DiscardGuard hasUnsavedInput={hasChanges && !isPending && !isSuccess} />
    </Screen>
  );
}
