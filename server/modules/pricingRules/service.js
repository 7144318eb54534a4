import { formatMarkup, formatRuleDates, formatRuleScope } from '@wakala/domain/pricingRuleText';
import { pricingRuleSchema } from '@wakala/domain/schemas/pricingRules';
import { runInTransaction } from '../../context.js';
import { findRow, insertRow, lockRow, updateRow } from '../../database/statements.js';
import { NotFoundError, ValidationError } from '../../errors.js';
import { listChanges } from '../activity/listChanges.js';
import { recordActivity } from '../activity/recordActivity.js';
import { getAgency } from '../agencies/access.js';
import { deletePricingRuleRow, findPricingRule, findPricingRulePage } from './queries.js';

const CHANGE_FORMATTERS = { Hotel: formatRuleScope, Markup: formatMarkup, Dates: formatRuleDates };

async function assertHotelExists(db, hotelId) {
  if (!(await findRow(db, 'hotels', hotelId))) throw new NotFoundError('hotelId', hotelId);
}

/** Checks the constraints that involve both stored and updated fields. */
function assertValidUpdate(rule, { agencyId = rule.agencyId, ...fields }) {
  if (agencyId !== rule.agencyId) {
    throw new ValidationError(`agencyId (${agencyId}) differs from the rule's (${rule.agencyId})`, {
      agencyId: 'A rule cannot move to another agency',
    });
  }
  const updatedRule = { ...rule, ...fields };
  const [issue] = pricingRuleSchema.safeParse(updatedRule).error?.issues ?? [];
  if (issue) {
    const [fieldName] = issue.path;
    throw new ValidationError(
      `${fieldName} (${updatedRule[fieldName]}) conflicts with the rule's other fields`,
      { [fieldName]: issue.message },
    );
  }
}

async function lockPricingRule(db, pricingRuleId) {
  const lockedRow = await lockRow(db, 'pricing_rules', pricingRuleId);
  if (!lockedRow) throw new NotFoundError('pricingRuleId', pricingRuleId);
  return findPricingRule(db, pricingRuleId);
}

/** Only staff see "pricing" events, so no other category may hold a markup. */
function recordPricingActivity(context, rule, { type, verb, changes }) {
  const { agencyId, hotelName } = rule;
  const summary = `${verb} the pricing rule of ${formatMarkup(rule)} at ${hotelName ?? 'all hotels'}`;
  return recordActivity(context, { type, refId: agencyId, agencyId, summary, changes });
}

/** Writes a rule and its activity event. `context.db` must be a transaction. */
export async function insertPricingRule(context, fields) {
  const { id } = await insertRow(context.db, 'pricing_rules', fields);
  const rule = await findPricingRule(context.db, id);
  await recordPricingActivity(context, rule, { type: 'pricing.created', verb: 'Added' });
  return rule;
}

export function listPricingRules({ db }, query) {
  return findPricingRulePage(db, query);
}

export function createPricingRule(requestContext, fields) {
  return runInTransaction(requestContext, async (context) => {
    await getAgency(context, fields.agencyId);
    if (fields.hotelId) await assertHotelExists(context.db, fields.hotelId);
    return insertPricingRule(context, fields);
  });
}

export function updatePricingRule(requestContext, pricingRuleId, fields) {
  return runInTransaction(requestContext, async (context) => {
    const { db } = context;
    const oldRule = await lockPricingRule(db, pricingRuleId);
    assertValidUpdate(oldRule, fields);
    if (fields.hotelId) await assertHotelExists(db, fields.hotelId);

    await updateRow(db, 'pricing_rules', pricingRuleId, fields);
    const rule = await findPricingRule(db, pricingRuleId);
    const changes = listChanges(CHANGE_FORMATTERS, oldRule, rule);
    // Two hotels can share a name, so a new hotelId may leave the text unchanged.
    if (changes.length > 0 || rule.hotelId !== oldRule.hotelId) {
      await recordPricingActivity(context, rule, {
        type: 'pricing.updated',
        verb: 'Edited',
        changes,
      });
    }
    return rule;
  });
}

export function deletePricingRule(requestContext, pricingRuleId) {
  return runInTransaction(requestContext, async (context) => {
    const rule = await lockPricingRule(context.db, pricingRuleId);
    await deletePricingRuleRow(context.db, pricingRuleId);
    await recordPricingActivity(context, rule, { type: 'pricing.deleted', verb: 'Deleted' });
  });
}
