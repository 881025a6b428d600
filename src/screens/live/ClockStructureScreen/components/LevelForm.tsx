import {hasBlinds} from '@finalka/domain/live/readClock';
import {levelSchema, type Level} from '@finalka/domain/live/schemas';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as z from 'zod';
import {Button} from '../../../../components/Button';
import {Checkbox} from '../../../../components/Checkbox';
import {FormTextField} from '../../../../components/FormTextField';
import {Plus} from '../../../../components/glyphs';
import {IconButton} from '../../../../components/IconButton';
import {useSchemaForm} from '../../../../hooks/useSchemaForm';
import {formatInteger} from '../../../../utils/format';
import {parseInteger} from '../../../../utils/parseNumber';

type FieldName = 'smallBlind' | 'bigBlind' | 'ante' | 'minutes';
type LevelValues = Pick<Level, 'kind'> & Record<FieldName, string>;

export interface LevelEdit {
  level: Level;
  /** Gives all later levels of the same kind this level's duration. */
  copiesDuration: boolean;
  /** Adds a level or a break after this one. */
  insertedKind?: Level['kind'];
}

interface LevelFormProps {
  level: Level;
  canInsert: boolean;
  onSubmit: (edit: LevelEdit) => void;
  onDelete: () => void;
}

const FIELD_NAMES: Record<Level['kind'], FieldName[]> = {
  blinds: ['smallBlind', 'bigBlind', 'ante', 'minutes'],
  break: ['minutes'],
};

const formSchema = z
  .custom<LevelValues>()
  .transform((values): unknown => ({
    kind: values.kind,
    minutes: parseInteger(values.minutes),
    smallBlind: parseInteger(values.smallBlind),
    bigBlind: parseInteger(values.bigBlind),
    ante: parseInteger(values.ante) ?? 0,
  }))
  .pipe(levelSchema);

function toLevelValues(level: Level): LevelValues {
  const {smallBlind, bigBlind, ante} = hasBlinds(level)
    ? level
    : {smallBlind: 0, bigBlind: 0, ante: 0};
  return {
    kind: level.kind,
    minutes: String(level.minutes),
    smallBlind: formatInteger(smallBlind),
    bigBlind: formatInteger(bigBlind),
    ante: formatInteger(ante),
  };
}

export function LevelForm({
  level,
  canInsert,
  onSubmit,
  onDelete,
}: LevelFormProps): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(formSchema, toLevelValues(level));
  const [copiesDuration, setCopiesDuration] = useState(false);

  function submitLevel(insertedKind?: Level['kind']): Promise<void> {
    return form.handleSubmit(editedLevel =>
      onSubmit({level: editedLevel, copiesDuration, insertedKind}),
    )();
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-x-3">
        {FIELD_NAMES[level.kind].map(name => (
          <FormTextField
            key={name}
            control={form.control}
            name={name}
            label={t(`live.editor.${name}`)}
            inputMode="numeric"
            selectTextOnFocus
            onSubmitEditing={() => submitLevel()}
            className="grow basis-[40%]"
          />
        ))}
      </View>
      <Checkbox
        label={t(`live.editor.copyDuration.${level.kind}`)}
        value={copiesDuration}
        onChange={setCopiesDuration}
      />
      <View className="flex-row flex-wrap gap-2">
        {(['blinds', 'break'] as const).map(kind => (
          <Button
            key={kind}
            label={t(`live.editor.insert.${kind}`)}
            icon={Plus}
            variant="subtle"
            size="medium"
            className="grow"
            disabled={!canInsert}
            onPress={() => submitLevel(kind)}
          />
        ))}
      </View>
      <View className="flex-row gap-2">
        <IconButton
          icon={Trash}
          label={t('common.delete')}
          variant="danger"
          className="h-12 w-12"
          onPress={onDelete}
        />
        <Button
          label={t('common.done')}
          className="flex-1"
          onPress={() => submitLevel()}
        />
      </View>
    </>
  );
}
