import sql from 'sql-template-tag';

/** Deletes and returns an unexpired attempt, so that a state works once. */
export function consumeAttempt(db, stateHash, now) {
  return db.queryRow(sql`
    DELETE FROM sso_attempts WHERE state_hash = ${stateHash} AND expires_at > ${now} RETURNING *`);
}

/** Deletes an unexpired code and returns its identity, so that a code works once. */
export function consumeCode(db, { codeHash, appCodeChallenge, now }) {
  return db.queryRow(sql`
    DELETE FROM sso_codes
    WHERE code_hash = ${codeHash} AND app_code_challenge = ${appCodeChallenge}
      AND expires_at > ${now}
    RETURNING issuer, subject, verified_email, display_name`);
}

export function findActiveUserByIdentity(db, { issuer, subject }) {
  return db.queryRow(sql`
    SELECT id FROM users
    WHERE sso_issuer = ${issuer} AND sso_subject = ${subject} AND status = 'active'`);
}

/**
 * Stores an identity on the active user with its verified email, and returns that user. A user who
 * has another subject at the same issuer is skipped: the email was reassigned to someone else.
 */
export function linkIdentityByEmail(db, { issuer, subject, verifiedEmail }) {
  return db.queryRow(sql`
    UPDATE users SET sso_issuer = ${issuer}, sso_subject = ${subject}
    WHERE email = ${verifiedEmail} AND status = 'active' AND sso_issuer IS DISTINCT FROM ${issuer}
    RETURNING id`);
}
