import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSetClockStructure} from '../../hooks/useClock';
import {Button} from '../Button';
import {Sheet} from '../Sheet';
import {PresetList} from './PresetList';

interface ClockSetupSheetProps {
  tournamentId: string;
  isOpen: boolean;
  onClose: () => void;
  onOpenEditor: () => void;
}

export function ClockSetupSheet({
  tournamentId,
  isOpen,
  onClose,
  onOpenEditor,
}: ClockSetupSheetProps): ReactElement {
  const {t} = useTranslation();
  const setStructure = useSetClockStructure();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('live.structure')}
      footer={
        <Button
          label={t('live.control.custom')}
          variant="outline"
          isLoading={setStructure.isPending}
          onPress={onOpenEditor}
        />
      }>
      <PresetList
        disabled={setStructure.isPending}
        onSelect={({structure}) =>
          setStructure.mutate(
            {params: {id: tournamentId}, body: {structure}},
            {onSuccess: onClose},
          )
        }
      />
    </Sheet>
  );
}
