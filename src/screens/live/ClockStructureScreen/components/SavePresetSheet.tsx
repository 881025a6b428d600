import type {Preset, PresetCode, Structure} from '@finalka/domain/live/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/Button';
import {ConfirmSheet} from '../../../../components/ConfirmSheet';
import {PresetList} from '../../../../components/live/PresetList';
import {Sheet} from '../../../../components/Sheet';
import {Text} from '../../../../components/Text';
import {
  useResetClockPreset,
  useSaveClockPreset,
} from '../../../../hooks/useClock';
import {showToast} from '../../../../services/toasts';

interface SavePresetSheetProps {
  /** Null closes the sheet. */
  structure: Structure | null;
  onClose: () => void;
}

export function SavePresetSheet({
  structure,
  onClose,
}: SavePresetSheetProps): ReactElement {
  const {t} = useTranslation();
  const savePreset = useSaveClockPreset();
  const resetPreset = useResetClockPreset();
  const [codeToReset, setCodeToReset] = useState<PresetCode | null>(null);

  function handleSaved(): void {
    onClose();
    showToast({tone: 'success', message: t('live.editor.kept')});
  }

  function replacePreset({code}: Preset): void {
    if (structure) {
      savePreset.mutate(
        {params: {code}, body: {structure}},
        {onSuccess: handleSaved},
      );
    }
  }

  function confirmReset(): void {
    if (codeToReset) {
      resetPreset.mutate(
        {params: {code: codeToReset}},
        {onSuccess: () => setCodeToReset(null)},
      );
    }
  }

  return (
    <Sheet
      isOpen={structure !== null}
      onClose={onClose}
      title={t('live.editor.keepTitle')}>
      <Text variant="small" tone="secondary">
        {t('live.editor.keepHint')}
      </Text>
      <PresetList
        disabled={savePreset.isPending}
        onSelect={replacePreset}
        renderAction={({code, isCustomized}) =>
          isCustomized && (
            <Button
              label={t('common.reset')}
              variant="subtle"
              size="small"
              onPress={() => setCodeToReset(code)}
            />
          )
        }
      />
      <ConfirmSheet
        isOpen={codeToReset !== null}
        title={t('live.editor.resetTitle')}
        message={t('live.editor.resetMessage')}
        confirmLabel={t('common.reset')}
        isDestructive
        isLoading={resetPreset.isPending}
        onConfirm={confirmReset}
        onClose={() => setCodeToReset(null)}
      />
    </Sheet>
  );
}
