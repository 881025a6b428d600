import {RESEND_DELAY_SECONDS} from '@finalka/domain/auth/rules';
import {SECOND_MS} from '@finalka/domain/common/duration';
import {useState} from 'react';
import {useRequestCode} from '../../hooks/useAuth';
import {getServerNow} from '../../store/serverClockStore';

export interface SentCode {
  contact: string;
  resendAtMs: number;
}

export interface CodeRequest {
  sentCode: SentCode | null;
  isSending: boolean;
  errorMessage: string | undefined;
  sendCode: (contact: string) => void;
  clearError: () => void;
  discardCode: () => void;
}

export function useCodeRequest(): CodeRequest {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const {mutate, isPending, error, reset} = useRequestCode();

  function sendCode(contact: string): void {
    const markSent = (resendAfterSeconds: number): void =>
      setSentCode({
        contact,
        resendAtMs: getServerNow().getTime() + resendAfterSeconds * SECOND_MS,
      });
    mutate(
      {body: {contact}},
      {
        onSuccess: () => markSent(RESEND_DELAY_SECONDS),
        onError({code, details}) {
          // The code that was sent a moment ago is still valid.
          if (code === 'code_already_sent') {
            markSent(Number(details.resendAfterSeconds));
          }
        },
      },
    );
  }

  return {
    sentCode,
    isSending: isPending,
    errorMessage:
      error?.code === 'code_already_sent' ? undefined : error?.message,
    sendCode,
    clearError() {
      if (error) {
        reset();
      }
    },
    discardCode() {
      reset();
      setSentCode(null);
    },
  };
}
