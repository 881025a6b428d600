import {ApiError} from '@finalka/domain/api/errors';
import {MINUTE_MS, SECOND_MS} from '@finalka/domain/common/duration';
import {createSigner, createVerifier} from 'fast-jwt';
import type {Clock} from '../clock';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export interface Caller {
  userId: string;
  sessionId: string;
}

export interface AccessTokens {
  sign(caller: Caller): string;
  /** Throws `unauthorized` for a forged or expired token. */
  verify(token: string): Caller;
}

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

export function createAccessTokens(secret: string, clock: Clock): AccessTokens {
  const signClaims = createSigner({
    key: secret,
    algorithm: 'HS256',
    noTimestamp: true,
  });
  // Expiry is checked below, against the injected clock.
  const verifySignature = createVerifier({
    key: secret,
    algorithms: ['HS256'],
    ignoreExpiration: true,
  });

  function readClaims(token: string): Claims {
    try {
      return verifySignature(token);
    } catch {
      throw new ApiError('unauthorized');
    }
  }

  return {
    sign({userId, sessionId}) {
      const expiresAtMs = clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS;
      return signClaims({
        sub: userId,
        sid: sessionId,
        exp: Math.floor(expiresAtMs / SECOND_MS),
      });
    },
    verify(token) {
      const {sub, sid, exp} = readClaims(token);
      const isCurrent = clock.now().getTime() < exp * SECOND_MS;
      if (!isCurrent) {
        throw new ApiError('unauthorized');
      }
      return {userId: sub, sessionId: sid};
    },
  };
}
