-- Up Migration

-- A search for a city finds the cities that can hold a match without reading their riders.
CREATE INDEX ON users (city_lat, city_lng, city) WHERE visibility = 'public';
CREATE INDEX ON users USING gin (lower(name) gin_trgm_ops) WITH (fastupdate = off)
  WHERE visibility = 'public';
