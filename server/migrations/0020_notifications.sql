-- Up Migration

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- Shared by the rows of one message, so that a job or an event can name all its recipients.
  batch_id uuid NOT NULL,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  path text NOT NULL,
  priority text NOT NULL CHECK (priority IN ('normal', 'high')),
  -- The clubs, rides and riders whose data the text quotes.
  subject_ids uuid[] NOT NULL,
  group_key text,
  created_at timestamptz NOT NULL,
  -- The created_at of the last version that was pushed. Set only for kinds with throttled pushes.
  pushed_at timestamptz,
  read_at timestamptz
);
CREATE INDEX ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX ON notifications (batch_id);
CREATE INDEX ON notifications USING gin (subject_ids);
CREATE UNIQUE INDEX ON notifications (user_id, group_key) WHERE read_at IS NULL;
