import { ROLE_LABELS } from './labels.js';
import { AGENCY_ROLES, STAFF_ROLES } from './permissions.js';

/** A user keeps their agency, so a role stays within the staff roles or the agency roles. */
export function getAssignableRoles(agencyId) {
  return agencyId ? AGENCY_ROLES : STAFF_ROLES;
}

/** `role` is null for an account that has not been given one. */
export function getRoleLabel(role) {
  return ROLE_LABELS[role] ?? 'No role';
}
