import {accountErrors} from '../account/errors';
import {alertErrors} from '../alerts/errors';
import {authErrors} from '../auth/errors';
import {chatErrors} from '../chat/errors';
import {clubErrors} from '../clubs/errors';
import {floorErrors} from '../floor/errors';
import {liveErrors} from '../live/errors';
import {moderationErrors} from '../moderation/errors';
import {ratingErrors} from '../rating/errors';
import {registrationErrors} from '../registrations/errors';
import {resultErrors} from '../results/errors';
import {reviewErrors} from '../reviews/errors';
import {tournamentErrors} from '../tournaments/errors';
import {commonErrors} from '../common/errors';
import {fillTemplate, type Language} from '../common/language';

const errors = {
  ...commonErrors,
  ...accountErrors,
  ...alertErrors,
  ...authErrors,
  ...chatErrors,
  ...clubErrors,
  ...floorErrors,
  ...liveErrors,
  ...moderationErrors,
  ...ratingErrors,
  ...registrationErrors,
  ...resultErrors,
  ...reviewErrors,
  ...tournamentErrors,
};

export type ErrorCode = keyof typeof errors;
export type ErrorDetails = Record<string, unknown>;

export interface ErrorBody {
  code: ErrorCode;
  reason: string;
  details?: ErrorDetails;
}

export function formatErrorReason(
  code: ErrorCode,
  language: Language,
  details: ErrorDetails = {},
): string {
  return fillTemplate(errors[code][language], details);
}

/** An expected rejection of a request. `details` fills the reason and is sent to the caller. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly details: ErrorDetails | undefined;

  constructor(code: ErrorCode, details?: ErrorDetails) {
    super(formatErrorReason(code, 'en', details));
    this.code = code;
    this.status = errors[code].status;
    this.details = details;
  }

  toBody(language: Language): ErrorBody {
    return {
      code: this.code,
      reason: formatErrorReason(this.code, language, this.details),
      details: this.details,
    };
  }
}
