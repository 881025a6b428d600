import type {Preset} from '@finalka/domain/live/schemas';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import Layer from 'iconsax-react-nativejs/dist/esm/Layer';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useClockPresets} from '../../hooks/useClock';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {QueryView} from '../QueryView';
import {Skeleton} from '../Skeleton';
import {formatStructureSummary} from './formatClock';

const PRESET_ICONS = {turbo: Flash, standard: Timer1, deep: Layer};

interface PresetListProps {
  disabled: boolean;
  onSelect: (preset: Preset) => void;
  renderAction?: (preset: Preset) => ReactNode;
}

export function PresetList({
  disabled,
  onSelect,
  renderAction,
}: PresetListProps): ReactElement {
  const {t} = useTranslation();
  return (
    <QueryView
      query={useClockPresets()}
      skeleton={<Skeleton className="h-48 rounded-3xl" />}>
      {({items}) => (
        <ListGroup>
          {items.map(preset => (
            <ListRow
              key={preset.code}
              icon={PRESET_ICONS[preset.code]}
              title={t(`live.presets.${preset.code}`)}
              subtitle={formatStructureSummary(preset.structure)}
              action={renderAction?.(preset)}
              disabled={disabled}
              onPress={() => onSelect(preset)}
            />
          ))}
        </ListGroup>
      )}
    </QueryView>
  );
}
