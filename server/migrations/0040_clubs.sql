-- Up Migration

-- A point on the unit sphere. The straight-line distance between two such points sorts as the
-- great-circle distance does, and a GiST index can order by it.
CREATE FUNCTION to_unit_vector(lat double precision, lng double precision) RETURNS cube
  IMMUTABLE PARALLEL SAFE
  RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

CREATE TABLE clubs (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  city text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  unit_vector cube GENERATED ALWAYS AS (to_unit_vector(lat, lng)) STORED,
  search_text text GENERATED ALWAYS AS (name || ' ' || city) STORED,
  description text NOT NULL,
  rules text NOT NULL DEFAULT '',
  join_questions text[] NOT NULL DEFAULT '{}' CHECK (cardinality(join_questions) <= 3),
  privacy text NOT NULL CHECK (privacy IN ('open', 'approval')),
  emblem_id uuid UNIQUE REFERENCES photos ON DELETE SET NULL,
  emblem_url text GENERATED ALWAYS AS ('/photos/' || emblem_id::text) STORED,
  roadside_eligible boolean NOT NULL DEFAULT false,
  -- Counters, written while the row is locked, so that no read aggregates a roster.
  member_count integer NOT NULL DEFAULT 0,
  pending_count integer NOT NULL DEFAULT 0,
  completed_ride_count integer NOT NULL DEFAULT 0,
  total_km double precision NOT NULL DEFAULT 0,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON clubs USING gist (unit_vector);
CREATE INDEX ON clubs USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);

CREATE TABLE memberships (
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  -- lower(users.name), kept by triggers, so that a roster search reads no users row that it skips.
  search_name text NOT NULL,
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('admin', 'lead', 'member')),
  status text NOT NULL
    CHECK (status IN ('pending', 'active', 'declined', 'left', 'removed', 'banned')),
  -- Outlasts later statuses, so that withdrawing a request does not clear a removal.
  was_removed boolean NOT NULL DEFAULT false,
  muted boolean NOT NULL DEFAULT false,
  share_phone boolean NOT NULL DEFAULT false,
  -- [{question, answer}]. The question is copied because the club can reword it later.
  answers jsonb NOT NULL DEFAULT '[]',
  decided_by uuid REFERENCES users,
  decline_reason text,
  completed_ride_count integer NOT NULL DEFAULT 0,
  last_ride_at timestamptz,
  -- Milliseconds, which is the precision of a page cursor.
  requested_at timestamptz(3),
  joined_at timestamptz(3),
  listed_at timestamptz(3) NOT NULL GENERATED ALWAYS AS (coalesce(joined_at, requested_at)) STORED,
  PRIMARY KEY (club_id, user_id),
  CHECK (status = 'active' OR role = 'member'),
  CHECK (status <> 'active' OR joined_at IS NOT NULL),
  CHECK (status IN ('pending', 'active') OR NOT share_phone)
);
CREATE INDEX ON memberships (user_id);
-- The roster's order. The role names sort by rank: admin, lead, member.
CREATE INDEX ON memberships (club_id, status, role, listed_at, user_id) INCLUDE (search_name);

CREATE FUNCTION set_member_search_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT lower(name) INTO NEW.search_name FROM users WHERE id = NEW.user_id FOR SHARE;
  RETURN NEW;
END $$;
CREATE TRIGGER set_member_search_name BEFORE INSERT ON memberships
  FOR EACH ROW EXECUTE FUNCTION set_member_search_name();

CREATE FUNCTION update_member_search_names() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE memberships SET search_name = lower(NEW.name) WHERE user_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER update_member_search_names AFTER UPDATE OF name ON users
  FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION update_member_search_names();

CREATE TABLE announcements (
  id uuid PRIMARY KEY,
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  pinned boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON announcements (club_id, created_at DESC, id DESC);
CREATE INDEX ON announcements (author_id);
CREATE UNIQUE INDEX ON announcements (club_id) WHERE pinned;

CREATE TABLE audit_entries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  actor_id uuid NOT NULL REFERENCES users,
  action text NOT NULL,
  target_id uuid REFERENCES users,
  details jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_entries (club_id, id DESC);

CREATE TABLE club_milestones (
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('members', 'rides', 'km')),
  threshold integer NOT NULL,
  reached_at timestamptz NOT NULL,
  PRIMARY KEY (club_id, kind, threshold)
);
