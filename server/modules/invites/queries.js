import sql from 'sql-template-tag';

export function findInviteByTokenHash(db, tokenHash) {
  return db.queryRow(sql`
    SELECT invites.*, agencies.name AS agency_name
    FROM invites LEFT JOIN agencies ON agencies.id = agency_id
    WHERE token_hash = ${tokenHash}`);
}

function revokePendingInvites(db, condition) {
  return db.queryRows(
    sql`UPDATE invites SET status = 'revoked' WHERE status = 'pending' AND ${condition}`,
  );
}

/** `agencyId` is null for a staff invite. */
export function revokeInvitesForEmail(db, { email, agencyId }) {
  return revokePendingInvites(
    db,
    sql`email = ${email} AND agency_id IS NOT DISTINCT FROM ${agencyId}`,
  );
}

export function revokeInvitesIssuedBy(db, userId) {
  return revokePendingInvites(db, sql`invited_by = ${userId}`);
}
