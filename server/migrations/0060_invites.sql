-- Up Migration

CREATE TABLE invites (
  code text PRIMARY KEY,
  club_id uuid UNIQUE REFERENCES clubs ON DELETE CASCADE,
  ride_id uuid UNIQUE REFERENCES rides ON DELETE CASCADE,
  CHECK (num_nonnulls(club_id, ride_id) = 1)
);
