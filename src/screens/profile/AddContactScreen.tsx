import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ContactProofFlow} from '../../components/auth/ContactProofFlow';
import type {StepFrameProps} from '../../components/auth/types';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useAddContact} from '../../hooks/useAccount';
import type {ScreenProps} from '../../navigation/types';
import {showToast} from '../../services/toasts';

function AddContactFrame({
  step,
  footer,
  children,
}: StepFrameProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('profile.contacts.addTitle')} footer={footer}>
      {step === 'contact' ? (
        <Text tone="secondary" className="mb-2">
          {t('profile.contacts.addExplanation')}
        </Text>
      ) : (
        <Text role="heading" aria-level={2} variant="title2">
          {t('auth.code.title')}
        </Text>
      )}
      {children}
    </Screen>
  );
}

export function AddContactScreen({
  navigation,
}: ScreenProps<'AddContact'>): ReactElement {
  const {t} = useTranslation();
  const addContact = useAddContact();

  function closeScreen(): void {
    showToast({tone: 'success', message: t('profile.contacts.added')});
    navigation.popTo('Settings');
  }

  return (
    <ContactProofFlow
      Frame={AddContactFrame}
      submission={{
        buttonLabel: t('profile.contacts.confirm'),
        submitProof: body =>
          addContact.mutateAsync({body}, {onSuccess: closeScreen}),
      }}
    />
  );
}
