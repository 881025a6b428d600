export const MODERATOR_CONTACT = 'moderator@finalka.test';

/** The required settings, with values that suit only a local server. */
export const LOCAL_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PUBLIC_URL: 'http://localhost:3000',
  TOKEN_SECRET: 'local-only-5d1c7f0b9e3a48c6a2f4d8b7',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Finalka <no-reply@finalka.test>',
  MODERATOR_CONTACTS: MODERATOR_CONTACT,
  OPERATOR_NAME: 'Тестовый оператор',
  OPERATOR_CONTACT: 'support@finalka.test',
};
