import {formatErrorReason} from '@finalka/domain/api/errors';
import {toClubTime} from '@finalka/domain/common/clubTime';
import {
  MAX_REPEAT_WEEK_COUNT,
  type RepeatRule,
} from '@finalka/domain/tournaments/schemas';
import {
  getIsoWeekday,
  listSeriesStarts,
} from '@finalka/domain/tournaments/times';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice} from '../../../components/Notice';
import {Stepper} from '../../../components/Stepper';
import {SwitchRow} from '../../../components/SwitchRow';
import {formatClubDate} from '../../../utils/format';
import {getLanguage} from '../../../utils/i18n';
import type {TournamentFormState} from '../tournamentFormValues';
import {WeekdayPicker} from './WeekdayPicker';

const DEFAULT_WEEK_COUNT = 4;

interface RepeatRuleEditorProps {
  rule: RepeatRule;
  startAt: string;
  timeZone: string;
  onChange: (rule: RepeatRule) => void;
}

function RepeatRuleEditor({
  rule,
  startAt,
  timeZone,
  onChange,
}: RepeatRuleEditorProps): ReactElement {
  const {t} = useTranslation();
  const {weekdays} = rule;
  const starts = listSeriesStarts(startAt, rule, timeZone);
  const firstDate = formatClubDate(startAt, timeZone);
  const lastDate = formatClubDate(starts.at(-1) ?? startAt, timeZone);

  return (
    <View className="gap-1 pb-2.5">
      <WeekdayPicker
        value={weekdays}
        onChange={selected => onChange({...rule, weekdays: selected})}
      />
      <Stepper
        label={t('manage.repeat.weekCount')}
        value={rule.weekCount}
        min={1}
        max={MAX_REPEAT_WEEK_COUNT}
        onChange={weekCount => onChange({...rule, weekCount})}
      />
      {weekdays.length === 0 ? (
        <Notice
          tone="error"
          message={formatErrorReason('weekday_required', getLanguage())}
        />
      ) : (
        <Notice
          message={t('manage.repeat.preview', {
            count: starts.length,
            dates: starts.length > 1 ? `${firstDate} – ${lastDate}` : firstDate,
          })}
        />
      )}
    </View>
  );
}

interface RepeatFieldsProps {
  form: TournamentFormState;
  timeZone: string;
  /** Called once the weekday and week fields are laid out. */
  onExpand: () => void;
}

export function RepeatFields({
  form: {control},
  timeZone,
  onExpand,
}: RepeatFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'repeat'});
  const startAt = useWatch({control, name: 'startAt'});
  const defaultRule = {
    weekdays: [getIsoWeekday(toClubTime(startAt, timeZone).day)],
    weekCount: DEFAULT_WEEK_COUNT,
  };

  return (
    <>
      <SwitchRow
        title={t('manage.repeat.title')}
        subtitle={t('manage.repeat.hint')}
        value={field.value !== null}
        onChange={isRepeated => field.onChange(isRepeated ? defaultRule : null)}
      />
      {field.value && (
        <View onLayout={onExpand}>
          <RepeatRuleEditor
            rule={field.value}
            startAt={startAt}
            timeZone={timeZone}
            onChange={field.onChange}
          />
        </View>
      )}
    </>
  );
}
