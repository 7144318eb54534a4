export const STAFF_ROLES = ['staffAdmin', 'reservations', 'finance'];
export const AGENCY_ROLES = ['agencyAdmin', 'agencyAgent'];
export const ROLES = [...STAFF_ROLES, ...AGENCY_ROLES];

/** An agency role holds a permission for its own agency only: see `canAccessAgency`. */
export const ROLES_BY_PERMISSION = {
  manageOwnAccount: ROLES,
  viewDashboard: ROLES,
  viewActivity: ROLES,
  viewBookings: ROLES,
  manageBookings: ['staffAdmin', 'reservations', ...AGENCY_ROLES],
  changeBookings: ['staffAdmin', 'reservations'],
  manageRefunds: STAFF_ROLES,
  viewHotels: ROLES,
  viewInactiveCatalog: STAFF_ROLES,
  editCatalog: ['staffAdmin', 'reservations'],
  viewNetRates: STAFF_ROLES,
  viewAgency: ROLES,
  viewOwnAgency: AGENCY_ROLES,
  viewAllAgencies: STAFF_ROLES,
  editAgencies: ['staffAdmin'],
  viewWalletTransactions: [...STAFF_ROLES, 'agencyAdmin'],
  postWalletTransactions: ['finance'],
  exportReports: [...STAFF_ROLES, 'agencyAdmin'],
  viewUsers: [...STAFF_ROLES, 'agencyAdmin'],
  viewStaffUsers: ['staffAdmin'],
  manageUsers: ['staffAdmin', 'agencyAdmin'],
};

export function hasPermission(user, permission) {
  return ROLES_BY_PERMISSION[permission].includes(user.role);
}

export function isStaffRole(role) {
  return STAFF_ROLES.includes(role);
}

export function canAccessAgency(user, agencyId) {
  return (
    hasPermission(user, 'viewAllAgencies') || (agencyId !== null && user.agencyId === agencyId)
  );
}
