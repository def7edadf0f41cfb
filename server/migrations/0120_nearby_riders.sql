-- Up Migration

ALTER TABLE users
  ADD COLUMN city_vector cube GENERATED ALWAYS AS (
    CASE WHEN num_nulls(city_lat, city_lng) = 0 THEN to_unit_vector(city_lat, city_lng) END
  ) STORED;
CREATE INDEX ON users USING gist (city_vector) WHERE visibility = 'public';
