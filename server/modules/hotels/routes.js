import { idParamsSchema } from '@wakala/domain/schemas/common';
import { hotelDetailQuerySchema, hotelListQuerySchema } from '@wakala/domain/schemas/hotels';
import * as z from 'zod';
import { createPageResponse } from '../../responseSchemas.js';
import { hotelDetailResponse, hotelRowResponse } from './responses.js';
import { getHotel, listCities, listHotels } from './service.js';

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
}
