import type {Club} from '@finalka/domain/clubs/schemas';
import Routing from 'iconsax-react-nativejs/dist/esm/Routing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../device/DeviceContext';
import {showToast} from '../../services/toasts';
import {Button} from '../Button';

interface RouteButtonProps {
  club: Club;
  className?: string;
}

export function RouteButton({
  club: {lat, lng, name},
  className,
}: RouteButtonProps): ReactElement {
  const {t} = useTranslation();
  const {openRoute} = useDevice();

  function openMapsApp(): void {
    openRoute({lat, lng, name}).catch(() =>
      showToast({tone: 'error', message: t('clubs.detail.routeFailed')}),
    );
  }

  return (
    <Button
      variant="outline"
      icon={Routing}
      label={t('clubs.detail.route')}
      className={className}
      onPress={openMapsApp}
    />
  );
}
