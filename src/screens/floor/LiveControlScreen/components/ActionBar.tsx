import {findCheckInError, getCheckInOpensAt} from '@finalka/domain/floor/door';
import {isAwaitingStart} from '@finalka/domain/floor/roster';
import {useNavigation} from '@react-navigation/native';
import More from 'iconsax-react-nativejs/dist/esm/More';
import Scan from 'iconsax-react-nativejs/dist/esm/Scan';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../../components/Button';
import {IconButton} from '../../../../components/IconButton';
import {useFloorContext} from '../../FloorContext';
import {findNextStep, type Step} from '../nextSteps';

function MainButton(): ReactElement {
  const {t} = useTranslation();
  const {floor, now, openSheet, runCommand} = useFloorContext();
  // Staff who prepare a later tournament must not start it by accident.
  if (now < getCheckInOpensAt(floor.tournament)) {
    return (
      <Button
        label={t('floor.tables.formTitle')}
        variant="tonal"
        className="flex-1"
        onPress={() => openSheet({name: 'tables'})}
      />
    );
  }
  if (isAwaitingStart(floor.tournament)) {
    return (
      <Button
        label={t('floor.start')}
        className="flex-1"
        onPress={() => runCommand({name: 'startTournament'})}
      />
    );
  }
  const nextStep = findNextStep(floor, now);
  const usualStep: Step = findCheckInError(floor.tournament, 'registered', now)
    ? {label: t('floor.finalTable.title'), sheet: {name: 'finalTable'}}
    : {label: t('floor.door.title'), sheet: {name: 'byName'}};
  const {label, sheet} = nextStep ?? usualStep;
  return (
    <Button
      label={label}
      variant={nextStep ? 'filled' : 'tonal'}
      className="flex-1"
      onPress={() => openSheet(sheet)}
    />
  );
}

export function ActionBar({
  hasMenuButton,
}: {
  hasMenuButton: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {floor, openSheet} = useFloorContext();
  return (
    <View className="flex-row items-center gap-2">
      {hasMenuButton && (
        <IconButton
          icon={More}
          iconVariant="Linear"
          label={t('floor.menu')}
          className="h-12 w-12"
          onPress={() => openSheet({name: 'menu'})}
        />
      )}
      <MainButton />
      <IconButton
        icon={Scan}
        label={t('floor.scan.title')}
        variant="inverse"
        className="h-12 w-12"
        onPress={() =>
          navigation.navigate('Scanner', {tournamentId: floor.tournament.id})
        }
      />
    </View>
  );
}
