import type {RouteTable} from '../api/definitions';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
} from '../common/schemas';
import {reviewFieldsSchema, reviewSchema} from './schemas';

export const reviewRoutes = {
  listReviews: {
    method: 'GET',
    path: '/clubs/:id/reviews',
    summary:
      "A club's reviews, newest first, without blocked authors. Only moderators get hidden ones",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema),
  },
  getReview: {
    method: 'GET',
    path: '/clubs/:id/review',
    summary: "The caller's review of a club",
    params: idParamsSchema,
    response: reviewSchema,
  },
  saveReview: {
    method: 'PUT',
    path: '/clubs/:id/review',
    summary: "Writes or replaces the caller's review of a club",
    access: 'player',
    params: idParamsSchema,
    body: reviewFieldsSchema,
    response: reviewSchema,
  },
  deleteReview: {
    method: 'DELETE',
    path: '/clubs/:id/review',
    summary: "Deletes the caller's review of a club",
    params: idParamsSchema,
  },
} satisfies RouteTable;
