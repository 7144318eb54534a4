import { UNIT_BASES } from '@wakala/domain/pricing';
import * as z from 'zod';
import { amountField, cancellationPolicyField, dateField, idField } from '../../responseSchemas.js';

export const hotelResponse = z.object({
  id: idField,
  name: z.string(),
  city: z.string(),
  stars: z.int(),
  address: z.string(),
  active: z.boolean(),
  cancellationPolicy: cancellationPolicyField,
});

export const hotelRowResponse = hotelResponse.extend({ lowestNightlyRate: amountField.nullable() });

export const stopSaleResponse = z.object({
  id: idField,
  roomTypeId: idField,
  startDate: dateField,
  endDate: dateField,
});

export const roomTypeResponse = z.object({
  id: idField,
  hotelId: idField,
  name: z.string(),
  maxOccupancy: z.int(),
  netRatePerNight: amountField.optional().describe('Present only for staff'),
  active: z.boolean(),
});

export const addOnResponse = z.object({
  id: idField,
  hotelId: idField,
  name: z.string(),
  unitPrice: amountField,
  unitBasis: z.enum(UNIT_BASES),
  active: z.boolean(),
});

export const hotelDetailResponse = hotelResponse.extend({
  roomTypes: z.array(
    roomTypeResponse.extend({ nightlyRate: amountField, stopSales: z.array(stopSaleResponse) }),
  ),
  addOns: z.array(addOnResponse),
});
