import Building from 'iconsax-react-nativejs/dist/esm/Building';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {QueryView} from '../../../components/QueryView';
import {Screen} from '../../../components/Screen';
import {useCurrentUser} from '../../../hooks/useCurrentUser';

interface ClubAdminGateProps {
  title: string;
  children: (clubId: string) => ReactElement;
}

/** Renders a staff screen for a club's admin, and an explanation for anyone else who opens its link. */
export function ClubAdminGate({
  title,
  children,
}: ClubAdminGateProps): ReactElement {
  const {t} = useTranslation();
  const userQuery = useCurrentUser();
  if (userQuery.data?.clubId) {
    return children(userQuery.data.clubId);
  }
  return (
    <Screen title={title}>
      <QueryView query={userQuery}>
        {() => (
          <EmptyState
            icon={Building}
            title={t('manage.adminsOnly')}
            hint={t('manage.adminsOnlyHint')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
