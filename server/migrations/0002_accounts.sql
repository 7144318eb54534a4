-- Up Migration

ALTER TABLE users
  -- display_name, normalized for search and sorting.
  ADD COLUMN search_text text NOT NULL DEFAULT '',
  -- The OpenID Connect identity, stored at the first single sign-on.
  ADD COLUMN sso_issuer text,
  ADD COLUMN sso_subject text,
  ADD CHECK ((sso_issuer IS NULL) = (sso_subject IS NULL));
CREATE UNIQUE INDEX users_active_sso_identity_index ON users (sso_issuer, sso_subject)
  WHERE status = 'active';

-- An invite or a password reset is expired when it is pending and expires_at has passed.

CREATE TABLE invites (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  token_hash bytea NOT NULL UNIQUE,
  email text NOT NULL CHECK (email = lower(btrim(email))),
  role user_role NOT NULL,
  agency_id bigint REFERENCES agencies,
  -- Null for a link printed by the invite-admin command.
  invited_by bigint REFERENCES users,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'revoked')),
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  CONSTRAINT invites_agency_matches_role
    CHECK ((role IN ('agencyAdmin', 'agencyAgent')) = (agency_id IS NOT NULL))
);
CREATE UNIQUE INDEX invites_pending_index ON invites (email, agency_id) NULLS NOT DISTINCT
  WHERE status = 'pending';

CREATE TABLE password_resets (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  token_hash bytea NOT NULL UNIQUE,
  user_id bigint NOT NULL REFERENCES users,
  -- Null for a link printed by the invite-admin command.
  issued_by bigint REFERENCES users,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'used', 'revoked')),
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX password_resets_pending_index ON password_resets (user_id)
  WHERE status = 'pending';

-- A single sign-on between the redirect to the provider and the provider's callback.
CREATE TABLE sso_attempts (
  state_hash bytea PRIMARY KEY,
  nonce text NOT NULL,
  provider_code_verifier text NOT NULL,
  app_code_challenge text NOT NULL,
  app_redirect_url text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- An identity that the provider asserted, until the app exchanges its code for tokens.
CREATE TABLE sso_codes (
  code_hash bytea PRIMARY KEY,
  app_code_challenge text NOT NULL,
  issuer text NOT NULL,
  subject text NOT NULL,
  verified_email text,
  display_name text,
  expires_at timestamptz NOT NULL
);
