import {SECOND_MS} from '@finalka/domain/common/duration';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServerNow} from '../../hooks/useServerNow';
import {Button} from '../Button';
import {Text} from '../Text';

interface ResendButtonProps {
  resendAtMs: number;
  isSending: boolean;
  onPress: () => void;
}

/** A countdown that turns into a button. */
export function ResendButton({
  resendAtMs,
  isSending,
  onPress,
}: ResendButtonProps): ReactElement {
  const {t} = useTranslation();
  const now = useServerNow(SECOND_MS);
  const seconds = Math.ceil((resendAtMs - now.getTime()) / SECOND_MS);

  return seconds > 0 ? (
    <Text variant="small" tone="secondary" className="py-3">
      {t('auth.code.resendIn', {seconds})}
    </Text>
  ) : (
    <Button
      label={t('auth.code.resend')}
      variant="tonal"
      size="medium"
      className="self-start"
      isLoading={isSending}
      onPress={onPress}
    />
  );
}
