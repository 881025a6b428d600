export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_TRIES_PER_CODE = 5;
export const RESEND_DELAY_SECONDS = 60;

/** A refresh token is `sessionId.generation.hash`. The id alone can end a session but not use it. */
export function getSessionId(refreshToken: string): string {
  const [sessionId = ''] = refreshToken.split('.');
  return sessionId;
}
