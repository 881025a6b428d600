import {profileSchema, type User} from '@finalka/domain/account/schemas';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ProfileFields} from '../../components/profile/ProfileFields';
import {showProfileError} from '../../components/profile/showProfileError';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {DiscardGuard} from '../../components/shared/DiscardGuard';
import {useUpdateProfile} from '../../hooks/useAccount';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {showToast} from '../../services/toasts';

function ProfileEditor({user}: {user: User}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {mutate: updateProfile, isPending, isSuccess} = useUpdateProfile();
  const form = useSchemaForm(profileSchema, {
    displayName: user.displayName ?? '',
    cityId: user.cityId ?? undefined,
    photo: undefined,
  });

  function closeScreen(): void {
    showToast({tone: 'success', message: t('common.saved')});
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(body =>
    updateProfile(
      {body},
      {
        onSuccess: closeScreen,
        onError: error => showProfileError(error, form.setError),
      },
    ),
  );

  return (
    <Screen
      title={t('profile.edit')}
      hasGlow
      footer={
        <Button
          label={t('common.save')}
          isLoading={isPending}
          onPress={submitForm}
        />
      }>
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
      <DiscardGuard
        hasUnsavedInput={form.formState.isDirty && !isPending && !isSuccess}
      />
    </Screen>
  );
}

export function EditProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const userQuery = useCurrentUser();
  return userQuery.data ? (
    <ProfileEditor user={userQuery.data} />
  ) : (
    <Screen title={t('profile.edit')} hasGlow>
      <QueryView query={userQuery}>{() => null}</QueryView>
    </Screen>
  );
}
