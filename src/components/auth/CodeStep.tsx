import {formatContact, isEmailAddress} from '@finalka/domain/auth/contact';
import {
  contactProofSchema,
  type ContactProof,
} from '@finalka/domain/auth/schemas';
import type {ComponentType, ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useBackPress} from '../../hooks/useBackPress';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import type {RequestError} from '../../services/ApiClient';
import {Button} from '../Button';
import {CodeField} from '../CodeField';
import {Text} from '../Text';
import {ResendButton} from './ResendButton';
import type {StepFrameProps} from './types';
import type {CodeRequest, SentCode} from './useCodeRequest';

export interface CodeSubmission {
  buttonLabel: string;
  /** Rejects with a `RequestError`. */
  submitProof: (proof: ContactProof) => Promise<unknown>;
}

interface CodeStepProps {
  Frame: ComponentType<StepFrameProps>;
  request: CodeRequest;
  sentCode: SentCode;
  submission: CodeSubmission;
  onChangeContact: () => void;
}

export function CodeStep({
  Frame,
  request,
  sentCode: {contact, resendAtMs},
  submission,
  onChangeContact,
}: CodeStepProps): ReactElement {
  const {t} = useTranslation();
  const form = useSchemaForm(contactProofSchema, {contact, code: ''});
  const {field, fieldState} = useController({
    control: form.control,
    name: 'code',
  });
  const {isSubmitting} = form.formState;
  useBackPress(onChangeContact);

  // Unlike `field.onChange`, this does not report a half-typed code as an error.
  function setCode(code: string): void {
    form.setValue('code', code);
    form.clearErrors();
    request.clearError();
  }

  function showRejection({code, message}: RequestError): void {
    // The boxes have no caret, so a wrong code is easier to type again than to edit.
    if (code === 'code_wrong') {
      setCode('');
    }
    form.setError('code', {message}, {shouldFocus: true});
  }

  const submitForm = form.handleSubmit(proof =>
    submission.submitProof(proof).catch(showRejection),
  );

  return (
    <Frame
      step="code"
      footer={
        <Button
          label={submission.buttonLabel}
          variant="inverse"
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }>
      <View className="-mt-1.5 flex-row items-center gap-2">
        <Text variant="small" tone="secondary" className="flex-1">
          {t(
            isEmailAddress(contact)
              ? 'auth.code.sentByEmail'
              : 'auth.code.sentBySms',
            {contact: formatContact(contact)},
          )}
        </Text>
        <Button
          label={t('auth.code.changeContact')}
          variant="text"
          size="small"
          className="-mr-3.5"
          disabled={isSubmitting}
          onPress={onChangeContact}
        />
      </View>
      <View>
        <CodeField
          ref={field.ref}
          label={t('auth.code.label')}
          value={field.value}
          error={fieldState.error?.message ?? request.errorMessage}
          autoFocus
          onChangeText={setCode}
          onComplete={isSubmitting ? undefined : () => submitForm()}
        />
        <ResendButton
          key={resendAtMs}
          resendAtMs={resendAtMs}
          isSending={request.isSending}
          onPress={() => {
            setCode('');
            form.setFocus('code');
            request.sendCode(contact);
          }}
        />
      </View>
    </Frame>
  );
}
