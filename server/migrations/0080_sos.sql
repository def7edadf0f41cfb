-- Up Migration

CREATE TABLE emergency_contacts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  phone text NOT NULL,
  notify_by text NOT NULL DEFAULT 'sms' CHECK (notify_by = 'sms'),
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, phone)
);

CREATE TABLE sos_alerts (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  ride_id uuid REFERENCES rides ON DELETE SET NULL,
  state text NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'resolved', 'cancelled')),
  -- The only credential of the public page.
  link_token text NOT NULL UNIQUE,
  lat double precision,
  lng double precision,
  fix_at timestamptz,
  place_label text,
  -- Fixed when the alert is sent. An array, so that a large club adds no rows to that transaction.
  group_user_ids uuid[] NOT NULL,
  group_names text[] NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  resolved_at timestamptz,
  CHECK (num_nulls(lat, lng, fix_at, place_label) IN (0, 4)),
  CHECK ((state = 'active') = (resolved_at IS NULL))
);
CREATE INDEX ON sos_alerts (user_id, created_at);
CREATE INDEX ON sos_alerts (ride_id);
CREATE INDEX ON sos_alerts USING gin (group_user_ids) WITH (gin_pending_list_limit = 64)
  WHERE state = 'active';

-- Who may get an alert by SMS: a copy of an emergency contact, or a rider of the group.
CREATE TABLE sos_recipients (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  alert_id uuid NOT NULL REFERENCES sos_alerts ON DELETE CASCADE,
  user_id uuid REFERENCES users,
  contact_name text,
  contact_phone text,
  sms_status text NOT NULL
    CHECK (sms_status IN ('waiting', 'queued', 'retrying', 'sent', 'failed', 'skipped')),
  CHECK ((user_id IS NULL) <> (contact_phone IS NULL)),
  UNIQUE (alert_id, user_id)
);
CREATE INDEX ON sos_recipients (user_id);

-- The riders whose app has received an alert.
CREATE TABLE sos_confirmations (
  alert_id uuid NOT NULL REFERENCES sos_alerts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  responded_at timestamptz,
  PRIMARY KEY (alert_id, user_id)
);
CREATE INDEX ON sos_confirmations (user_id);

-- Set by the operator. Without it, members are shown the national highway helpline.
ALTER TABLE clubs ADD COLUMN roadside_helpline text
  CHECK (roadside_helpline ~ '^\+?[0-9][0-9 -]{2,19}$');

CREATE TABLE roadside_requests (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  -- A request outlives its club, since the rider may still be waiting.
  club_id uuid REFERENCES clubs ON DELETE SET NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  place_label text NOT NULL,
  issue text NOT NULL CHECK (issue IN ('puncture', 'breakdown', 'fuel', 'accident')),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'assigned', 'closed')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON roadside_requests (user_id, created_at);
CREATE INDEX ON roadside_requests (club_id);
