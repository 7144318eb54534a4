import { findAgencyPage } from './queries.js';

/** An agency role's list holds only its own agency. */
export function listAgencies({ db, user }, query) {
  return findAgencyPage(db, { ...query, agencyId: user.agencyId });
}
