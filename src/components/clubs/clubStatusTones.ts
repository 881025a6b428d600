import type {ClubStatus} from '@finalka/domain/clubs/schemas';
import type {Tint} from '../../constants/themeTones';

export const CLUB_STATUS_TONES = {
  pending: 'violet',
  verified: 'success',
  rejected: 'error',
  suspended: 'warning',
} as const satisfies Record<ClubStatus, Tint>;
