import {profileSetupSchema} from '@finalka/domain/account/schemas';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Controller, FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View, type ScrollView} from 'react-native';
import {LegalLink} from '../../components/auth/LegalLink';
import {Button} from '../../components/Button';
import {Checkbox} from '../../components/Checkbox';
import {ListGroup} from '../../components/ListGroup';
import {ProfileFields} from '../../components/profile/ProfileFields';
import {showProfileError} from '../../components/profile/showProfileError';
import {SignOutSheet} from '../../components/profile/SignOutSheet';
import {Screen} from '../../components/Screen';
import {useSetUpProfile} from '../../hooks/useAccount';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {updateSession} from '../../store/sessionStore';

const ACCEPTANCES = [
  {name: 'acceptsRules', page: 'rules'},
  {name: 'consentsToData', page: 'consent'},
] as const;

export function ProfileSetupScreen(): ReactElement {
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const setUpProfile = useSetUpProfile();
  const hasProfile = Boolean(useCurrentUser().data?.displayName);
  const form = useSchemaForm(profileSetupSchema, {
    displayName: '',
    acceptsRules: false,
    consentsToData: false,
  });

  // Following the account, not the mutation, also covers a setup that was finished on another device.
  useEffect(() => {
    if (hasProfile) {
      updateSession({hasProfile});
    }
  }, [hasProfile]);

  const submitForm = form.handleSubmit(
    body =>
      setUpProfile.mutate(
        {body},
        {onError: error => showProfileError(error, form.setError)},
      ),
    ({photo, displayName}) => {
      // On a small phone the checkboxes are below the visible area.
      if (!photo && !displayName) {
        scrollRef.current?.scrollToEnd();
      }
    },
  );

  return (
    <Screen
      title={t('profile.setup.title')}
      hasGlow
      scrollRef={scrollRef}
      onBack={() => setIsSignOutOpen(true)}
      footer={
        <Button
          label={t('profile.setup.submit')}
          isLoading={setUpProfile.isPending}
          onPress={submitForm}
        />
      }>
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
      <ListGroup>
        {ACCEPTANCES.map(({name, page}) => (
          <View key={name} className="pt-1.5">
            <Controller
              control={form.control}
              name={name}
              render={({field, fieldState}) => (
                <Checkbox
                  label={t(`profile.setup.${name}`)}
                  value={field.value}
                  error={fieldState.error?.message}
                  onChange={field.onChange}
                />
              )}
            />
            <LegalLink
              page={page}
              variant="text"
              className="ml-[22px] self-start"
            />
          </View>
        ))}
      </ListGroup>
      <SignOutSheet
        isOpen={isSignOutOpen}
        message={t('profile.setup.signOutMessage')}
        onClose={() => setIsSignOutOpen(false)}
      />
    </Screen>
  );
}
