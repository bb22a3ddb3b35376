-- One row. It lets start-up detect a TILTWATCH_SECRET that cannot decrypt this database.
CREATE TABLE installation (
  singleton boolean PRIMARY KEY DEFAULT true CHECK (singleton),
  secret_check text NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  username text NOT NULL CHECK (username <> ''),
  -- Case-folded by the server, because lower() depends on the database's locale.
  username_key text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  can_manage boolean NOT NULL DEFAULT false,
  disabled boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Tokens are stored as SHA-256 digests, so a dump of the database signs nobody in.
CREATE TABLE login_tokens (
  token_hash bytea PRIMARY KEY CHECK (length(token_hash) = 32),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE CHECK (length(token_hash) = 32),
  token_expires_at timestamptz NOT NULL,
  -- Can refresh until token_hash is first used, in case the reply that carried it was lost.
  previous_token_hash bytea UNIQUE CHECK (length(previous_token_hash) = 32),
  last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

-- The running server follows every change through these notifications, whoever made it.
-- The trigger's argument names the column that holds the user id.
CREATE FUNCTION notify_user_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('user_changed', to_jsonb(COALESCE(NEW, OLD)) ->> TG_ARGV[0]);
  RETURN NULL;
END $$;

CREATE TRIGGER users_notify AFTER UPDATE ON users
  FOR EACH ROW EXECUTE FUNCTION notify_user_changed('id');
CREATE TRIGGER sessions_notify AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION notify_user_changed('user_id');

-- A session must not outlive the password that opened it, nor its user's access.
CREATE FUNCTION end_user_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM login_tokens WHERE user_id = NEW.id;
  DELETE FROM sessions WHERE user_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER users_end_sessions AFTER UPDATE ON users
  FOR EACH ROW WHEN (NEW.disabled OR NEW.password_hash <> OLD.password_hash)
  EXECUTE FUNCTION end_user_sessions();
