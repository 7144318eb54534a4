import * as z from 'zod';
import { MAX_GUESTS_PER_ROOM, MAX_PRICE } from '../limits.js';
import { UNIT_BASES } from '../pricing.js';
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

// No field has a zod default, which would make a PATCH reset the fields that it omits.

export const STAR_RATINGS = [1, 2, 3, 4, 5];

const activeSchema = z.boolean('Choose active or inactive');
const hotelIdSchema = createIdSchema('Choose a hotel');

export const hotelListQuerySchema = pageQuerySchema.extend({
  city: searchSchema.optional(),
  search: searchSchema.optional(),
});

export const hotelDetailQuerySchema = z.object({
  agencyId: idSchema.optional(),
  checkIn: dateSchema.optional(),
});

const hotelSchema = z.object({
  name: createNameSchema('Enter the hotel’s name'),
  city: createNameSchema('Enter the city'),
  stars: z.literal(STAR_RATINGS, 'Choose from 1 to 5 stars'),
  address: noteSchema,
  active: activeSchema,
  cancellationPolicy: cancellationPolicySchema.nullable(),
});
export const createHotelSchema = hotelSchema.partial({
  address: true,
  active: true,
  cancellationPolicy: true,
});
export const updateHotelSchema = hotelSchema.partial();

/** The form keeps the typed policy while `hasPolicy` is false, in case it is switched on again. */
export const hotelFormSchema = z.preprocess(
  ({ hasPolicy, ...hotel }) => (hasPolicy ? hotel : { ...hotel, cancellationPolicy: null }),
  hotelSchema,
);

/** A hotel item is a room type or an add-on. */
export const hotelItemListQuerySchema = pageQuerySchema.extend({ hotelId: idSchema.optional() });

export const roomTypeSchema = z.object({
  hotelId: hotelIdSchema,
  name: createNameSchema('Enter the room type’s name'),
  maxOccupancy: createIntegerSchema({ min: 1, max: MAX_GUESTS_PER_ROOM }),
  netRatePerNight: createAmountSchema({ min: '0.01', max: MAX_PRICE }),
  active: activeSchema.optional(),
});
export const updateRoomTypeSchema = roomTypeSchema.partial();

export const addOnSchema = z.object({
  hotelId: hotelIdSchema,
  name: createNameSchema('Enter the add-on’s name'),
  unitPrice: createAmountSchema({ max: MAX_PRICE }),
  unitBasis: z.enum(UNIT_BASES, 'Choose how it is charged'),
  active: activeSchema.optional(),
});
export const updateAddOnSchema = addOnSchema.partial();

const nightRangeSchema = z.object({
  startDate: createDateSchema('Choose the first night'),
  endDate: createDateSchema('Choose the last night'),
});

function requireOrderedDates(schema) {
  return schema.refine(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, {
    path: ['endDate'],
    error: 'The last night cannot be before the first night',
  });
}

export const stopSaleSchema = requireOrderedDates(
  nightRangeSchema.extend({ roomTypeId: createIdSchema('Choose a room type') }),
);

/** Limits a deletion to some nights of the stop-sale. */
export const deleteStopSaleQuerySchema = requireOrderedDates(nightRangeSchema.partial());
