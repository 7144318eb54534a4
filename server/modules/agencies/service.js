import { formatMoney } from '@wakala/domain/money';
import { hasPermission } from '@wakala/domain/permissions';
import { normalizeSearchText } from '@wakala/domain/search';
import { runInTransaction } from '../../context.js';
import { insertRow, updateRow } from '../../database/statements.js';
import { ValidationError } from '../../errors.js';
import { listChanges } from '../activity/listChanges.js';
import { recordActivity } from '../activity/recordActivity.js';
import { hasDefaultPricingRule } from '../pricingRules/queries.js';
import { createPricingRule } from '../pricingRules/service.js';
import { getAgency, lockAgency } from './access.js';
import { findAgencyByName, findAgencyPage, lockAgencyName } from './queries.js';

const CHANGE_FORMATTERS = {
  Name: (agency) => agency.name,
  'Contact email': (agency) => agency.contactEmail,
  'Credit limit': (agency) => formatMoney(agency.creditLimit),
};

const EVENTS_BY_STATUS = {
  active: { type: 'agency.reactivated', verb: 'Reactivated' },
  suspended: { type: 'agency.suspended', verb: 'Suspended' },
};

/** Staff choose the wallet to debit or top up by the agency's name, so names must differ. */
async function assertNameAvailable(db, name) {
  const searchText = normalizeSearchText(name);
  await lockAgencyName(db, searchText);
  const agency = await findAgencyByName(db, searchText);
  if (agency) {
    throw new ValidationError(`name (${name}) is used by agency ${agency.id}`, {
      name: 'An agency with this name already exists',
    });
  }
}

function recordAgencyActivity(context, agency, { type, verb, changes }) {
  const summary = `${verb} ${agency.name}`;
  return recordActivity(context, { type, refId: agency.id, agencyId: agency.id, summary, changes });
}

async function recordAgencyUpdate(context, oldAgency, agency) {
  const changes = listChanges(CHANGE_FORMATTERS, oldAgency, agency);
  if (changes.length > 0) {
    await recordAgencyActivity(context, agency, {
      type: 'agency.updated',
      verb: 'Edited',
      changes,
    });
  }
  if (agency.status !== oldAgency.status) {
    await recordAgencyActivity(context, agency, EVENTS_BY_STATUS[agency.status]);
  }
}

/** An agency role's list holds only its own agency. */
export function listAgencies({ db, user }, query) {
  return findAgencyPage(db, { ...query, agencyId: user.agencyId });
}

export async function getAgencyDetail(context, agencyId) {
  const { db, user, businessDate } = context;
  const agency = await getAgency(context, agencyId);
  if (!hasPermission(user, 'viewNetRates')) return agency;
  return {
    ...agency,
    hasDefaultPricingRule: await hasDefaultPricingRule(db, agencyId, businessDate),
  };
}

/**
 * `markupPercent`, if given, becomes an open-ended global rule from the business date.
 * `context.db` must be a transaction.
 */
export async function createAgency(context, { markupPercent, ...fields }) {
  const { db, now, businessDate } = context;
  await assertNameAvailable(db, fields.name);
  const searchText = normalizeSearchText(fields.name);
  const agency = await insertRow(db, 'agencies', { ...fields, searchText, createdAt: now });
  await recordAgencyActivity(context, agency, { type: 'agency.created', verb: 'Added' });
  if (markupPercent !== undefined) {
    await createPricingRule(context, {
      agencyId: agency.id,
      type: 'percentMarkup',
      value: markupPercent,
      validFrom: businessDate,
    });
  }
  return agency;
}

export function updateAgency(requestContext, agencyId, fields) {
  return runInTransaction(requestContext, async (context) => {
    const oldAgency = await lockAgency(context, agencyId);
    const name = fields.name ?? oldAgency.name;
    const searchText = normalizeSearchText(name);
    if (searchText !== oldAgency.searchText) await assertNameAvailable(context.db, name);
    const agency = await updateRow(context.db, 'agencies', agencyId, { ...fields, searchText });
    await recordAgencyUpdate(context, oldAgency, agency);
    return agency;
  });
}
