-- Up Migration

ALTER TABLE rides ADD COLUMN last_ping_at timestamptz;

ALTER TABLE ride_participants
  -- Set when the rider turns sharing off, so that only they can turn it on again.
  ADD COLUMN has_declined_sharing boolean NOT NULL DEFAULT false,
  ADD COLUMN has_finished boolean NOT NULL DEFAULT false,
  ADD COLUMN has_pinged boolean NOT NULL DEFAULT false,
  -- The server's own sum. distance_km is the larger of this and the phone's total.
  ADD COLUMN ping_distance_km double precision NOT NULL DEFAULT 0,
  ADD COLUMN last_ping json,
  ADD CHECK (sharing OR last_ping IS NULL);

ALTER TABLE achievements ADD COLUMN ride_id uuid REFERENCES rides ON DELETE SET NULL;
CREATE INDEX ON achievements (ride_id);

-- Carries a push to the other instances, and to phones that have no socket.
CREATE TABLE pushes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_ids uuid[] NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  priority text NOT NULL CHECK (priority IN ('normal', 'high')),
  path text NOT NULL,
  sent_at timestamptz NOT NULL
);
CREATE INDEX ON pushes USING gin (user_ids);
