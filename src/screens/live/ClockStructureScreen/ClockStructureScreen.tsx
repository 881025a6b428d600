import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {useClockPresets, useLiveState} from '../../../hooks/useClock';
import type {ScreenProps} from '../../../navigation/types';
import {StructureEditor} from './components/StructureEditor';

export function ClockStructureScreen({
  route,
  navigation,
}: ScreenProps<'ClockStructure'>): ReactElement {
  const {t} = useTranslation();
  const {tournamentId} = route.params;
  const liveQuery = useLiveState(tournamentId);
  const presetQuery = useClockPresets();
  const presets = presetQuery.data?.items ?? [];
  const defaultPreset = presets.find(preset => preset.code === 'standard');

  if (!liveQuery.data || !defaultPreset) {
    return (
      <Screen title={t('live.structure')}>
        <QueryView<unknown> query={liveQuery.data ? presetQuery : liveQuery}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  const {clock} = liveQuery.data;
  return (
    <StructureEditor
      tournamentId={tournamentId}
      savedStructure={clock?.structure ?? defaultPreset.structure}
      hasClock={clock !== null}
      presets={presets}
      onDone={() => navigation.popTo('LiveControl', {tournamentId})}
    />
  );
}
