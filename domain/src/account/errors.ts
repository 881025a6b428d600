import type {ErrorTable} from '../api/definitions';

export const accountErrors = {
  rules_not_accepted: {
    status: 400,
    en: 'Confirm your age and accept the rules',
    ru: 'Подтвердите возраст и примите правила',
  },
  consent_required: {
    status: 400,
    en: 'We cannot create a profile without your consent',
    ru: 'Без согласия мы не сможем создать профиль',
  },
  name_not_allowed: {
    status: 400,
    en: 'This name is not allowed. Choose another',
    ru: 'Такое имя не подойдёт. Выберите другое',
  },
  photo_invalid: {
    status: 400,
    en: 'Choose a JPEG, PNG, GIF or WebP picture',
    ru: 'Выберите изображение JPEG, PNG, GIF или WebP',
  },
  photo_too_large: {
    status: 400,
    en: 'Choose a picture of up to 3 MB and 16 megapixels',
    ru: 'Выберите изображение до 3 МБ и 16 мегапикселей',
  },
  contact_taken: {
    status: 409,
    en: 'This contact belongs to another account',
    ru: 'Этот контакт привязан к другому аккаунту',
  },
  contact_already_added: {
    status: 409,
    en: 'You already sign in with this contact',
    ru: 'Этот контакт уже привязан к вашему аккаунту',
  },
  contact_limit_reached: {
    status: 409,
    en: 'An account can have two contacts. Remove one first',
    ru: 'К аккаунту можно привязать два контакта. Сначала отвяжите один',
  },
  last_contact: {
    status: 409,
    en: 'Add another contact before removing this one',
    ru: 'Сначала привяжите другой телефон или почту',
  },
} satisfies ErrorTable;
