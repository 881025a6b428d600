import {
  MAX_REASON_LENGTH,
  reasonFormSchema,
} from '@finalka/domain/results/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormTextField';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useSchemaForm} from '../../../hooks/useSchemaForm';

interface ReasonSheetProps {
  action: 'correction' | 'void';
  isOpen: boolean;
  isLoading: boolean;
  warning?: string;
  onSubmit: (reason: string) => void;
  onClose: () => void;
}

export function ReasonSheet({
  action,
  isLoading,
  warning,
  onSubmit,
  ...sheet
}: ReasonSheetProps): ReactElement {
  const {t} = useTranslation();
  const {control, handleSubmit} = useSchemaForm(reasonFormSchema, {reason: ''});
  const submitReason = handleSubmit(({reason}) => onSubmit(reason));
  return (
    <Sheet
      {...sheet}
      title={t(`results.${action}.sheetTitle`)}
      footer={
        <Button
          variant={action === 'void' ? 'danger' : 'filled'}
          label={t(`results.${action}.confirm`)}
          isLoading={isLoading}
          onPress={() => submitReason()}
        />
      }>
      <Text variant="small" tone="secondary">
        {t(`results.${action}.effect`)}
      </Text>
      {warning ? <Notice tone="warning" message={warning} /> : null}
      <FormTextField
        control={control}
        name="reason"
        label={t('results.reasonLabel')}
        multiline
        counterLimit={MAX_REASON_LENGTH}
      />
    </Sheet>
  );
}
