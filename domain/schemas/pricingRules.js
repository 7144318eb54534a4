import * as z from 'zod';
import { MAX_MARKUP_PERCENT, MAX_PRICE } from '../limits.js';
import { PRICING_RULE_TYPES } from '../pricing.js';
import {
  createAmountSchema,
  createPercentSchema,
  createDateSchema,
  createIdSchema,
  idSchema,
  pageQuerySchema,
} from './common.js';

const TYPE_MESSAGE = 'Choose a percentage or a fixed amount';

export const markupPercentSchema = createPercentSchema(MAX_MARKUP_PERCENT);

const ruleFieldsSchema = z.object({
  agencyId: createIdSchema('Choose an agency'),
  hotelId: createIdSchema('Choose a hotel').nullable(),
  type: z.enum(PRICING_RULE_TYPES, TYPE_MESSAGE),
  value: createAmountSchema({ max: MAX_PRICE }),
  validFrom: createDateSchema('Choose a start date'),
  validTo: createDateSchema('Choose an end date').nullable(),
});

export const VALUE_SCHEMAS_BY_RULE_TYPE = {
  percentMarkup: markupPercentSchema,
  fixedPerNight: ruleFieldsSchema.shape.value,
};

function createRuleTypeSchema(type) {
  return ruleFieldsSchema
    .extend({ type: z.literal(type), value: VALUE_SCHEMAS_BY_RULE_TYPE[type] })
    .partial({ hotelId: true, validTo: true });
}

export const pricingRuleSchema = z
  .discriminatedUnion('type', PRICING_RULE_TYPES.map(createRuleTypeSchema), TYPE_MESSAGE)
  .refine(({ validFrom, validTo }) => !validTo || validFrom <= validTo, {
    path: ['validTo'],
    error: 'The end date cannot be before the start date',
  });

/** Checks each field alone. The server checks the updated rule against `pricingRuleSchema`. */
export const updatePricingRuleSchema = ruleFieldsSchema.partial();

export const pricingRuleListQuerySchema = pageQuerySchema.extend({
  agencyId: idSchema.optional(),
  hotelId: idSchema.optional(),
});
