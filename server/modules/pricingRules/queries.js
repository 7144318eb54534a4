import sql from 'sql-template-tag';
import { joinConditions, queryPage } from '../../database/statements.js';

const SELECT_RULES = sql`
  SELECT *, (SELECT name FROM hotels WHERE hotels.id = hotel_id) AS hotel_name FROM pricing_rules`;

/** Returns a page of rules, newest first. */
export function findPricingRulePage(db, { agencyId, hotelId, cursor, limit }) {
  const conditions = joinConditions([
    agencyId && sql`agency_id = ${agencyId}`,
    hotelId && sql`hotel_id = ${hotelId}`,
    cursor && sql`id < ${cursor}`,
  ]);
  return queryPage(db, sql`${SELECT_RULES} WHERE ${conditions} ORDER BY id DESC`, limit);
}

export function findPricingRule(db, pricingRuleId) {
  return db.queryRow(sql`${SELECT_RULES} WHERE id = ${pricingRuleId}`);
}

export function deletePricingRuleRow(db, pricingRuleId) {
  return db.queryRows(sql`DELETE FROM pricing_rules WHERE id = ${pricingRuleId}`);
}

/** A default rule is global, open-ended and in force. Without one, some stays sell at the net rate. */
export async function hasDefaultPricingRule(db, agencyId, businessDate) {
  const rule = await db.queryRow(sql`
    SELECT id FROM pricing_rules
    WHERE agency_id = ${agencyId} AND hotel_id IS NULL
      AND valid_from <= ${businessDate} AND valid_to IS NULL
    LIMIT 1`);
  return rule !== undefined;
}
