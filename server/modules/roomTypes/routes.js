import { idParamsSchema } from '@wakala/domain/schemas/common';
import {
  hotelItemListQuerySchema,
  roomTypeSchema,
  updateRoomTypeSchema,
} from '@wakala/domain/schemas/hotels';
import { createPageResponse } from '../../responseSchemas.js';
import { roomTypeResponse } from '../hotels/responses.js';
import { createRoomType, listRoomTypes, updateRoomType } from './service.js';

export default async function registerRoomTypeRoutes(server) {
  server.get(
    '/room-types',
    {
      config: { permission: 'viewHotels' },
      schema: {
        querystring: hotelItemListQuerySchema,
        response: { 200: createPageResponse(roomTypeResponse) },
      },
    },
    ({ context, query }) => listRoomTypes(context, query),
  );

  server.post(
    '/room-types',
    {
      config: { permission: 'editCatalog', isIdempotent: true, isIdempotencyKeyOptional: true },
      schema: { body: roomTypeSchema, response: { 201: roomTypeResponse } },
    },
    ({ context, body }) => createRoomType(context, body),
  );

  server.patch(
    '/room-types/:id',
    {
      config: { permission: 'editCatalog' },
      schema: {
        params: idParamsSchema,
        body: updateRoomTypeSchema,
        response: { 200: roomTypeResponse },
      },
    },
    ({ context, params, body }) => updateRoomType(context, params.id, body),
  );
}
