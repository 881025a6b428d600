import {
  addDays,
  fromClubTime,
  toClubTime,
} from '@finalka/domain/common/clubTime';
import type {Tournament} from '@finalka/domain/tournaments/schemas';
import {moveStart} from '@finalka/domain/tournaments/times';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DateField} from '../../../components/DateField';
import {Notice} from '../../../components/Notice';
import {TimeField} from '../../../components/TimeField';
import {useServerNow} from '../../../hooks/useServerNow';
import {formatDay, formatZoneIfDifferent} from '../../../utils/format';
import type {TournamentFormState} from '../tournamentFormValues';

interface TimeFieldsProps {
  form: TournamentFormState;
  timeZone: string;
  edited: Tournament | undefined;
}

export function TimeFields({
  form: {control},
  timeZone,
  edited,
}: TimeFieldsProps): ReactElement {
  const {t} = useTranslation();
  const now = useServerNow();
  const start = useController({control, name: 'startAt'});
  const end = useController({control, name: 'lateRegEndAt'});
  const times = {startAt: start.field.value, lateRegEndAt: end.field.value};
  const startTime = toClubTime(times.startAt, timeZone);
  const endTime = toClubTime(times.lateRegEndAt, timeZone);
  const zone = formatZoneIfDifferent(times.startAt, timeZone);
  const alertsPlayers =
    edited !== undefined &&
    edited.registeredCount > 0 &&
    edited.startAt !== times.startAt;

  function setStart(day: string, time: string): void {
    const moved = moveStart(
      times,
      fromClubTime({day, time}, timeZone).toISOString(),
    );
    start.field.onChange(moved.startAt);
    end.field.onChange(moved.lateRegEndAt);
  }

  // A time earlier than the start's means the next day, as when late registration runs past midnight.
  function setEndTime(time: string): void {
    const day = addDays(startTime.day, time < startTime.time ? 1 : 0);
    end.field.onChange(fromClubTime({day, time}, timeZone).toISOString());
  }

  return (
    <>
      <DateField
        label={t('manage.form.date')}
        value={startTime.day}
        minimumDate={toClubTime(now, timeZone).day}
        onChange={day => setStart(day, startTime.time)}
      />
      <View className="flex-row gap-3">
        <TimeField
          label={t('manage.form.start')}
          value={startTime.time}
          hint={zone ? t('manage.form.clubTime', {zone}) : undefined}
          error={start.fieldState.error?.message}
          className="flex-1"
          onChange={time => setStart(startTime.day, time)}
        />
        <TimeField
          label={t('manage.form.lateRegistrationEnd')}
          value={endTime.time}
          hint={
            endTime.day === startTime.day
              ? undefined
              : formatDay(endTime.day, 'weekday')
          }
          error={end.fieldState.error?.message}
          className="flex-1"
          onChange={setEndTime}
        />
      </View>
      {alertsPlayers && (
        <Notice message={t('manage.form.moveNotice')} className="mb-3" />
      )}
    </>
  );
}
