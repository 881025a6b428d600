import {normalizeContact} from '@finalka/domain/auth/contact';

export function getLastCode(server, typedContact: string) {
  const contact = normalizeContact(typedContact);
  return (
    server.mailer.getLastCode(contact) ?? server.smsSender?.getLastCode(contact)
  );
}

export function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

/** Returns the code that the server sent. */
export async function requestCode(
  server,
  contact: string,
  requestOptions = {},
) {
  await server.anonymous.call('requestCode', {
    body: {contact},
    ...requestOptions,
  });
  return getLastCode(server, contact);
}

export function verifyCode(server, contact: string, code: string) {
  return server.anonymous.call('verifyCode', {body: {contact, code}});
}

export async function signInWithCode(server, contact: string) {
  return verifyCode(server, contact, await requestCode(server, contact));
}
