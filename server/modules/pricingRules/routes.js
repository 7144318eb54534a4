import { idParamsSchema } from '@wakala/domain/schemas/common';
import {
  pricingRuleListQuerySchema,
  pricingRuleSchema,
  updatePricingRuleSchema,
} from '@wakala/domain/schemas/pricingRules';
import * as z from 'zod';
import { createPageResponse } from '../../responseSchemas.js';
import { pricingRuleResponse } from './responses.js';
import {
  createPricingRule,
  deletePricingRule,
  listPricingRules,
  updatePricingRule,
} from './service.js';

export default async function registerPricingRuleRoutes(server) {
  server.get(
    '/pricing-rules',
    {
      config: { permission: 'viewNetRates' },
      schema: {
        querystring: pricingRuleListQuerySchema,
        response: { 200: createPageResponse(pricingRuleResponse) },
      },
    },
    ({ context, query }) => listPricingRules(context, query),
  );

  server.post(
    '/pricing-rules',
    {
      config: { permission: 'editAgencies', isIdempotent: true, isIdempotencyKeyOptional: true },
      schema: { body: pricingRuleSchema, response: { 201: pricingRuleResponse } },
    },
    ({ context, body }) => createPricingRule(context, body),
  );

  server.patch(
    '/pricing-rules/:id',
    {
      config: { permission: 'editAgencies' },
      schema: {
        params: idParamsSchema,
        body: updatePricingRuleSchema,
        response: { 200: pricingRuleResponse },
      },
    },
    ({ context, params, body }) => updatePricingRule(context, params.id, body),
  );

  server.delete(
    '/pricing-rules/:id',
    {
      config: { permission: 'editAgencies' },
      schema: { params: idParamsSchema, response: { 204: z.undefined() } },
    },
    async ({ context, params }, reply) => {
      await deletePricingRule(context, params.id);
      return reply.code(204).send();
    },
  );
}
