import { idParamsSchema } from '@wakala/domain/schemas/common';
import {
  createHotelSchema,
  hotelDetailQuerySchema,
  hotelListQuerySchema,
  updateHotelSchema,
} from '@wakala/domain/schemas/hotels';
import * as z from 'zod';
import { createPageResponse } from '../../responseSchemas.js';
import { hotelDetailResponse, hotelResponse, hotelRowResponse } from './responses.js';
import { createHotel, getHotel, listCities, listHotels, updateHotel } from './service.js';

export default async function registerHotelRoutes(server) {
  server.get(
    '/hotels',
    {
      config: { permission: 'viewHotels' },
      schema: {
        querystring: hotelListQuerySchema,
        response: { 200: createPageResponse(hotelRowResponse) },
      },
    },
    ({ context, query }) => listHotels(context, query),
  );

  server.get(
    '/hotels/cities',
    {
      config: { permission: 'viewHotels' },
      schema: { response: { 200: createPageResponse(z.string()) } },
    },
    ({ context }) => listCities(context),
  );

  server.get(
    '/hotels/:id',
    {
      config: { permission: 'viewHotels' },
      schema: {
        params: idParamsSchema,
        querystring: hotelDetailQuerySchema,
        response: { 200: hotelDetailResponse },
      },
    },
    ({ context, params, query }) => getHotel(context, params.id, query),
  );

  server.post(
    '/hotels',
    {
      config: { permission: 'editCatalog', isIdempotent: true, isIdempotencyKeyOptional: true },
      schema: { body: createHotelSchema, response: { 201: hotelResponse } },
    },
    ({ context, body }) => createHotel(context, body),
  );

  server.patch(
    '/hotels/:id',
    {
      config: { permission: 'editCatalog' },
      schema: { params: idParamsSchema, body: updateHotelSchema, response: { 200: hotelResponse } },
    },
    ({ context, params, body }) => updateHotel(context, params.id, body),
  );
}
