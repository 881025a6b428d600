import {
  MAX_STATUS_REASON_LENGTH,
  statusReasonSchema,
} from '@finalka/domain/clubs/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormTextField';
import {useClubStatusMutation} from '../../../hooks/useClubModeration';
import {useSchemaForm} from '../../../hooks/useSchemaForm';

interface StatusReasonFormProps {
  routeName: 'rejectClub' | 'suspendClub';
  clubId: string;
  submitLabel: string;
  onSuccess: () => void;
}

export function StatusReasonForm({
  routeName,
  clubId,
  submitLabel,
  onSuccess,
}: StatusReasonFormProps): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(statusReasonSchema, {reason: ''});
  const changeStatus = useClubStatusMutation(routeName, ({message}) =>
    form.setError('reason', {message}),
  );
  const submitReason = form.handleSubmit(body =>
    changeStatus.mutate({params: {id: clubId}, body}, {onSuccess}),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="reason"
        label={t('clubs.moderation.reason')}
        multiline
        counterLimit={MAX_STATUS_REASON_LENGTH}
      />
      <Button
        variant="danger"
        label={submitLabel}
        isLoading={changeStatus.isPending}
        onPress={() => submitReason()}
      />
    </>
  );
}
