import { formatMarkup, formatRuleDates, formatRuleScope } from '@wakala/domain/pricingRuleText';
import { pricingRuleSchema } from '@wakala/domain/schemas/pricingRules';
import { runInTransaction } from '../../context.js';
import { findRow, insertRow, lockRow, updateRow } from '../../database/statements.js';
import { NotFoundError, ValidationError } from '../../errors.js';
import { listChanges } from '../activity/listChanges.js';
import { recordActivity } from '../activity/recordActivity.js';
import { deletePricingRuleRow, findPricingRule, findPricingRulePage } from './queries.js';

const CHANGE_FORMATTERS = { Hotel: formatRuleScope, Markup: formatMarkup, Dates: formatRuleDates };

async function assertReferencesExist(db, { agencyId, hotelId }) {
  if (agencyId && !(await findRow(db, 'agencies', agencyId))) {
    throw new ValidationError(`agencyId (${agencyId}) does not exist`, {
      agencyId: 'Choose an agency',
    });
  }
  if (hotelId && !(await findRow(db, 'hotels', hotelId))) {
    throw new ValidationError(`hotelId (${hotelId}) does not exist`, { hotelId: 'Choose a hotel' });
  }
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

export function listPricingRules({ db }, query) {
  return findPricingRulePage(db, query);
}

/** `context.db` must be a transaction. */
export async function createPricingRule(context, fields) {
  const { db } = context;
  await assertReferencesExist(db, fields);
  const { id } = await insertRow(db, 'pricing_rules', fields);
  const rule = await findPricingRule(db, id);
  await recordPricingActivity(context, rule, { type: 'pricing.created', verb: 'Added' });
  return rule;
}

export function updatePricingRule(requestContext, pricingRuleId, fields) {
  return runInTransaction(requestContext, async (context) => {
    const { db } = context;
    const oldRule = await lockPricingRule(db, pricingRuleId);
    assertValidUpdate(oldRule, fields);
    await assertReferencesExist(db, fields);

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
