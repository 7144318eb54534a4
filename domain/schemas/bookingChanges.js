import { bookingInputSchema, totalSchema, versionSchema } from './bookings.js';

/** `addOns` has no default here: a booking keeps its add-ons when the field is omitted. */
export const changeQuoteSchema = bookingInputSchema.safeExtend({
  addOns: bookingInputSchema.shape.addOns.unwrap().optional(),
});

export const changeBookingSchema = changeQuoteSchema.safeExtend({
  expectedGrandTotal: totalSchema,
  version: versionSchema,
});
