-- Up Migration

CREATE TABLE expenses (
  ride_id uuid NOT NULL,
  id uuid NOT NULL,
  description text NOT NULL,
  amount_minor integer NOT NULL CHECK (amount_minor BETWEEN 0 AND 100000000),
  -- A deleted expense stays as an empty row, so that an older edit cannot restore it.
  is_deleted boolean GENERATED ALWAYS AS (amount_minor = 0) STORED,
  payer_id uuid NOT NULL,
  -- Runs of participant_number: [[1, 3], [5, 5]] means riders 1, 2, 3 and 5.
  participant_ranges json NOT NULL,
  -- The share of each of those riders, in order. Null for an equal split.
  custom_shares_minor json,
  author_id uuid NOT NULL,
  editor_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  -- The time claimed by the last write that was dated in the future. It identifies a retry.
  future_write_at timestamptz(3),
  PRIMARY KEY (ride_id, id),
  FOREIGN KEY (ride_id, payer_id) REFERENCES ride_participants,
  FOREIGN KEY (ride_id, author_id) REFERENCES ride_participants,
  FOREIGN KEY (ride_id, editor_id) REFERENCES ride_participants
);
CREATE INDEX ON expenses (ride_id, created_at DESC, id DESC) WHERE NOT is_deleted;

CREATE TABLE settlements (
  ride_id uuid NOT NULL,
  id uuid NOT NULL,
  from_user_id uuid NOT NULL,
  to_user_id uuid NOT NULL CHECK (to_user_id <> from_user_id),
  amount_minor bigint NOT NULL CHECK (amount_minor > 0),
  paid boolean NOT NULL,
  -- Whether the row is one of the current transfers. Neither paid nor planned means undone.
  is_planned boolean NOT NULL,
  sort_order bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (ride_id, id),
  FOREIGN KEY (ride_id, from_user_id) REFERENCES ride_participants,
  FOREIGN KEY (ride_id, to_user_id) REFERENCES ride_participants
);

-- Rewritten with each change to the ledger. Null unless an expense or a payment names the rider.
ALTER TABLE ride_participants ADD COLUMN balance_minor bigint;
