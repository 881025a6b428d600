import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSignOut} from '../../hooks/useAuth';
import {ConfirmSheet} from '../ConfirmSheet';

interface SignOutSheetProps {
  isOpen: boolean;
  message: string;
  onClose: () => void;
}

export function SignOutSheet(props: SignOutSheetProps): ReactElement {
  const {t} = useTranslation();
  const signOut = useSignOut();
  return (
    <ConfirmSheet
      title={t('profile.signOut.title')}
      confirmLabel={t('profile.signOut.action')}
      isDestructive
      onConfirm={signOut}
      {...props}
    />
  );
}
