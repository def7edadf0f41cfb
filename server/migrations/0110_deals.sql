-- Up Migration

-- The operator writes these rows in SQL, so the constraints are the only validation.
CREATE TABLE deals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  partner text NOT NULL CHECK (partner ~ '\S' AND length(partner) <= 80),
  category text NOT NULL CHECK (category IN ('food', 'service', 'brand')),
  city text NOT NULL CHECK (city ~ '\S' AND length(city) <= 80),
  text text NOT NULL CHECK (text ~ '\S' AND length(text) <= 300),
  code text NOT NULL CHECK (code ~ '^\S+( \S+)*$' AND length(code) <= 64),
  -- Milliseconds, which is the precision of a page cursor.
  expires_at timestamptz(3) NOT NULL
    CHECK (expires_at >= '1970-01-01Z' AND expires_at < '2100-01-01Z')
);
CREATE INDEX ON deals (city, expires_at, id);
