import { idParamsSchema } from '@wakala/domain/schemas/common';
import {
  addOnSchema,
  hotelItemListQuerySchema,
  updateAddOnSchema,
} from '@wakala/domain/schemas/hotels';
import { createPageResponse } from '../../responseSchemas.js';
import { addOnResponse } from '../hotels/responses.js';
import { createAddOn, listAddOns, updateAddOn } from './service.js';

export default async function registerAddOnRoutes(server) {
  server.get(
    '/add-ons',
    {
      config: { permission: 'viewHotels' },
      schema: {
        querystring: hotelItemListQuerySchema,
        response: { 200: createPageResponse(addOnResponse) },
      },
    },
    ({ context, query }) => listAddOns(context, query),
  );

  server.post(
    '/add-ons',
    {
      config: { permission: 'editCatalog', isIdempotent: true, isIdempotencyKeyOptional: true },
      schema: { body: addOnSchema, response: { 201: addOnResponse } },
    },
    ({ context, body }) => createAddOn(context, body),
  );

  server.patch(
    '/add-ons/:id',
    {
      config: { permission: 'editCatalog' },
      schema: { params: idParamsSchema, body: updateAddOnSchema, response: { 200: addOnResponse } },
    },
    ({ context, params, body }) => updateAddOn(context, params.id, body),
  );
}
