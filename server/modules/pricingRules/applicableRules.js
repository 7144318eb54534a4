import sql from 'sql-template-tag';

/** A JSON array of an agency's global rules and its rules for the hotels in the SQL array `hotelIds`. */
export function buildApplicableRulesSql(agencyId, hotelIds) {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(
      'id', id::text, 'hotelId', hotel_id::text, 'type', type, 'value', value::text,
      'validFrom', valid_from, 'validTo', valid_to
    )), '[]')
    FROM pricing_rules
    WHERE agency_id = ${agencyId} AND (hotel_id IS NULL OR hotel_id = ANY (${hotelIds}))
  )`;
}

/** Returns the candidates for `selectPricingRule`. */
export async function findApplicableRules(db, agencyId, hotelIds) {
  const { pricingRules } = await db.queryRow(
    sql`SELECT ${buildApplicableRulesSql(agencyId, hotelIds)} AS pricing_rules`,
  );
  return pricingRules;
}
