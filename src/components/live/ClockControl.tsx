import type {TournamentClock} from '@finalka/domain/live/schemas';
import {useNavigation} from '@react-navigation/native';
import Pause from 'iconsax-react-nativejs/dist/esm/Pause';
import Play from 'iconsax-react-nativejs/dist/esm/Play';
import Setting4 from 'iconsax-react-nativejs/dist/esm/Setting4';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLiveState} from '../../hooks/useClock';
import {useClockCommand} from '../../hooks/useClockCommand';
import {Button} from '../Button';
import {HeroCard} from '../HeroCard';
import {IconButton} from '../IconButton';
import {ListRow} from '../ListRow';
import {QueryView} from '../QueryView';
import {Sheet} from '../Sheet';
import {Skeleton} from '../Skeleton';
import {ClockFace} from './ClockFace';
import {ClockSetupSheet} from './ClockSetupSheet';
import {ClockSteps} from './ClockSteps';

function StartPauseButton({
  tournamentId,
  clock,
}: {
  tournamentId: string;
  clock: TournamentClock;
}): ReactElement {
  const {t} = useTranslation();
  const command = useClockCommand(tournamentId);
  const type = clock.anchor.runningSince === null ? 'start' : 'pause';
  return (
    <IconButton
      icon={type === 'start' ? Play : Pause}
      label={t(`live.control.${type}`)}
      variant="inverse"
      className="h-14 w-14"
      isLoading={command.isPending}
      onPress={() => command.mutate({type})}
    />
  );
}

export function ClockControl({
  tournamentId,
}: {
  tournamentId: string;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const query = useLiveState(tournamentId);
  const [openSheet, setOpenSheet] = useState<'setup' | 'controls' | null>(null);
  const clock = query.data?.clock;
  const closeSheet = (): void => setOpenSheet(null);

  function openEditor(): void {
    closeSheet();
    navigation.navigate('ClockStructure', {tournamentId});
  }

  return (
    <>
      <QueryView
        isSection
        query={query}
        skeleton={<Skeleton className="h-[126px] rounded-3xl" />}>
        {() =>
          clock ? (
            <ClockFace clock={clock}>
              <IconButton
                icon={Setting4}
                label={t('live.control.open')}
                variant="outline"
                onPress={() => setOpenSheet('controls')}
              />
              <StartPauseButton tournamentId={tournamentId} clock={clock} />
            </ClockFace>
          ) : (
            <HeroCard className="py-1">
              <ListRow
                icon={Timer1}
                title={t('live.control.setUp')}
                subtitle={t('live.control.setUpHint')}
                onPress={() => setOpenSheet('setup')}
              />
            </HeroCard>
          )
        }
      </QueryView>
      <ClockSetupSheet
        tournamentId={tournamentId}
        isOpen={openSheet === 'setup'}
        onClose={closeSheet}
        onOpenEditor={openEditor}
      />
      <Sheet
        isOpen={openSheet === 'controls'}
        onClose={closeSheet}
        title={t('live.control.title')}
        footer={
          <Button
            label={t('live.control.edit')}
            variant="outline"
            onPress={openEditor}
          />
        }>
        {clock && (
          <>
            <ClockFace clock={clock}>
              <StartPauseButton tournamentId={tournamentId} clock={clock} />
            </ClockFace>
            <ClockSteps tournamentId={tournamentId} clock={clock} />
          </>
        )}
      </Sheet>
    </>
  );
}
