import * as z from 'zod';
import { quoteResponse } from '../bookings/responses.js';

export const changeQuoteResponse = quoteResponse.extend({
  addOns: z.array(
    quoteResponse.shape.addOns.element.extend({
      isWithdrawn: z.boolean().describe('The booking holds it, but it is no longer sold'),
      maxQuantity: z.int(),
    }),
  ),
});
