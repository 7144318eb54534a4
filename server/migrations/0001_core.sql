-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE DOMAIN cancellation_policy AS jsonb CHECK (
  VALUE IS NULL OR (
    (VALUE ->> 'freeUntilDaysBefore')::integer >= 0
    AND (VALUE ->> 'penaltyPercent')::numeric BETWEEN 0 AND 100
  ) IS TRUE
);

CREATE TYPE user_role AS ENUM ('staffAdmin', 'reservations', 'finance', 'agencyAdmin', 'agencyAgent');
CREATE TYPE unit_basis AS ENUM ('perNight', 'perStay', 'perPersonNight');
CREATE TYPE booking_status AS ENUM ('pending', 'confirmed', 'cancelled', 'completed');

-- Agencies and users

CREATE TABLE agencies (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL,
  search_text text NOT NULL,
  contact_email text NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended')),
  wallet_balance numeric(16, 2) NOT NULL DEFAULT 0,
  credit_limit numeric(16, 2) NOT NULL DEFAULT 0 CHECK (credit_limit >= 0),
  created_at timestamptz NOT NULL
);
CREATE INDEX agencies_name_index ON agencies (search_text, id);

CREATE TABLE users (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL CHECK (email = lower(btrim(email))),
  display_name text NOT NULL,
  password_hash text,
  role user_role,
  agency_id bigint REFERENCES agencies,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'disabled')),
  created_at timestamptz NOT NULL,
  CONSTRAINT users_agency_matches_role
    CHECK ((role IN ('agencyAdmin', 'agencyAgent')) = (agency_id IS NOT NULL))
);
CREATE UNIQUE INDEX users_active_email_index ON users (email) WHERE status = 'active';
CREATE INDEX users_email_index ON users (email);
CREATE INDEX users_agency_index ON users (agency_id);

-- One row for each token pair. A refresh adds a row with the same session_id.
CREATE TABLE session_tokens (
  access_token_hash bytea PRIMARY KEY,
  access_expires_at timestamptz NOT NULL,
  refresh_token_hash bytea NOT NULL UNIQUE,
  refresh_expires_at timestamptz NOT NULL,
  session_id uuid NOT NULL,
  user_id bigint NOT NULL REFERENCES users
);
CREATE INDEX session_tokens_user_index ON session_tokens (user_id, session_id);
CREATE INDEX session_tokens_expiry_index ON session_tokens (refresh_expires_at);

