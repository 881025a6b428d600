import {MINUTE_MS} from '@finalka/domain/common/duration';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useWalkInCode} from '../../hooks/useFloor';
import {useServerNow} from '../../hooks/useServerNow';
import {QueryView} from '../QueryView';
import {Skeleton} from '../Skeleton';
import {Text} from '../Text';
import {QrCode} from '../tournaments/QrCode';

export function WalkInCode(): ReactElement {
  const {t} = useTranslation();
  const now = useServerNow();
  return (
    <QueryView
      query={useWalkInCode()}
      skeleton={<Skeleton className="h-80 rounded-3xl" />}>
      {({code, expiresAt}) => (
        <View className="items-center gap-2">
          <QrCode value={code} size={180} label={t('floor.myCode.title')} />
          <Text variant="display">{`${code.slice(0, 3)} ${code.slice(3)}`}</Text>
          <Text variant="small" className="text-center">
            {t('floor.myCode.hint')}
          </Text>
          <Text variant="caption" tone="secondary" className="text-center">
            {t('floor.myCode.validity', {
              minutes: Math.max(
                1,
                Math.round((Date.parse(expiresAt) - now.getTime()) / MINUTE_MS),
              ),
            })}
          </Text>
        </View>
      )}
    </QueryView>
  );
}
