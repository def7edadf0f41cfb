-- Up Migration

-- PostgreSQL parses and evaluates every check of a table in each statement that writes a row. It
-- caches the check of a domain, and evaluates it only when its column is assigned.
CREATE DOMAIN ride_visibility AS text CHECK (VALUE IN ('private', 'club', 'public'));
CREATE DOMAIN ride_state AS text CHECK (VALUE IN ('planned', 'active', 'completed', 'cancelled'));
CREATE DOMAIN ride_capacity AS integer CHECK (VALUE BETWEEN 1 AND 100);
CREATE DOMAIN route_source AS text CHECK (VALUE IN ('roads', 'gpx'));
CREATE DOMAIN ride_role AS text CHECK (VALUE IN ('lead', 'sweep', 'rider'));
CREATE DOMAIN phone_visibility AS text CHECK (VALUE IN ('none', 'leads', 'all'));
CREATE DOMAIN participant_status AS text
  CHECK (VALUE IN ('joined', 'waitlisted', 'pending', 'left'));

CREATE TABLE rides (
  id uuid PRIMARY KEY,
  title text NOT NULL,
  -- A completed ride outlives its club in its riders' history.
  club_id uuid REFERENCES clubs ON DELETE SET NULL,
  creator_id uuid NOT NULL REFERENCES users,
  -- Shared by the rides of one weekly series.
  series_id uuid,
  visibility ride_visibility NOT NULL,
  state ride_state NOT NULL DEFAULT 'planned',
  start_at timestamptz(3) NOT NULL,
  meet_at timestamptz,
  capacity ride_capacity NOT NULL DEFAULT 100,
  joined_count integer NOT NULL DEFAULT 0 CHECK (joined_count BETWEEN 0 AND capacity),
  requires_approval boolean NOT NULL DEFAULT false,
  notes text NOT NULL DEFAULT '',
  waypoints jsonb NOT NULL,
  start_lat double precision GENERATED ALWAYS AS ((waypoints -> 0 -> 'lat')::float8) STORED,
  start_lng double precision GENERATED ALWAYS AS ((waypoints -> 0 -> 'lng')::float8) STORED,
  -- Replaced with the route. It is the only credential of the thumbnail's URL.
  thumbnail_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  route_source route_source NOT NULL DEFAULT 'roads',
  planned_km double precision NOT NULL,
  is_approximate boolean NOT NULL DEFAULT false,
  duration_minutes double precision NOT NULL,
  actual_km double precision,
  expense_total_minor bigint NOT NULL DEFAULT 0,
  cancel_reason text,
  created_at timestamptz NOT NULL,
  started_at timestamptz,
  ended_at timestamptz,
  route_polyline text NOT NULL,
  off_road_ranges jsonb NOT NULL DEFAULT '[]',
  legs jsonb NOT NULL DEFAULT '[]'
-- Every join updates its ride. With room for the new row in the same page, no index is written.
) WITH (fillfactor = 70);
CREATE INDEX ON rides (club_id, start_at);
CREATE INDEX ON rides (club_id) WHERE state = 'active';
CREATE INDEX ON rides (start_at, id, start_lat, start_lng)
  WHERE visibility = 'public' AND state = 'planned';
CREATE INDEX ON rides (series_id) WHERE series_id IS NOT NULL;

CREATE SEQUENCE participant_queue_order;

-- Rows are never deleted: expenses and participant numbers refer to riders who have left.
CREATE TABLE ride_participants (
  ride_id uuid NOT NULL REFERENCES rides,
  user_id uuid NOT NULL REFERENCES users,
  participant_number integer NOT NULL,
  status participant_status NOT NULL,
  -- Renewed when the status changes, so that the waitlist's order needs no clock.
  queue_order bigint NOT NULL DEFAULT nextval('participant_queue_order'),
  role ride_role NOT NULL DEFAULT 'rider',
  -- Set by a removal or a declined request, and cleared by an approval.
  needs_approval boolean NOT NULL DEFAULT false,
  bike_id uuid REFERENCES bikes ON DELETE SET NULL,
  has_pillion boolean NOT NULL DEFAULT false,
  phone_visibility phone_visibility NOT NULL DEFAULT 'none',
  is_checked_in boolean NOT NULL DEFAULT false,
  sharing boolean NOT NULL DEFAULT false,
  distance_km double precision NOT NULL DEFAULT 0,
  is_absent boolean NOT NULL DEFAULT false,
  sms_count integer NOT NULL DEFAULT 0,
  requested_at timestamptz NOT NULL,
  PRIMARY KEY (ride_id, user_id),
  UNIQUE (ride_id, participant_number),
  CHECK (status = 'joined' OR (role = 'rider' AND NOT sharing AND NOT is_checked_in))
);
CREATE INDEX ON ride_participants (user_id);
CREATE INDEX ON ride_participants (bike_id) WHERE bike_id IS NOT NULL;
CREATE UNIQUE INDEX ON ride_participants (ride_id, role) WHERE role <> 'rider';

-- With the check on joined_count, this makes an overfull ride impossible to store.
CREATE FUNCTION update_joined_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE rides SET joined_count = joined_count + CASE NEW.status WHEN 'joined' THEN 1 ELSE -1 END
  WHERE id = NEW.ride_id;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_participant AFTER INSERT ON ride_participants FOR EACH ROW
  WHEN (NEW.status = 'joined') EXECUTE FUNCTION update_joined_count();
CREATE TRIGGER count_updated_participant AFTER UPDATE OF status ON ride_participants FOR EACH ROW
  WHEN ((OLD.status = 'joined') <> (NEW.status = 'joined')) EXECUTE FUNCTION update_joined_count();
