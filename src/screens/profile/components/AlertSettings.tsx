import type {User} from '@finalka/domain/account/schemas';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import People from 'iconsax-react-nativejs/dist/esm/People';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../components/ListGroup';
import {SectionHeader} from '../../../components/SectionHeader';
import {SwitchRow} from '../../../components/SwitchRow';
import {useUpdateAlertToggle} from '../../../hooks/useAccount';
import {PermissionNotice} from '../../../components/alerts/PermissionNotice';

const TOGGLE_ICONS = {
  notifyStart: Timer1,
  notifyTimeChange: Clock,
  notifyFinalTable: People,
};

interface AlertToggleProps {
  user: User;
  name: keyof typeof TOGGLE_ICONS;
}

/** Shows the new position while it is being saved, and moves back if saving fails. */
function AlertToggle({user, name}: AlertToggleProps): ReactElement {
  const {t} = useTranslation();
  const {mutate: updateToggle, isPending, variables} = useUpdateAlertToggle();
  const pendingValue = isPending ? variables.body[name] : undefined;
  return (
    <SwitchRow
      icon={TOGGLE_ICONS[name]}
      title={t(`profile.alerts.${name}.title`)}
      subtitle={t(`profile.alerts.${name}.hint`)}
      value={pendingValue ?? user[name]}
      onChange={isOn => updateToggle({body: {[name]: isOn}})}
    />
  );
}

export function AlertSettings({user}: {user: User}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SectionHeader title={t('profile.alerts.title')} />
      <PermissionNotice />
      <ListGroup>
        <AlertToggle user={user} name="notifyStart" />
        <AlertToggle user={user} name="notifyTimeChange" />
        <AlertToggle user={user} name="notifyFinalTable" />
      </ListGroup>
    </>
  );
}
