-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS cube;

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  webp_content bytea NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null after a deletion request, so that the number can start a new account.
  phone text UNIQUE,
  name text NOT NULL DEFAULT '',
  city text NOT NULL DEFAULT '',
  city_lat double precision,
  city_lng double precision,
  photo_id uuid UNIQUE REFERENCES photos ON DELETE SET NULL,
  photo_url text GENERATED ALWAYS AS ('/photos/' || photo_id::text) STORED,
  visibility text NOT NULL DEFAULT 'clubs' CHECK (visibility IN ('public', 'clubs', 'private')),
  location_sharing boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  deletion_requested_at timestamptz,
  CHECK ((phone IS NULL) = (deletion_requested_at IS NOT NULL))
);

CREATE TABLE sign_in_codes (
  phone text PRIMARY KEY,
  code_hash text NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- The column layout is the one that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE bikes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  make text NOT NULL,
  model text NOT NULL,
  year integer NOT NULL,
  reg_number text,
  photo_id uuid UNIQUE REFERENCES photos ON DELETE SET NULL,
  photo_url text GENERATED ALWAYS AS ('/photos/' || photo_id::text) STORED,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON bikes (user_id, created_at);

CREATE TABLE achievements (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  code text NOT NULL
    CHECK (code IN ('first_ride', 'km_100', 'km_1000', 'rides_10', 'club_founder')),
  earned_at timestamptz NOT NULL,
  UNIQUE (user_id, code)
);
