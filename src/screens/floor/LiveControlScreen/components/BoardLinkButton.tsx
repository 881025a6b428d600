import Monitor from 'iconsax-react-nativejs/dist/esm/Monitor';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../../components/IconButton';
import {useFloorContext} from '../../FloorContext';

export function BoardLinkButton(): ReactElement {
  const {t} = useTranslation();
  const {openSheet} = useFloorContext();
  return (
    <IconButton
      icon={Monitor}
      label={t('live.link.title')}
      variant="outline"
      onPress={() => openSheet({name: 'boardLink'})}
    />
  );
}
