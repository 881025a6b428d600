import {addDays} from '@finalka/domain/common/clubTime';
import {
  MAX_SEASON_NAME_LENGTH,
  seasonFormSchema,
  type Season,
} from '@finalka/domain/rating/schemas';
import {getSeasonDay} from '@finalka/domain/rating/seasons';
import type {ReactElement} from 'react';
import {Controller, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {DateField} from '../../components/DateField';
import {FormTextField} from '../../components/FormTextField';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {DiscardGuard} from '../../components/shared/DiscardGuard';
import {
  useCreateSeason,
  useSeasons,
  useUpdateSeason,
} from '../../hooks/useRating';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import type {ScreenProps} from '../../navigation/types';
import {showToast} from '../../services/toasts';
import {getServerNow} from '../../store/serverClockStore';

interface SeasonFormProps {
  title: string;
  season: Season | undefined;
  suggestedStartDate: string;
  onSaved: () => void;
}

function SeasonForm({
  title,
  season,
  suggestedStartDate,
  onSaved,
}: SeasonFormProps): ReactElement {
  const {t} = useTranslation();
  const {control, formState, handleSubmit} = useSchemaForm(
    seasonFormSchema,
    season ?? {name: '', startDate: suggestedStartDate, endDate: undefined},
  );
  const startDate = useWatch({control, name: 'startDate'});
  const createSeason = useCreateSeason();
  const updateSeason = useUpdateSeason();
  const {isPending, isSuccess} = season ? updateSeason : createSeason;

  const saveSeason = handleSubmit(body =>
    season
      ? updateSeason.mutate(
          {params: {id: season.id}, body},
          {onSuccess: onSaved},
        )
      : createSeason.mutate({body}, {onSuccess: onSaved}),
  );

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t(season ? 'common.save' : 'rating.seasons.create')}
          isLoading={isPending}
          onPress={() => saveSeason()}
        />
      }>
      <FormTextField
        control={control}
        name="name"
        label={t('rating.seasons.name')}
        placeholder={t('rating.seasons.namePlaceholder')}
        counterLimit={MAX_SEASON_NAME_LENGTH}
      />
      {(['startDate', 'endDate'] as const).map(name => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({field, fieldState}) => (
            <DateField
              label={t(`rating.seasons.${name}`)}
              value={field.value}
              minimumDate={name === 'endDate' ? startDate : undefined}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      ))}
      <Notice
        message={t(
          season ? 'rating.seasons.editHint' : 'rating.seasons.createHint',
        )}
      />
      <DiscardGuard
        hasUnsavedInput={formState.isDirty && !isPending && !isSuccess}
      />
    </Screen>
  );
}

export function SeasonFormScreen({
  navigation,
  route,
}: ScreenProps<'SeasonForm'>): ReactElement {
  const {t} = useTranslation();
  const seasonId = route.params?.seasonId;
  const seasonsQuery = useSeasons();
  const title = t(seasonId ? 'rating.season' : 'rating.seasons.new');
  if (!seasonsQuery.data) {
    return (
      <Screen title={title}>
        <QueryView query={seasonsQuery}>{() => null}</QueryView>
      </Screen>
    );
  }
  const seasons = seasonsQuery.data.items;
  const [latestSeason] = seasons;
  return (
    <SeasonForm
      title={title}
      season={seasons.find(({id}) => id === seasonId)}
      suggestedStartDate={
        latestSeason
          ? addDays(latestSeason.endDate, 1)
          : getSeasonDay(getServerNow())
      }
      onSaved={() => {
        showToast({tone: 'success', message: t('common.saved')});
        navigation.popTo('Seasons');
      }}
    />
  );
}
