-- Up Migration

-- An OAuth authorization that a rider has started and not yet completed.
CREATE TABLE locker_authorizations (
  user_id uuid PRIMARY KEY REFERENCES users,
  state text NOT NULL UNIQUE,
  return_to text NOT NULL CHECK (return_to IN ('browser', 'phone')),
  expires_at timestamptz NOT NULL
);

CREATE TABLE locker_connections (
  user_id uuid PRIMARY KEY REFERENCES users,
  -- Recognises a repeated request to complete the same authorization.
  authorization_state text NOT NULL,
  encrypted_tokens text NOT NULL
);

-- References only: the files stay in the locker.
CREATE TABLE document_refs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES locker_connections ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('licence', 'rc', 'insurance')),
  -- Encrypted, because it holds the licence, registration or policy number.
  issuer_uri text NOT NULL,
  -- A keyed hash, by which a document keeps its id from one listing to the next.
  issuer_uri_hash text NOT NULL,
  fetched_at timestamptz NOT NULL,
  UNIQUE (user_id, issuer_uri_hash)
);
