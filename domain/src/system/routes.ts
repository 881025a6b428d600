import * as z from 'zod';
import type {RouteTable} from '../api/definitions';
import {
  cityIdQuerySchema,
  createPageSchema,
  searchQuerySchema,
} from '../common/schemas';
import {citySchema, clientConfigSchema} from './schemas';

export const systemRoutes = {
  getClientConfig: {
    method: 'GET',
    path: '/config',
    summary: "The operator's settings that the app needs",
    access: 'public',
    response: clientConfigSchema,
  },
  listCities: {
    method: 'GET',
    path: '/cities',
    summary:
      'Cities that match `q` in Russian or Latin letters, best match first, then by population',
    access: 'token',
    query: searchQuerySchema,
    response: createPageSchema(citySchema),
  },
  getCity: {
    method: 'GET',
    path: '/cities/:id',
    summary: 'One city',
    access: 'token',
    params: z.object({id: cityIdQuerySchema}),
    response: citySchema,
  },
} satisfies RouteTable;
