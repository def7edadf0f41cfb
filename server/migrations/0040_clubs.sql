-- Up Migration

CREATE TABLE clubs (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  city text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  description text NOT NULL,
  privacy text NOT NULL CHECK (privacy IN ('open', 'approval')),
  emblem_id uuid UNIQUE REFERENCES photos ON DELETE SET NULL,
  emblem_url text GENERATED ALWAYS AS ('/photos/' || emblem_id::text) STORED,
  roadside_eligible boolean NOT NULL DEFAULT false,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);

CREATE TABLE memberships (
  club_id uuid NOT NULL REFERENCES clubs ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL DEFAULT 'member' CHECK (role IN ('admin', 'lead', 'member')),
  status text NOT NULL CHECK (status IN ('pending', 'active', 'declined', 'removed', 'banned')),
  muted boolean NOT NULL DEFAULT false,
  joined_at timestamptz,
  PRIMARY KEY (club_id, user_id),
  CHECK (status = 'active' OR role = 'member'),
  CHECK (status <> 'active' OR joined_at IS NOT NULL)
);
CREATE INDEX ON memberships (user_id);
