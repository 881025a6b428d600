import {createErrorMap} from '@finalka/domain/api/validation';
import {buyInSchema} from '@finalka/domain/tournaments/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as z from 'zod';
import {Chip} from '../../../components/Chip';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import type {BuyInRange} from '../../../store/scheduleFilterStore';
import {getLanguage} from '../../../utils/i18n';
import {parseInteger} from '../../../utils/parseNumber';
import {FilterButtons} from './FilterButtons';
import {formatBuyInMaximum} from './formatBuyInRange';

const PRESET_MAXIMUMS = [0, 1000, 2000];
const FIELD_NAMES = ['buyInMin', 'buyInMax'] as const;

const boundSchema = z
  .string()
  .transform(parseInteger)
  .pipe(buyInSchema.optional());
const rangeSchema = z
  .object({buyInMin: boundSchema, buyInMax: boundSchema})
  .refine(({buyInMin = 0, buyInMax = Infinity}) => buyInMin <= buyInMax, {
    path: ['buyInMax'],
    params: {errorCode: 'buy_in_range_reversed'},
  });

interface BuyInFilterProps {
  initialRange: BuyInRange;
  onApply: (range: BuyInRange) => void;
}

// Plain state keeps the form library out of the first screen's bundle.
export function BuyInFilter({
  initialRange,
  onApply,
}: BuyInFilterProps): ReactElement {
  const {t} = useTranslation();
  const [texts, setTexts] = useState({
    buyInMin: String(initialRange.buyInMin ?? ''),
    buyInMax: String(initialRange.buyInMax ?? ''),
  });
  const [issues, setIssues] = useState<z.core.$ZodIssue[]>([]);

  function submitRange(): void {
    const result = rangeSchema.safeParse(texts, {
      error: createErrorMap(getLanguage()),
    });
    if (result.success) {
      onApply(result.data);
    } else {
      setIssues(result.error.issues);
    }
  }

  return (
    <>
      <Text variant="small" tone="secondary">
        {t('tournaments.filters.buyInHint')}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {PRESET_MAXIMUMS.map(buyInMax => (
          <Chip
            key={buyInMax}
            label={formatBuyInMaximum(t, buyInMax)}
            isSelected={
              texts.buyInMin === '' && texts.buyInMax === String(buyInMax)
            }
            onPress={() => onApply({buyInMax})}
          />
        ))}
      </View>
      <View className="flex-row gap-3">
        {FIELD_NAMES.map(name => (
          <TextField
            key={name}
            label={t(`tournaments.filters.${name}`)}
            value={texts[name]}
            error={issues.find(({path}) => path[0] === name)?.message}
            inputMode="numeric"
            className="flex-1"
            onChangeText={text => {
              setTexts({...texts, [name]: text});
              setIssues([]);
            }}
            onSubmitEditing={submitRange}
          />
        ))}
      </View>
      <FilterButtons onReset={() => onApply({})} onApply={submitRange} />
    </>
  );
}
