import { assertAgencyAccess } from '../../authorization.js';
import { findRow, lockRow } from '../../database/statements.js';
import { ApiError, NotFoundError } from '../../errors.js';

export async function getAgency({ db, user }, agencyId) {
  assertAgencyAccess(user, agencyId);
  const agency = await findRow(db, 'agencies', agencyId);
  if (!agency) throw new NotFoundError('agencyId', agencyId);
  return agency;
}

/** Every transaction that moves money takes this lock first, before any lock on a booking. */
export async function lockAgency({ db, user }, agencyId) {
  assertAgencyAccess(user, agencyId);
  const agency = await lockRow(db, 'agencies', agencyId);
  if (!agency) throw new NotFoundError('agencyId', agencyId);
  return agency;
}

export function assertAgencyActive(agency) {
  if (agency.status !== 'active') {
    throw new ApiError('AGENCY_SUSPENDED', `agency (${agency.id}) is suspended`);
  }
}