-- rate-limiter-flexible defines these columns. expire is in milliseconds since the epoch.
CREATE TABLE sign_in_throttles (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE idempotency_keys (
  user_id bigint NOT NULL REFERENCES users,
  key text NOT NULL,
  request_hash bytea NOT NULL,
  response json,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX idempotency_keys_created_at_index ON idempotency_keys (created_at);

-- Catalog

CREATE TABLE hotels (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL,
  search_text text NOT NULL,
  city text NOT NULL,
  city_search_text text NOT NULL,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  address text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  cancellation_policy cancellation_policy
);
CREATE INDEX hotels_name_index ON hotels (search_text, id);
CREATE INDEX hotels_city_index ON hotels (city_search_text, search_text, id);

CREATE TABLE room_types (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  hotel_id bigint NOT NULL REFERENCES hotels,
  name text NOT NULL,
  max_occupancy integer NOT NULL CHECK (max_occupancy BETWEEN 1 AND 20),
  net_rate_per_night numeric(16, 2) NOT NULL CHECK (net_rate_per_night > 0),
  active boolean NOT NULL DEFAULT true,
  UNIQUE (hotel_id, id)
);

CREATE TABLE add_ons (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  hotel_id bigint NOT NULL REFERENCES hotels,
  name text NOT NULL,
  unit_price numeric(16, 2) NOT NULL CHECK (unit_price >= 0),
  unit_basis unit_basis NOT NULL,
  active boolean NOT NULL DEFAULT true
);
CREATE INDEX add_ons_hotel_index ON add_ons (hotel_id, id);

CREATE TABLE stop_sales (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  room_type_id bigint NOT NULL REFERENCES room_types,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date)
);
CREATE INDEX stop_sales_room_type_index ON stop_sales (room_type_id, end_date);

CREATE TABLE pricing_rules (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  agency_id bigint NOT NULL REFERENCES agencies,
  hotel_id bigint REFERENCES hotels,
  type text NOT NULL CHECK (type IN ('percentMarkup', 'fixedPerNight')),
  value numeric(16, 2) NOT NULL CHECK (value >= 0 AND (type = 'fixedPerNight' OR value <= 1000)),
  valid_from date NOT NULL,
  valid_to date CHECK (valid_to >= valid_from)
);
CREATE INDEX pricing_rules_agency_index ON pricing_rules (agency_id, hotel_id);

-- Bookings

CREATE TABLE bookings (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- The C collation lets the unique index serve prefix searches.
  reference text COLLATE "C" NOT NULL UNIQUE,
  agency_id bigint NOT NULL REFERENCES agencies,
  hotel_id bigint NOT NULL,
  hotel_name text NOT NULL,
  room_type_id bigint NOT NULL,
  room_type_name text NOT NULL,
  rooms integer NOT NULL CHECK (rooms BETWEEN 1 AND 9),
  check_in date NOT NULL,
  check_out date NOT NULL,
  nights integer NOT NULL CHECK (nights BETWEEN 1 AND 30 AND nights = check_out - check_in),
  nightly_rate numeric(16, 2) NOT NULL,
  room_total numeric(16, 2) NOT NULL CHECK (room_total = nightly_rate * nights * rooms),
  add_on_total numeric(16, 2) NOT NULL CHECK (add_on_total >= 0),
  grand_total numeric(16, 2) NOT NULL CHECK (grand_total = room_total + add_on_total),
  -- The booking's debits less its refunds.
  charged_amount numeric(16, 2) NOT NULL,
  cancellation_policy cancellation_policy,
  free_cancellation_deadline date
    CHECK ((free_cancellation_deadline IS NULL) = (cancellation_policy IS NULL)),
  lead_guest_name text NOT NULL,
  guest_count integer NOT NULL CHECK (guest_count >= 1),
  search_text text NOT NULL,
  status booking_status NOT NULL,
  version integer NOT NULL DEFAULT 1,
  created_by bigint NOT NULL REFERENCES users,
  -- The business date of created_at.
  created_on date NOT NULL CHECK (created_on <= check_in),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  FOREIGN KEY (hotel_id, room_type_id) REFERENCES room_types (hotel_id, id),
  CONSTRAINT bookings_charge_matches_status CHECK (
    CASE status
      WHEN 'pending' THEN charged_amount = 0
      WHEN 'cancelled' THEN charged_amount BETWEEN 0 AND grand_total
      ELSE charged_amount = grand_total
    END
  )
);
CREATE INDEX bookings_created_index ON bookings (created_on, id, status)
  INCLUDE (agency_id, charged_amount);
CREATE INDEX bookings_agency_index ON bookings (agency_id, created_on, id)
  INCLUDE (status, charged_amount);
CREATE INDEX bookings_agency_status_index ON bookings (agency_id, status, created_on, id);
CREATE INDEX bookings_status_index ON bookings (status, created_on, id);
CREATE INDEX bookings_check_in_index ON bookings (check_in, status, agency_id, created_on);
CREATE INDEX bookings_search_index ON bookings USING gin (search_text gin_trgm_ops);

CREATE TABLE guests (
  booking_id bigint NOT NULL REFERENCES bookings,
  position integer NOT NULL,
  full_name text NOT NULL,
  nationality text NOT NULL CHECK (length(nationality) = 2),
  type text NOT NULL CHECK (type IN ('adult', 'child')),
  PRIMARY KEY (booking_id, position)
);

CREATE TABLE booking_add_ons (
  booking_id bigint NOT NULL REFERENCES bookings,
  add_on_id bigint NOT NULL REFERENCES add_ons,
  name_snapshot text NOT NULL,
  unit_price_snapshot numeric(16, 2) NOT NULL,
  unit_basis unit_basis NOT NULL,
  stay_units integer NOT NULL CHECK (stay_units >= 1),
  quantity integer NOT NULL CHECK (quantity BETWEEN 1 AND 20),
  line_total numeric(16, 2) NOT NULL
    CHECK (line_total = unit_price_snapshot * stay_units * quantity),
  PRIMARY KEY (booking_id, add_on_id)
);

CREATE TABLE cancellations (
  booking_id bigint PRIMARY KEY REFERENCES bookings,
  reason text NOT NULL,
  -- False when the booking was still pending.
  is_debited boolean NOT NULL,
  -- penalty and refund_amount are null until staff enter the refund of a booking without a policy.
  penalty numeric(16, 2) CHECK (penalty >= 0),
  refund_estimate numeric(16, 2) CHECK (refund_estimate >= 0),
  refund_amount numeric(16, 2) CHECK (refund_amount >= 0),
  -- Null when a pending booking expired.
  by_user_id bigint REFERENCES users,
  at timestamptz NOT NULL,
  CHECK ((penalty IS NULL) = (refund_amount IS NULL))
);
CREATE INDEX cancellations_debited_index ON cancellations (at, booking_id) WHERE is_debited;
CREATE INDEX cancellations_awaiting_index ON cancellations (at, booking_id)
  WHERE refund_amount IS NULL;

-- A reference number is a sequence value minus the value at the day's first booking. A counter row
-- for each day would make every agency's confirm wait for the same row lock.
CREATE SEQUENCE booking_reference_sequence;

CREATE TABLE booking_reference_offsets (
  business_date date PRIMARY KEY,
  sequence_value bigint NOT NULL
);

CREATE FUNCTION allocate_booking_number(booking_date date) RETURNS bigint LANGUAGE plpgsql AS $$
BEGIN
  IF NOT EXISTS (SELECT FROM booking_reference_offsets WHERE business_date = booking_date) THEN
    INSERT INTO booking_reference_offsets
    VALUES (booking_date, nextval('booking_reference_sequence'))
    ON CONFLICT DO NOTHING;
  END IF;
  RETURN nextval('booking_reference_sequence')
    - (SELECT sequence_value FROM booking_reference_offsets WHERE business_date = booking_date);
END;
$$;

-- Wallet ledger

CREATE TABLE wallet_transactions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  agency_id bigint NOT NULL REFERENCES agencies,
  type text NOT NULL,
  amount numeric(16, 2) NOT NULL,
  balance_after numeric(16, 2) NOT NULL,
  booking_id bigint REFERENCES bookings,
  note text NOT NULL,
  by_user_id bigint NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  CONSTRAINT wallet_transactions_fields_match_type CHECK (
    CASE type
      WHEN 'topup' THEN amount > 0 AND booking_id IS NULL
      WHEN 'adjustment' THEN amount <> 0 AND booking_id IS NULL AND note <> ''
      WHEN 'bookingDebit' THEN amount < 0 AND booking_id IS NOT NULL
      WHEN 'refund' THEN amount > 0 AND booking_id IS NOT NULL
      ELSE false
    END
  )
);
CREATE INDEX wallet_transactions_agency_index ON wallet_transactions (agency_id, id);
CREATE INDEX wallet_transactions_booking_index ON wallet_transactions (booking_id)
  WHERE booking_id IS NOT NULL;
CREATE INDEX wallet_transactions_manual_index ON wallet_transactions (agency_id, id)
  WHERE booking_id IS NULL;

CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is not allowed: table % is append-only', TG_OP, TG_TABLE_NAME;
END;
$$;

CREATE TRIGGER wallet_transactions_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON wallet_transactions
  FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();

-- Activity

CREATE TABLE activity_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  agency_id bigint REFERENCES agencies,
  -- "<category>.<event>", such as "booking.confirmed". The category determines what ref_id names.
  type text NOT NULL,
  category text GENERATED ALWAYS AS (split_part(type, '.', 1)) STORED,
  ref_id bigint NOT NULL,
  summary text NOT NULL,
  -- [{ label, oldValue, newValue }], as user-facing text.
  changes jsonb NOT NULL DEFAULT '[]',
  -- Null for an event written by a scheduled job or a command.
  by_user_id bigint REFERENCES users,
  at timestamptz NOT NULL
);
CREATE INDEX activity_events_agency_index ON activity_events (agency_id, id);
CREATE INDEX activity_events_booking_index ON activity_events (ref_id) WHERE category = 'booking';
