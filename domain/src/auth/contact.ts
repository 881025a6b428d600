export const MAX_CONTACT_LENGTH = 254;

// Phone books and messengers wrap copied contacts in direction marks and zero-width characters.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const PHONE_PUNCTUATION = /[\s().\-\u2010-\u2015\u2212]/g;
const RUSSIAN_NUMBER = /^(?:\+7|7|8|(?=9))(\d{10})$/;
const FOREIGN_NUMBER = /^\+[1-689]\d{7,14}$/;
const EMAIL_ADDRESS =
  /^[\w'+=&-]+(\.[\w'+=&-]+)*@([a-zа-яё\d][a-zа-яё\d-]*\.)+[a-zа-яё][a-zа-яё\d-]+$/;

export function isEmailAddress(contact: string): boolean {
  return contact.includes('@');
}

function normalizePhoneNumber(text: string): string | null {
  const compactNumber = text.replace(PHONE_PUNCTUATION, '');
  const nationalNumber = RUSSIAN_NUMBER.exec(compactNumber)?.[1];
  if (nationalNumber) {
    return `+7${nationalNumber}`;
  }
  return FOREIGN_NUMBER.test(compactNumber) ? compactNumber : null;
}

/**
 * Returns an E.164 number, a lower-case e-mail address, or null when `text` is neither.
 * It checks the form alone, so that the app needs no numbering plans; the server checks those.
 */
export function normalizeContact(text: string): string | null {
  const contact = text.replace(INVISIBLE_CHARACTERS, '').trim().toLowerCase();
  if (contact.length > MAX_CONTACT_LENGTH) {
    return null;
  }
  if (isEmailAddress(contact)) {
    return EMAIL_ADDRESS.test(contact) ? contact : null;
  }
  return normalizePhoneNumber(contact);
}

/** Groups the digits of a +7 number. Any other contact is returned unchanged. */
export function formatContact(contact: string): string {
  return contact.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7 $1 $2-$3-$4');
}
