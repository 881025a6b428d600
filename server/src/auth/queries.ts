import type {Transaction} from '../database/transaction';

export interface VerificationCode {
  id: number;
  codeHash: string;
  failureCount: number;
  createdAt: string;
}

/** Locks the newest code that was sent to the contact. Returns undefined if it has been used. */
export async function lockUnusedCode(
  {sql}: Transaction,
  contactHash: string,
): Promise<VerificationCode | undefined> {
  const [code] = await sql<VerificationCode[]>`
    select id, code_hash, failure_count, created_at
    from verification_codes
    where state = 'sent' and id = (
      select max(id) from verification_codes where contact_hash = ${contactHash} and state <> 'undelivered'
    )
    for update`;
  return code;
}
