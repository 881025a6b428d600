import {
  planMove,
  type FinishingOrder,
} from '@finalka/domain/results/corrections';
import type {PlaceChange, PlayerResult} from '@finalka/domain/results/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {SwitchRow} from '../../../components/SwitchRow';
import {TextField} from '../../../components/TextField';
import {parseInteger} from '../../../utils/parseNumber';

interface PlaceEditorProps {
  player: PlayerResult;
  order: FinishingOrder<PlayerResult>;
  onApply: (changes: PlaceChange[]) => void;
}

export function PlaceEditor({
  player,
  order: {placements, isWinnerMarked},
  onApply,
}: PlaceEditorProps): ReactElement {
  const {t} = useTranslation();
  const [placeText, setPlaceText] = useState(String(player.place));
  const [finalTable, setFinalTable] = useState(
    player.place === 1 ? isWinnerMarked : player.finalTable,
  );
  const place = parseInteger(placeText) ?? NaN;
  const holder = placements[place - 1];
  const distance = holder ? Math.abs(place - player.place) : 0;

  function applyMove(mode: 'swap' | 'shift'): void {
    onApply(
      planMove(placements, {userId: player.userId, place, finalTable}, mode),
    );
  }

  return (
    <>
      <TextField
        label={t('results.correction.place')}
        value={placeText}
        onChangeText={setPlaceText}
        inputMode="numeric"
        selectTextOnFocus
        error={
          holder
            ? undefined
            : t('results.correction.placeRange', {max: placements.length})
        }
        hint={
          holder && distance > 0
            ? t('results.correction.heldBy', {name: holder.displayName})
            : undefined
        }
      />
      {place !== 1 && (
        <SwitchRow
          title={t('results.correction.finalTable')}
          value={finalTable}
          onChange={setFinalTable}
        />
      )}
      {distance > 1 && (
        <Button
          variant="outline"
          label={t('results.correction.shift')}
          onPress={() => applyMove('shift')}
        />
      )}
      <Button
        label={t(distance > 0 ? 'results.correction.swap' : 'common.done')}
        disabled={!holder}
        onPress={() => applyMove('swap')}
      />
    </>
  );
}
