import {formatContact} from '@finalka/domain/auth/contact';
import {
  codeRequestSchema,
  emailCodeRequestSchema,
} from '@finalka/domain/auth/schemas';
import type {ComponentType, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useClientConfig} from '../../hooks/useSystem';
import {Button} from '../Button';
import {FormTextField} from '../FormTextField';
import type {StepFrameProps} from './types';
import type {CodeRequest} from './useCodeRequest';

interface ContactStepProps {
  Frame: ComponentType<StepFrameProps>;
  request: CodeRequest;
  initialContact: string;
}

export function ContactStep({
  Frame,
  request,
  initialContact,
}: ContactStepProps): ReactElement {
  const {t} = useTranslation();
  const isEmailOnly = useClientConfig().data?.isSmsEnabled === false;
  const fieldKind = isEmailOnly ? 'email' : 'phoneOrEmail';
  const form = useSchemaForm(
    isEmailOnly ? emailCodeRequestSchema : codeRequestSchema,
    {contact: formatContact(initialContact)},
  );
  const submitForm = form.handleSubmit(({contact}) =>
    request.sendCode(contact),
  );

  return (
    <Frame
      step="contact"
      footer={
        <Button
          label={t('auth.getCode')}
          variant="inverse"
          isLoading={request.isSending}
          onPress={submitForm}
        />
      }>
      <FormTextField
        control={form.control}
        name="contact"
        label={t(`auth.${fieldKind}.label`)}
        placeholder={t(`auth.${fieldKind}.placeholder`)}
        hint={t('auth.contactHint')}
        error={request.errorMessage}
        inputMode="email"
        autoComplete={isEmailOnly ? 'email' : 'username'}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={initialContact !== ''}
        enterKeyHint="send"
        onChange={request.clearError}
        onSubmitEditing={request.isSending ? undefined : submitForm}
      />
    </Frame>
  );
}
