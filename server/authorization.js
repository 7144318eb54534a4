import { canAccessAgency, hasPermission } from '@wakala/domain/permissions';
import { ApiError } from './errors.js';

export function assertApproved(user) {
  if (user.status !== 'active' || user.role === null) {
    throw new ApiError('ACCESS_NOT_APPROVED', `user (${user.id}) is disabled or has no role`);
  }
}

export function assertPermission(user, permission) {
  if (!hasPermission(user, permission)) {
    throw new ApiError('NOT_PERMITTED', `role (${user.role}) lacks permission ${permission}`);
  }
}

export function assertAgencyAccess(user, agencyId) {
  if (!canAccessAgency(user, agencyId)) {
    throw new ApiError(
      'NOT_PERMITTED',
      `user (${user.id}) can access only agency ${user.agencyId}`,
    );
  }
}

/** Returns the agency that a request is about. It is undefined only for staff who named none. */
export function resolveAgencyId(user, requestedAgencyId) {
  if (requestedAgencyId === undefined) return user.agencyId ?? undefined;
  assertAgencyAccess(user, requestedAgencyId);
  return requestedAgencyId;
}
