import {isRegistrationOpen} from '@finalka/domain/registrations/rules';
import {buildTournamentUrl} from '@finalka/domain/tournaments/links';
import {isFull} from '@finalka/domain/tournaments/status';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice} from '../../../components/Notice';
import {QueryView} from '../../../components/QueryView';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {QrCode} from '../../../components/tournaments/QrCode';
import {useClientConfig} from '../../../hooks/useSystem';
import {useFloorContext} from '../FloorContext';

export function NewcomerSheet(): ReactElement {
  const {t} = useTranslation();
  const {floor, now, sheet, closeSheet} = useFloorContext();
  const configQuery = useClientConfig();
  const canRegister =
    isRegistrationOpen(floor.tournament, now) && !isFull(floor.tournament);
  return (
    <Sheet
      isOpen={sheet?.name === 'newcomer'}
      onClose={closeSheet}
      title={t('floor.door.newcomerTitle')}>
      {!canRegister && (
        <Notice tone="warning" message={t('floor.door.newcomerBlocked')} />
      )}
      <QueryView query={configQuery}>
        {({publicUrl}) => (
          <View className="items-center gap-2">
            <QrCode
              value={buildTournamentUrl(publicUrl, floor.tournament.id)}
              size={260}
              label={t('floor.door.newcomerQr')}
            />
            <Text variant="bodyStrong" className="text-center">
              {floor.tournament.title}
            </Text>
            <Text variant="small" tone="secondary" className="text-center">
              {t('floor.door.newcomerHint')}
            </Text>
          </View>
        )}
      </QueryView>
    </Sheet>
  );
}
