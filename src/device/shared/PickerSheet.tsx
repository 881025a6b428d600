import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import type {DateTimePickerProps} from '../types/pickers';
import {clampToMinimumDate} from './wallClock';

interface PickerSheetProps extends DateTimePickerProps {
  children: (draft: string, setDraft: (value: string) => void) => ReactElement;
}

/** Holds a draft value until the user confirms it. */
export function PickerSheet(props: PickerSheetProps): ReactElement {
  const {title, onConfirm, onDismiss, children} = props;
  const {t} = useTranslation();
  const [draft, setDraft] = useState(() => clampToMinimumDate(props));
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onDismiss}
      footer={
        <Button label={t('device.confirm')} onPress={() => onConfirm(draft)} />
      }>
      {children(draft, setDraft)}
    </Sheet>
  );
}
