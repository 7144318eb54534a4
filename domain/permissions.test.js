import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ROLES, canAccessAgency, hasPermission } from './permissions.js';

for (const [permission, expectedRoles] of Object.entries({
  viewBookings: ['staffAdmin', 'reservations', 'finance', 'agencyAdmin', 'agencyAgent'],
  manageBookings: ['staffAdmin', 'reservations', 'agencyAdmin', 'agencyAgent'],
  changeBookings: ['staffAdmin', 'reservations'],
  manageRefunds: ['staffAdmin', 'reservations', 'finance'],
  viewInactiveCatalog: ['staffAdmin', 'reservations', 'finance'],
  editCatalog: ['staffAdmin', 'reservations'],
  viewNetRates: ['staffAdmin', 'reservations', 'finance'],
  editAgencies: ['staffAdmin'],
  viewOwnAgency: ['agencyAdmin', 'agencyAgent'],
  viewAllAgencies: ['staffAdmin', 'reservations', 'finance'],
  viewWalletTransactions: ['staffAdmin', 'reservations', 'finance', 'agencyAdmin'],
  postWalletTransactions: ['finance'],
  exportReports: ['staffAdmin', 'reservations', 'finance', 'agencyAdmin'],
  viewUsers: ['staffAdmin', 'reservations', 'finance', 'agencyAdmin'],
  viewStaffUsers: ['staffAdmin'],
  manageUsers: ['staffAdmin', 'agencyAdmin'],
})) {
  test(`${permission} is granted to ${expectedRoles.join(', ')}`, () => {
    const roles = ROLES.filter((role) => hasPermission({ role }, permission));

    assert.deepEqual(roles, expectedRoles);
  });
}

test('a user without a role cannot view bookings', () => {
  assert.equal(hasPermission({ role: null }, 'viewBookings'), false);
});

test('an agency role can access only its own agency', () => {
  const user = { role: 'agencyAdmin', agencyId: '1' };

  assert.equal(canAccessAgency(user, '1'), true);
  assert.equal(canAccessAgency(user, '2'), false);
  assert.equal(canAccessAgency(user, null), false);
});

test('staff can access any agency', () => {
  assert.equal(canAccessAgency({ role: 'finance', agencyId: null }, '2'), true);
});
