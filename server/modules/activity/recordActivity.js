import sql from 'sql-template-tag';

/**
 * Writes an activity event by `context.user`. Call it in the transaction of the change itself.
 *
 * `type` is "<category>.<event>". The category sets the event's audience and what `refId` names:
 * "booking" a booking; "wallet", "agency" and "pricing" an agency; "catalog" a hotel; "user" a
 * user; "invite" an invite. `summary` is user-facing, and omits the actor, who is stored separately.
 * `changes` is `[{ label, oldValue, newValue }]`, also user-facing.
 */
export function recordActivity(
  { db, user, now },
  { type, refId, agencyId = null, summary, changes = [] },
) {
  return db.queryRows(sql`
    INSERT INTO activity_events (agency_id, type, ref_id, summary, changes, by_user_id, at)
    VALUES (${agencyId}, ${type}, ${refId}, ${summary}, ${JSON.stringify(changes)},
      ${user?.id ?? null}, ${now})`);
}
