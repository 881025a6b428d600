import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Check} from '../../../components/glyphs';
import {Icon} from '../../../components/Icon';

export function DeliveryIcon({
  status,
}: {
  status: 'sending' | 'sent';
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`chat.delivery.${status}`)}>
      <Icon
        icon={status === 'sent' ? Check : Clock}
        variant="Linear"
        size={14}
        tone="onAccent"
      />
    </View>
  );
}
