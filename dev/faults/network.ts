import type {ErrorCode} from '@finalka/domain/api/errors';
import {buildRequest, type CallRoute, type HttpRequest} from '../client';
import {pickItem} from '../pickItem';
import {pollUntil} from '../pollUntil';

/** The app's timeout for a request and for a chat message. */
export const CLIENT_TIMEOUT_MS = 15_000;

/** The clients' side of a round-robin load balancer. */
export interface Network {
  pickServerUrl(): string;
  /** The client repeats a request, unchanged, after a network error, a timeout or a 5xx. */
  createClient(accessToken: string): CallRoute;
  retryCount: number;
  /** The route or frame of each `internal_error`. */
  internalErrors: string[];
}

class RejectionError extends Error {
  readonly code: ErrorCode;

  constructor(routeName: string, code: ErrorCode) {
    super(`${routeName} was rejected with ${code}`);
    this.code = code;
  }
}

/** Resolves to null when the server rejects the call with `errorCode`. */
export async function allowRejection<Result>(
  errorCode: ErrorCode,
  call: Promise<Result>,
): Promise<Result | null> {
  try {
    return await call;
  } catch (error) {
    if (error instanceof RejectionError && error.code === errorCode) {
      return null;
    }
    throw error;
  }
}

async function fetchText(
  serverUrl: string,
  {path, ...request}: HttpRequest,
): Promise<{status: number; text: string}> {
  const response = await fetch(serverUrl + path, {
    ...request,
    signal: AbortSignal.timeout(CLIENT_TIMEOUT_MS),
  });
  return {status: response.status, text: await response.text()};
}

export function createNetwork(serverUrls: string[]): Network {
  let pickCount = 0;
  const network: Network = {
    retryCount: 0,
    internalErrors: [],
    pickServerUrl() {
      pickCount += 1;
      return pickItem(serverUrls, pickCount);
    },
    createClient: accessToken => async (name, input) => {
      const request = buildRequest(name, input, accessToken);
      const {status, text} = await pollUntil(
        `a response to ${name}`,
        async () => {
          const response = await fetchText(
            network.pickServerUrl(),
            request,
          ).catch(() => null);
          if (response && response.status < 500) {
            return response;
          }
          if (response?.status === 500) {
            network.internalErrors.push(name);
          }
          network.retryCount += 1;
          return null;
        },
      );
      const body = text === '' ? undefined : JSON.parse(text);
      if (status >= 400) {
        throw new RejectionError(name, body.code);
      }
      return body;
    },
  };
  return network;
}
