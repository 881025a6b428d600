import Logout from 'iconsax-react-nativejs/dist/esm/Logout';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {SignOutSheet} from '../../../components/profile/SignOutSheet';
import {useDeleteAccount} from '../../../hooks/useAccount';

export function AccountActions(): ReactElement {
  const {t} = useTranslation();
  const deleteAccount = useDeleteAccount();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(
    null,
  );

  function closeSheet(): void {
    setOpenSheet(null);
    deleteAccount.reset();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Logout}
          title={t('profile.signOut.action')}
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon={Trash}
          title={t('profile.deletion.action')}
          trailing={null}
          isDestructive
          onPress={() => setOpenSheet('deletion')}
        />
      </ListGroup>
      <SignOutSheet
        isOpen={openSheet === 'signOut'}
        message={t('profile.signOut.message')}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'deletion'}
        title={t('profile.deletion.title')}
        message={t('profile.deletion.message')}
        confirmLabel={t('profile.deletion.confirm')}
        isDestructive
        isLoading={deleteAccount.isPending}
        error={deleteAccount.error?.message}
        onConfirm={() => deleteAccount.mutate({})}
        onClose={closeSheet}
      />
    </>
  );
}
