import * as z from 'zod';
import {personSchema} from '../common/person';
import {
  cityIdSchema,
  createLineSchema,
  createTextSchema,
  idSchema,
} from '../common/schemas';
import {reviewSchema} from '../reviews/schemas';

export const MAX_PENDING_REQUESTS = 5;
export const MAX_STATUS_REASON_LENGTH = 500;

export const CLUB_STATUSES = [
  'pending',
  'verified',
  'rejected',
  'suspended',
] as const;
export type ClubStatus = (typeof CLUB_STATUSES)[number];

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export const clubFieldsSchema = z.object({
  name: createLineSchema(2, 60),
  cityId: cityIdSchema,
  addressText: createLineSchema(1, 200),
  ...coordinatesSchema.shape,
  hours: createTextSchema(1, 200),
});
export type ClubFields = z.infer<typeof clubFieldsSchema>;

export const statusReasonSchema = z.object({
  reason: createTextSchema(1, MAX_STATUS_REASON_LENGTH),
});

export const adminAssignmentSchema = z.object({
  userId: z
    .string()
    .trim()
    .toLowerCase()
    .refine(text => idSchema.safeParse(text).success, {
      params: {errorCode: 'user_id_malformed'},
    })
    .meta({format: 'uuid'}),
});

export const clubSchema = z.object({
  id: idSchema,
  name: z.string(),
  cityId: z.int(),
  city: z.string(),
  timeZone: z.string(),
  addressText: z.string(),
  lat: z.number(),
  lng: z.number(),
  hours: z.string(),
  status: z.enum(CLUB_STATUSES),
  ratingAvg: z.number(),
  reviewCount: z.int(),
  chatChannelId: idSchema,
});
export type Club = z.infer<typeof clubSchema>;

export const clubSummarySchema = clubSchema.extend({
  nextTournament: z
    .object({id: idSchema, title: z.string(), startAt: z.string()})
    .nullable(),
});
export type ClubSummary = z.infer<typeof clubSummarySchema>;

/** A club in any status. `statusReason` is set while it is rejected or suspended. */
export const clubRequestSchema = clubSchema.extend({
  statusReason: z.string().nullable(),
  createdAt: z.string(),
});
export type ClubRequest = z.infer<typeof clubRequestSchema>;

export const clubDetailSchema = clubRequestSchema.extend({
  /** Visible reviews per number of stars, from one star to five. */
  starCounts: z.array(z.int()),
  isFavourite: z.boolean(),
  ownReview: reviewSchema.nullable(),
});
export type ClubDetail = z.infer<typeof clubDetailSchema>;

export const moderatedClubSchema = clubRequestSchema.extend({
  requester: personSchema.nullable(),
  admins: z.array(personSchema),
  /** The number of tournaments that a suspension would cancel. */
  futureTournamentCount: z.int(),
});
export type ModeratedClub = z.infer<typeof moderatedClubSchema>;
