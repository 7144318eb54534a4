import { hasPermission } from '@wakala/domain/permissions';
import { resolveAgencyId } from '../../authorization.js';
import { findActivityPage } from './queries.js';

/** A category that is not listed here is in nobody's feed. */
const PERMISSION_BY_CATEGORY = {
  booking: 'viewBookings',
  wallet: 'viewWalletTransactions',
  // Changes of an agency's credit limit and status have the audience of its transactions.
  agency: 'viewWalletTransactions',
  user: 'viewUsers',
  invite: 'viewUsers',
  catalog: 'viewNetRates',
  pricing: 'viewNetRates',
};

export function listActivity({ db, user }, { agencyId, cursor, limit }) {
  return findActivityPage(db, {
    agencyId: resolveAgencyId(user, agencyId),
    categories: Object.keys(PERMISSION_BY_CATEGORY).filter((category) =>
      hasPermission(user, PERMISSION_BY_CATEGORY[category]),
    ),
    shouldIncludeStaffUsers: hasPermission(user, 'viewStaffUsers'),
    cursor,
    limit,
  });
}
