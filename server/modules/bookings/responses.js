import { BOOKING_STATUSES } from '@wakala/domain/bookingStatus';
import { UNIT_BASES } from '@wakala/domain/pricing';
import { GUEST_TYPES } from '@wakala/domain/stay';
import * as z from 'zod';
import {
  amountField,
  cancellationPolicyField,
  dateField,
  idField,
  timestampField,
} from '../../responseSchemas.js';

const totalFields = {
  nights: z.int(),
  rooms: z.int(),
  guestCount: z.int(),
  nightlyRate: amountField,
  roomTotal: amountField,
  addOnTotal: amountField,
  grandTotal: amountField,
};

const addOnLineFields = {
  addOnId: idField,
  unitBasis: z.enum(UNIT_BASES),
  stayUnits: z.int(),
  quantity: z.int(),
  lineTotal: amountField,
};

const namedReferenceFields = {
  agencyId: idField,
  agencyName: z.string(),
  hotelId: idField,
  hotelName: z.string(),
  roomTypeId: idField,
  roomTypeName: z.string(),
};

export const policyFields = {
  cancellationPolicy: cancellationPolicyField,
  freeCancellationDeadline: dateField.nullable(),
};

export const quoteResponse = z.object({
  ...namedReferenceFields,
  ...totalFields,
  ...policyFields,
  addOns: z.array(z.object({ ...addOnLineFields, name: z.string(), unitPrice: amountField })),
  walletBalance: amountField,
  creditLimit: amountField,
});

export const bookingRowResponse = z.object({
  id: idField,
  reference: z.string(),
  status: z.enum(BOOKING_STATUSES),
  ...namedReferenceFields,
  checkIn: dateField,
  checkOut: dateField,
  ...totalFields,
  chargedAmount: amountField.describe('Debits less refunds'),
  refundAmount: amountField.nullable().describe('Null unless cancelled with a settled refund'),
  leadGuestName: z.string(),
  createdBy: idField,
  createdAt: timestampField,
  updatedAt: timestampField,
});

export const cancellationResponse = z.object({
  bookingId: idField,
  reason: z.string(),
  isDebited: z.boolean(),
  penalty: amountField.nullable(),
  refundEstimate: amountField.nullable(),
  refundAmount: amountField.nullable(),
  byUserId: idField.nullable(),
  at: timestampField,
});

const historyEntryResponse = z.object({
  id: idField,
  type: z.string(),
  summary: z.string(),
  changes: z.array(z.object({ label: z.string(), oldValue: z.string(), newValue: z.string() })),
  byUserName: z.string().nullable(),
  at: timestampField,
});

const bookingTransactionResponse = z.object({
  id: idField,
  type: z.enum(['bookingDebit', 'refund']),
  amount: amountField,
  balanceAfter: amountField,
  note: z.string(),
  createdAt: timestampField,
});

export const bookingResponse = bookingRowResponse.extend({
  version: z.int(),
  hotelCity: z.string(),
  hotelStars: z.int(),
  hotelAddress: z.string(),
  ...policyFields,
  guests: z.array(
    z.object({ fullName: z.string(), nationality: z.string(), type: z.enum(GUEST_TYPES) }),
  ),
  addOns: z.array(
    z.object({ ...addOnLineFields, nameSnapshot: z.string(), unitPriceSnapshot: amountField }),
  ),
  cancellation: cancellationResponse.nullable(),
  history: z.array(historyEntryResponse).describe('Oldest first'),
  walletTransactions: z.array(bookingTransactionResponse).describe('Oldest first'),
});
