import {adminAssignmentSchema} from '@finalka/domain/clubs/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormTextField';
import {useClubAdminMutation} from '../../../hooks/useClubModeration';
import {useSchemaForm} from '../../../hooks/useSchemaForm';

interface AssignAdminFormProps {
  clubId: string;
  onSuccess: () => void;
}

export function AssignAdminForm({
  clubId,
  onSuccess,
}: AssignAdminFormProps): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(adminAssignmentSchema, {userId: ''});
  const assignAdmin = useClubAdminMutation('assignClubAdmin', ({message}) =>
    form.setError('userId', {message}),
  );
  const submitUserId = form.handleSubmit(body =>
    assignAdmin.mutate({params: {id: clubId}, body}, {onSuccess}),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="userId"
        label={t('clubs.admins.userId')}
        hint={t('clubs.admins.userIdHint')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => submitUserId()}
      />
      <Button
        label={t('clubs.admins.assign')}
        isLoading={assignAdmin.isPending}
        onPress={() => submitUserId()}
      />
    </>
  );
}
