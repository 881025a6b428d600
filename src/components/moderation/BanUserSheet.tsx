import type {Person} from '@finalka/domain/common/person';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBanUser} from '../../hooks/useModeration';
import {ConfirmSheet} from '../ConfirmSheet';

interface BanUserSheetProps {
  user: Pick<Person, 'userId' | 'displayName'> | null;
  onClose: () => void;
}

export function BanUserSheet({user, onClose}: BanUserSheetProps): ReactElement {
  const {t} = useTranslation();
  const banUser = useBanUser();
  return (
    <ConfirmSheet
      isOpen={user !== null}
      title={t('moderation.ban.title')}
      message={t('moderation.ban.message', {name: user?.displayName})}
      confirmLabel={t('moderation.ban.label')}
      isDestructive
      isLoading={banUser.isPending}
      onConfirm={() =>
        user &&
        banUser.mutate({params: {id: user.userId}}, {onSuccess: onClose})
      }
      onClose={onClose}
    />
  );
}
