import * as z from 'zod';
import { MAX_WALLET_AMOUNT } from '../limits.js';
import {
  createAmountSchema,
  createNameSchema,
  emailSchema,
  pageQuerySchema,
  searchSchema,
} from './common.js';
import { markupPercentSchema } from './pricingRules.js';

export const agencyStatusSchema = z.enum(['active', 'suspended'], 'Choose active or suspended');

export const agencyDetailsSchema = z.object({
  name: createNameSchema('Enter the agency’s name'),
  contactEmail: emailSchema,
  creditLimit: createAmountSchema({ max: MAX_WALLET_AMOUNT }),
});

/** The form requires `markupPercent`, because an agency without a rule books at the net rate. */
export const newAgencyFormSchema = agencyDetailsSchema.extend({
  markupPercent: markupPercentSchema,
});

export const createAgencySchema = newAgencyFormSchema
  .extend({ status: agencyStatusSchema })
  .partial({ creditLimit: true, markupPercent: true, status: true });

export const updateAgencySchema = agencyDetailsSchema
  .extend({ status: agencyStatusSchema })
  .partial();

export const agencyListQuerySchema = pageQuerySchema.extend({ search: searchSchema.optional() });
