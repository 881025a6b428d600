import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import type {SheetControlProps} from './internal/sheetTypes';
import {Notice} from './Notice';
import {Sheet} from './Sheet';
import {Text} from './Text';

interface ConfirmSheetProps extends SheetControlProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The caller closes the sheet, usually once the action has succeeded. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive,
  isLoading,
  error,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'filled'}
            isLoading={isLoading}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel ?? t('kit.cancel')}
            variant="subtle"
            onPress={() => sheet.onClose()}
          />
        </>
      }
      {...sheet}>
      <Text tone="secondary">{message}</Text>
      {children}
      {error ? <Notice tone="error" message={error} /> : null}
    </Sheet>
  );
}
