import type {Preset} from '@finalka/domain/live/schemas';
import {hashKey} from '@tanstack/react-query';
import {useState, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip, ChipRow} from '../../../../components/Chip';
import {ConfirmSheet} from '../../../../components/ConfirmSheet';
import {Text} from '../../../../components/Text';
import {
  toStructureValues,
  type useStructureForm,
} from '../hooks/useStructureForm';

interface PresetChipsProps {
  form: ReturnType<typeof useStructureForm>;
  presets: Preset[];
}

/** Fills the form from a preset, asking first when that would discard edits. */
export function PresetChips({form, presets}: PresetChipsProps): ReactElement {
  const {t} = useTranslation();
  const [pendingPreset, setPendingPreset] = useState<Preset | null>(null);
  // hashKey ignores the order of object keys.
  const valuesHash = hashKey([useWatch({control: form.control})]);
  const matchingPresets = presets.filter(
    preset => hashKey([toStructureValues(preset.structure)]) === valuesHash,
  );
  const hasOwnEdits = form.formState.isDirty && matchingPresets.length === 0;

  function loadPreset({structure}: Preset): void {
    const {startingStack, levels} = toStructureValues(structure);
    const options = {shouldDirty: true, shouldValidate: true};
    form.setValue('startingStack', startingStack, options);
    form.setValue('levels', levels, options);
    setPendingPreset(null);
  }

  return (
    <View>
      <Text variant="smallStrong">{t('live.editor.preset')}</Text>
      <ChipRow>
        {presets.map(preset => (
          <Chip
            key={preset.code}
            label={t(`live.presets.${preset.code}`)}
            isSelected={matchingPresets.includes(preset)}
            onPress={() =>
              hasOwnEdits ? setPendingPreset(preset) : loadPreset(preset)
            }
          />
        ))}
      </ChipRow>
      <ConfirmSheet
        isOpen={pendingPreset !== null}
        title={t('live.editor.loadTitle')}
        message={t('common.discard.message')}
        confirmLabel={t('live.editor.load')}
        isDestructive
        onConfirm={() => pendingPreset && loadPreset(pendingPreset)}
        onClose={() => setPendingPreset(null)}
      />
    </View>
  );
}
