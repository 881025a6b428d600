import type {Preset, Structure} from '@finalka/domain/live/schemas';
import {useState, type ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../components/Button';
import {ConfirmSheet} from '../../../../components/ConfirmSheet';
import {FormTextField} from '../../../../components/FormTextField';
import {Notice} from '../../../../components/Notice';
import {Screen} from '../../../../components/Screen';
import {DiscardGuard} from '../../../../components/shared/DiscardGuard';
import {useRemoveClock, useSetClockStructure} from '../../../../hooks/useClock';
import {useStructureForm} from '../hooks/useStructureForm';
import {LevelsField} from './LevelsField';
import {PresetChips} from './PresetChips';
import {SavePresetSheet} from './SavePresetSheet';

interface StructureEditorProps {
  tournamentId: string;
  savedStructure: Structure;
  hasClock: boolean;
  presets: Preset[];
  onDone: () => void;
}

export function StructureEditor({
  tournamentId,
  savedStructure,
  hasClock,
  presets,
  onDone,
}: StructureEditorProps): ReactElement {
  const {t} = useTranslation();
  const form = useStructureForm(savedStructure);
  const levels = useController({control: form.control, name: 'levels'});
  const setStructure = useSetClockStructure();
  const removeClock = useRemoveClock();
  const [presetDraft, setPresetDraft] = useState<Structure | null>(null);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const params = {id: tournamentId};
  const isLeaving = [setStructure, removeClock].some(
    mutation => mutation.isPending || mutation.isSuccess,
  );
  const levelsError = levels.fieldState.error?.message;

  const saveStructure = form.handleSubmit(structure =>
    setStructure.mutate({params, body: {structure}}, {onSuccess: onDone}),
  );
  const openPresetSheet = form.handleSubmit(structure =>
    setPresetDraft(structure),
  );

  function confirmRemoval(): void {
    setIsConfirmingRemoval(false);
    removeClock.mutate({params}, {onSuccess: onDone});
  }

  return (
    <Screen
      title={t('live.structure')}
      footer={
        <>
          {levelsError ? <Notice tone="error" message={levelsError} /> : null}
          <View className="flex-row gap-2">
            <Button
              label={t('live.editor.keep')}
              variant="outline"
              className="shrink grow"
              onPress={() => openPresetSheet()}
            />
            <Button
              label={t('common.apply')}
              className="shrink grow"
              isLoading={setStructure.isPending}
              onPress={() => saveStructure()}
            />
          </View>
        </>
      }>
      <PresetChips form={form} presets={presets} />
      <FormTextField
        control={form.control}
        name="startingStack"
        label={t('live.editor.startingStack')}
        inputMode="numeric"
      />
      <LevelsField
        levels={levels.field.value}
        onChange={levels.field.onChange}
      />
      {hasClock && (
        <Button
          label={t('live.editor.remove')}
          variant="danger"
          isLoading={removeClock.isPending}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}

      <SavePresetSheet
        structure={presetDraft}
        onClose={() => setPresetDraft(null)}
      />
      <ConfirmSheet
        isOpen={isConfirmingRemoval}
        title={t('live.editor.removeTitle')}
        message={t('live.editor.removeMessage')}
        confirmLabel={t('live.editor.remove')}
        isDestructive
        onConfirm={confirmRemoval}
        onClose={() => setIsConfirmingRemoval(false)}
      />
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !isLeaving} />
    </Screen>
  );
}
