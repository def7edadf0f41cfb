-- Up Migration

CREATE INDEX ON users (city_lat, city_lng, name, id) WHERE visibility = 'public';
CREATE INDEX ON users USING gin ((name || ' ' || city) gin_trgm_ops) WITH (fastupdate = off)
  WHERE visibility = 'public';
