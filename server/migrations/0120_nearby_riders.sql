-- Up Migration

ALTER TABLE users ADD COLUMN search_text text GENERATED ALWAYS AS (lower(name || ' ' || city)) STORED;

CREATE INDEX ON users (city_lat, city_lng, name, id) INCLUDE (search_text)
  WHERE visibility = 'public';
CREATE INDEX ON users USING gin (search_text gin_trgm_ops) WITH (fastupdate = off)
  WHERE visibility = 'public';
