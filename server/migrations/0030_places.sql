-- Up Migration

-- The server fills these tables from its map files, and reloads a source whose checksum differs.
CREATE TABLE place_sources (
  name text PRIMARY KEY CHECK (name IN ('bundled', 'imported')),
  checksum text NOT NULL
);

CREATE TABLE places (
  id integer PRIMARY KEY,
  source text NOT NULL,
  name text NOT NULL,
  kind text NOT NULL,
  population integer NOT NULL,
  importance real NOT NULL,
  locality text,
  district text,
  state text,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);
CREATE INDEX ON places USING gist (point(lng, lat));
CREATE INDEX ON places USING gist (point(lng, lat)) WHERE source = 'bundled' AND locality IS NULL;

-- One row for each name of a place, and for each later word of a name. The columns that repeat
-- those of `places` let a search select its candidates without a join.
CREATE TABLE place_keys (
  place_id integer NOT NULL,
  source text NOT NULL,
  -- The C collation makes a prefix a contiguous range.
  spelling_key text COLLATE "C" NOT NULL,
  phonetic_key text COLLATE "C" NOT NULL,
  name_type text NOT NULL CHECK (name_type IN ('primary', 'alternate', 'partial')),
  kind text NOT NULL,
  importance real NOT NULL,
  lat real NOT NULL,
  lng real NOT NULL
);
CREATE INDEX ON place_keys (spelling_key);
CREATE INDEX ON place_keys (phonetic_key);
CREATE INDEX ON place_keys (spelling_key) WHERE source = 'bundled';
CREATE INDEX ON place_keys USING gin (phonetic_key gin_trgm_ops) WITH (fastupdate = off)
  WHERE source = 'bundled';
