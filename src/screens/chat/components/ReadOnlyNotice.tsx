import type {ErrorBody} from '@finalka/domain/api/errors';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {useAddFavourite} from '../../../hooks/useClubs';

export function ReadOnlyNotice({
  clubId,
  error,
}: {
  clubId: string;
  error: ErrorBody;
}): ReactElement {
  const {t} = useTranslation();
  const addFavourite = useAddFavourite();
  const canJoin = error.code === 'chat_membership_required';
  return (
    <>
      <Notice
        icon={Lock1}
        tone={canJoin ? 'violet' : 'warning'}
        title={t('chat.readOnly.title')}
        message={error.reason}
      />
      {canJoin && (
        <Button
          icon={Heart}
          label={t('chat.readOnly.join')}
          isLoading={addFavourite.isPending}
          onPress={() => addFavourite.mutate({params: {id: clubId}})}
        />
      )}
    </>
  );
}
