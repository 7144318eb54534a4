import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BOOKING_STATUSES } from './bookingStatus.js';
import * as labels from './labels.js';
import { ROLES } from './permissions.js';
import { UNIT_BASES } from './pricing.js';
import { GUEST_TYPES } from './stay.js';
import { WALLET_TRANSACTION_TYPES } from './wallet.js';

for (const [exportName, enumValues] of Object.entries({
  ROLE_LABELS: ROLES,
  BOOKING_STATUS_LABELS: BOOKING_STATUSES,
  UNIT_BASIS_LABELS: UNIT_BASES,
  GUEST_TYPE_LABELS: GUEST_TYPES,
  WALLET_TRANSACTION_LABELS: WALLET_TRANSACTION_TYPES,
})) {
  test(`${exportName} has a label for every enum value`, () => {
    assert.deepEqual(Object.keys(labels[exportName]), enumValues);
  });
}
