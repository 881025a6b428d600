import type * as z from 'zod';
import type {LocalizedText} from '../common/language';

/** Who may call a route. Every level below `token` is checked in the database on each request. */
export type Access =
  | 'public'
  /** A valid access token alone. For frequent reads that return nothing private. */
  | 'token'
  /** A session that is not revoked. The default. */
  | 'signedIn'
  /** Profile setup is finished. */
  | 'player'
  /** An admin of any verified club. */
  | 'clubAdmin'
  /** An admin of the verified club `:id`. */
  | 'clubStaff'
  | 'clubStaffOrModerator'
  /** An admin of the verified club that holds the tournament `:id`. */
  | 'tournamentStaff'
  | 'tournamentStaffOrModerator'
  | 'moderator';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access?: Access;
  params?: z.ZodObject;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Without `response` and `fileType` the route answers 204. */
  response?: z.ZodType;
  /** The media type of a response that is not JSON. */
  fileType?: string;
  maxBodyBytes?: number;
}

export type RouteTable = Record<string, RouteDefinition>;

/** The HTTP status and the reason per language, by error code. `{name}` is filled from the details. */
export type ErrorTable = Record<string, {status: number} & LocalizedText>;

export const API_PREFIX = '/api/v1';
export const SOCKET_PATH = `${API_PREFIX}/socket`;

export function buildRoutePath(
  route: RouteDefinition,
  params: Record<string, unknown> = {},
): string {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  return API_PREFIX + path;
}
