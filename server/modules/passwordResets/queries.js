import sql from 'sql-template-tag';

export function findPasswordResetByTokenHash(db, tokenHash) {
  return db.queryRow(sql`
    SELECT password_resets.*, users.email, users.display_name
    FROM password_resets JOIN users ON users.id = user_id
    WHERE token_hash = ${tokenHash}`);
}

function revokePendingPasswordResets(db, condition) {
  return db.queryRows(
    sql`UPDATE password_resets SET status = 'revoked' WHERE status = 'pending' AND ${condition}`,
  );
}

export function revokePasswordResetsForUser(db, userId) {
  return revokePendingPasswordResets(db, sql`user_id = ${userId}`);
}

export function revokePasswordResetsIssuedBy(db, userId) {
  return revokePendingPasswordResets(db, sql`issued_by = ${userId}`);
}
