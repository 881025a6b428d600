import type {ClubDetail} from '@finalka/domain/clubs/schemas';
import {
  MAX_REVIEW_LENGTH,
  MIN_REVIEW_LENGTH,
  reviewFieldsSchema,
  type Review,
  type ReviewFields,
} from '@finalka/domain/reviews/schemas';
import {useNavigation} from '@react-navigation/native';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {useEffect, useState, type ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {FormTextField} from '../../../components/FormTextField';
import {IconButton} from '../../../components/IconButton';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {DiscardGuard} from '../../../components/shared/DiscardGuard';
import {StarsField} from '../../../components/Stars';
import {useDeleteReview, useSaveReview} from '../../../hooks/useReviews';
import {useSchemaForm} from '../../../hooks/useSchemaForm';
import type {ScreenProps} from '../../../navigation/types';
import {showToast} from '../../../services/toasts';
import {formatClubAddress} from '../../../utils/formatClubAddress';

function toReviewFields(review: Review | null): ReviewFields {
  return {stars: review?.stars ?? 0, text: review?.text ?? ''};
}

export function ReviewEditor({club}: {club: ClubDetail}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'WriteReview'>['navigation']>();
  const {ownReview} = club;
  const {control, formState, handleSubmit, reset} = useSchemaForm(
    reviewFieldsSchema,
    toReviewFields(ownReview),
  );
  const saveReview = useSaveReview();
  const deleteReview = useDeleteReview();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const params = {id: club.id};
  const hasChanges = Object.keys(formState.dirtyFields).length > 0;
  const isLeaving = [saveReview, deleteReview].some(
    ({isPending, isSuccess}) => isPending || isSuccess,
  );

  // The cached club may lack a review that was written on another device.
  useEffect(() => {
    reset(toReviewFields(ownReview), {keepDirtyValues: true});
  }, [reset, ownReview]);

  function closeEditor(message: string): void {
    setIsConfirmingDeletion(false);
    showToast({tone: 'success', message});
    navigation.popTo('ClubDetail', {clubId: club.id, tab: 'reviews'});
  }

  const submitReview = handleSubmit(body =>
    saveReview.mutate(
      {params, body},
      {onSuccess: () => closeEditor(t('reviews.editor.saved'))},
    ),
  );

  return (
    <Screen
      title={t(ownReview ? 'reviews.edit' : 'reviews.write')}
      headerRight={
        ownReview && (
          <IconButton
            variant="outline"
            icon={Trash}
            label={t('reviews.editor.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      footer={
        <Button
          label={t(ownReview ? 'common.save' : 'reviews.editor.publish')}
          isLoading={saveReview.isPending}
          onPress={() => submitReview()}
        />
      }>
      <ListGroup>
        <ListRow
          title={club.name}
          subtitle={formatClubAddress(club)}
          leading={<Avatar name={club.name} size={44} hasRing />}
        />
      </ListGroup>
      {ownReview?.hidden && (
        <Notice
          tone="warning"
          icon={EyeSlash}
          message={t('reviews.editor.hiddenNotice')}
        />
      )}
      <View className="gap-2">
        <Controller
          control={control}
          name="stars"
          render={({field, fieldState}) => (
            <StarsField
              label={t('reviews.editor.stars')}
              value={field.value}
              error={fieldState.error && t('reviews.editor.starsRequired')}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="text"
          label={t('reviews.editor.text')}
          placeholder={t('reviews.editor.placeholder')}
          hint={t('reviews.editor.hint', {min: MIN_REVIEW_LENGTH})}
          multiline
          counterLimit={MAX_REVIEW_LENGTH}
        />
      </View>
      <ConfirmSheet
        isOpen={isConfirmingDeletion}
        title={t('reviews.editor.deleteTitle')}
        message={t('reviews.editor.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        isLoading={deleteReview.isPending}
        onConfirm={() =>
          deleteReview.mutate(
            {params},
            {onSuccess: () => closeEditor(t('reviews.editor.deleted'))},
          )
        }
        onClose={() => setIsConfirmingDeletion(false)}
      />
      <DiscardGuard hasUnsavedInput={hasChanges && !isLeaving} />
    </Screen>
  );
}
