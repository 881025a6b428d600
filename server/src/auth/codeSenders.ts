import {ApiError} from '@finalka/domain/api/errors';
import {isEmailAddress} from '@finalka/domain/auth/contact';
import {CODE_LIFETIME_MINUTES} from '@finalka/domain/auth/rules';
import {
  fillTemplate,
  type Language,
  type LocalizedText,
} from '@finalka/domain/common/language';
import type {ServerContext} from '../context';

// Each fits in one SMS of 70 characters. The word "code" lets phones offer it for autofill.
const SMS_TEXT: LocalizedText = {
  ru: 'Финалка: ваш код {code}. Никому его не сообщайте.',
  en: 'Finalka: your code is {code}. Do not share it.',
};
const MAIL_SUBJECT: LocalizedText = {
  ru: '{code} — ваш код для «Финалки»',
  en: '{code} is your Finalka code',
};
const MAIL_TEXT: LocalizedText = {
  ru: 'Ваш код: {code}\n\nОн действует {minutes} минут и открывает доступ к аккаунту в «Финалке». Никому его не сообщайте.\n\nЕсли вы не запрашивали код, просто удалите это письмо.\n',
  en: 'Your code: {code}\n\nIt is valid for {minutes} minutes and gives access to your Finalka account. Do not share it.\n\nIf you did not request a code, ignore this message.\n',
};

type CodeSender = (code: string) => Promise<void>;

/** Throws `sms_unavailable` for a phone number when the server has no SMS sender. */
export function getCodeSender(
  {mailer, smsSender}: ServerContext,
  contact: string,
  language: Language,
): CodeSender {
  const formatText = (text: LocalizedText, code: string): string =>
    fillTemplate(text[language], {code, minutes: CODE_LIFETIME_MINUTES});

  if (isEmailAddress(contact)) {
    return code =>
      mailer.send({
        to: contact,
        subject: formatText(MAIL_SUBJECT, code),
        text: formatText(MAIL_TEXT, code),
      });
  }
  if (!smsSender) {
    throw new ApiError('sms_unavailable');
  }
  return code =>
    smsSender.send({to: contact, text: formatText(SMS_TEXT, code)});
}
