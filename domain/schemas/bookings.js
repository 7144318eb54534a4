import * as z from 'zod';
import { BOOKING_STATUSES } from '../bookingStatus.js';
import { COUNTRY_CODES } from '../countries.js';
import {
  MAX_ADD_ONS_PER_HOTEL,
  MAX_ADD_ON_QUANTITY,
  MAX_GUESTS_PER_ROOM,
  MAX_NIGHTS,
  MAX_ROOMS,
  MAX_TOTAL,
} from '../limits.js';
import { GUEST_TYPES, countNights, findLeadGuest } from '../stay.js';
import {
  cancellationPolicySchema,
  createAmountSchema,
  createDateSchema,
  createIdSchema,
  createIntegerSchema,
  createNameSchema,
  dateSchema,
  idSchema,
  noteSchema,
  pageQuerySchema,
  searchSchema,
} from './common.js';

export const totalSchema = createAmountSchema({ max: MAX_TOTAL });
export const versionSchema = z.int32().min(1);

const guestSchema = z.object({
  fullName: createNameSchema('Enter the guest’s full name'),
  nationality: z
    .string('Choose a nationality')
    .trim()
    .toUpperCase()
    .pipe(z.enum(COUNTRY_CODES, 'Choose a nationality')),
  type: z.enum(GUEST_TYPES, 'Choose adult or child'),
});

const addOnSelectionSchema = z.object({
  addOnId: idSchema,
  quantity: createIntegerSchema({ min: 0, max: MAX_ADD_ON_QUANTITY }),
});

function hasUniqueAddOnIds(addOns) {
  return new Set(addOns.map((addOn) => addOn.addOnId)).size === addOns.length;
}

export const bookingInputSchema = z
  .object({
    agencyId: createIdSchema('Choose an agency').optional(),
    roomTypeId: createIdSchema('Choose a room type'),
    checkIn: createDateSchema('Choose a check-in date'),
    checkOut: createDateSchema('Choose a check-out date'),
    rooms: createIntegerSchema({ min: 1, max: MAX_ROOMS }),
    guests: z
      .array(guestSchema, 'Add at least one adult')
      .max(MAX_ROOMS * MAX_GUESTS_PER_ROOM, `Add at most ${MAX_ROOMS * MAX_GUESTS_PER_ROOM} guests`)
      .refine(findLeadGuest, 'Add at least one adult'),
    addOns: z
      .array(addOnSelectionSchema)
      .max(MAX_ADD_ONS_PER_HOTEL)
      .refine(hasUniqueAddOnIds, 'List each add-on once')
      .default([]),
  })
  .refine((stay) => stay.checkOut > stay.checkIn, {
    path: ['checkOut'],
    error: 'Check-out must be after check-in',
  })
  .refine((stay) => countNights(stay) <= MAX_NIGHTS, {
    path: ['checkOut'],
    error: `A stay can be at most ${MAX_NIGHTS} nights`,
  });

export const confirmBookingSchema = bookingInputSchema.safeExtend({
  expectedGrandTotal: totalSchema,
  expectedCancellationPolicy: cancellationPolicySchema.nullable(),
});

export const cancelBookingSchema = z.object({
  version: versionSchema,
  expectedRefundAmount: totalSchema.nullable(),
  reason: noteSchema.default(''),
  refundAmount: totalSchema.optional(),
});

export const refundBookingSchema = z.object({
  refundAmount: totalSchema,
  note: noteSchema.default(''),
});

export const bookingFilterSchema = z
  .object({
    search: searchSchema.optional(),
    status: z.enum(BOOKING_STATUSES).optional(),
    agencyId: idSchema.optional(),
    dateField: z.enum(['checkIn', 'createdAt']).default('checkIn'),
    startDate: dateSchema.optional(),
    endDate: dateSchema.optional(),
  })
  .refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, {
    path: ['endDate'],
    error: 'The end date cannot be before the start date',
  });

export const bookingListQuerySchema = bookingFilterSchema.safeExtend(pageQuerySchema.shape);
