import sql from 'sql-template-tag';

const USER_COLUMNS = sql`
  users.id, users.email, users.display_name, users.role, users.agency_id, users.status,
  users.created_at, users.password_hash IS NOT NULL AS has_password,
  (SELECT name FROM agencies WHERE agencies.id = users.agency_id) AS agency_name`;

export function findUserById(db, userId) {
  return db.queryRow(sql`SELECT ${USER_COLUMNS} FROM users WHERE id = ${userId}`);
}

/** Disabled accounts can share an email. Returns the active account, or else the newest. */
export function findUserByEmail(db, email) {
  return db.queryRow(sql`
    SELECT ${USER_COLUMNS}, password_hash FROM users
    WHERE email = ${email}
    ORDER BY status = 'active' DESC, id DESC
    LIMIT 1`);
}

export function findActiveUserByEmail(db, email) {
  return db.queryRow(sql`SELECT * FROM users WHERE email = ${email} AND status = 'active'`);
}

export function findUserByAccessToken(db, accessTokenHash, now) {
  return db.queryRow(sql`
    SELECT ${USER_COLUMNS}, session_id
    FROM session_tokens JOIN users ON users.id = user_id
    WHERE access_token_hash = ${accessTokenHash} AND access_expires_at > ${now}`);
}

export function lockUserByRefreshToken(db, refreshTokenHash) {
  return db.queryRow(sql`
    SELECT ${USER_COLUMNS} FROM users
    WHERE id = (SELECT user_id FROM session_tokens WHERE refresh_token_hash = ${refreshTokenHash})
    FOR NO KEY UPDATE`);
}

/** Makes a valid refresh token expire by `expiresAt`. Returns `{ sessionId }`, or undefined. */
export function shortenRefreshToken(db, refreshTokenHash, { now, expiresAt }) {
  return db.queryRow(sql`
    UPDATE session_tokens SET refresh_expires_at = least(refresh_expires_at, ${expiresAt})
    WHERE refresh_token_hash = ${refreshTokenHash} AND refresh_expires_at > ${now}
    RETURNING session_id`);
}

export function deleteSessionTokens(db, { userId, sessionId }) {
  return db.queryRows(
    sql`DELETE FROM session_tokens WHERE user_id = ${userId} AND session_id = ${sessionId}`,
  );
}

/** Ends every session of a user except `keptSessionId`. Lock or update the user's row first. */
export function deleteUserSessions(db, userId, keptSessionId = null) {
  return db.queryRows(sql`
    DELETE FROM session_tokens
    WHERE user_id = ${userId} AND session_id IS DISTINCT FROM ${keptSessionId}`);
}
