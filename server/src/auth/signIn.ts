import type {RouteResponse} from '@finalka/domain/api/routes';
import type {ContactProof} from '@finalka/domain/auth/schemas';
import type {Language} from '@finalka/domain/common/language';
import {findContactOwnerId, getUser, insertContact} from '../account/queries';
import type {ServerContext} from '../context';
import {requireRow} from '../database/rows';
import type {Transaction} from '../database/transaction';
import {redeemCode} from './redeemCode';
import {createSession} from './sessions';

async function createAccount(
  transaction: Transaction,
  contact: string,
  language: Language,
): Promise<string> {
  const {sql, now} = transaction;
  const {id} = requireRow(
    await sql<{id: string}[]>`
      insert into users (language, created_at) values (${language}, ${now}) returning id`,
  );
  await insertContact(transaction, id, contact);
  return id;
}

export function signIn(
  context: ServerContext,
  proof: ContactProof,
  language: Language,
): Promise<RouteResponse<'verifyCode'>> {
  return redeemCode(context, proof, async transaction => {
    const userId =
      (await findContactOwnerId(transaction, proof.contact)) ??
      (await createAccount(transaction, proof.contact, language));
    const {sessionId, refreshToken} = await createSession(transaction, userId);
    return {
      accessToken: context.accessTokens.sign({userId, sessionId}),
      refreshToken,
      user: await getUser(transaction, userId),
    };
  });
}
