CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- SHA-256 of the identity token's issuer and subject.
  identity_hash bytea NOT NULL UNIQUE,
  dataset_id uuid NOT NULL DEFAULT gen_random_uuid(),
  last_change_time_us bigint NOT NULL DEFAULT 0,
  media_byte_count bigint NOT NULL DEFAULT 0
);

CREATE TABLE device_tokens (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX device_tokens_by_user ON device_tokens (user_id);

CREATE TABLE records (
  -- No foreign key: it would be checked for every pushed row, and a push locks the user anyway.
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  type text NOT NULL,
  updated_at_ms bigint NOT NULL,
  analysis_revision bigint NOT NULL,
  change_time_us bigint NOT NULL,
  deleted boolean NOT NULL,
  -- JSON as text: jsonb refuses NUL characters and unpaired surrogates.
  body text NOT NULL,
  PRIMARY KEY (user_id, id, type)
);
CREATE UNIQUE INDEX records_by_change_time ON records (user_id, change_time_us);

CREATE TABLE media (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id uuid NOT NULL,
  kind text NOT NULL,
  -- The client's label of this version; empty when it sent none.
  hash text NOT NULL,
  content_type text NOT NULL,
  byte_count bigint NOT NULL,
  uploaded_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (user_id, item_id, kind, hash)
);
CREATE INDEX media_copies ON media (user_id, item_id) WHERE kind = 'copy';
