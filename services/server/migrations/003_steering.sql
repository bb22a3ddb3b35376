CREATE TABLE presets (
  id uuid PRIMARY KEY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  kind text NOT NULL,
  -- The user's name stays here. The camera gets a generated ASCII one.
  name text NOT NULL CHECK (name <> ''),
  sort_order integer NOT NULL,
  dwell_sec integer NOT NULL CHECK (dwell_sec BETWEEN 5 AND 120),
  -- The camera's own token for the position. NULL means that the camera has lost it.
  camera_token text,
  has_thumbnail boolean NOT NULL,
  saved_at timestamptz NOT NULL,

  -- Together these two allow one home and 16 patrol points for each device.
  CONSTRAINT presets_limit_check CHECK (
    (kind = 'home' AND sort_order = 0) OR (kind = 'patrol' AND sort_order BETWEEN 1 AND 16)
  ),
  -- Deferrable constraints are checked after the statement, so one statement can swap two values.
  UNIQUE (device_id, sort_order) DEFERRABLE,
  UNIQUE (device_id, camera_token) DEFERRABLE
);

-- Slots of deleted points. They are reused, because RemovePreset erases every preset on some cameras.
CREATE TABLE free_preset_tokens (
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  camera_token text NOT NULL,
  PRIMARY KEY (device_id, camera_token)
);

-- Whether the camera listed the last saved preset under its generated name. If so, a slot with
-- any other name has been taken by another client.
CREATE TABLE preset_name_support (
  device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
  keeps_names boolean NOT NULL
);

CREATE TABLE tours (
  device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
  running boolean NOT NULL,
  current_preset_id uuid REFERENCES presets ON DELETE SET NULL,
  -- TourState.lastStop: why the tour stopped, by whom and when.
  last_stop jsonb CHECK (last_stop IS NULL OR NOT running)
);

CREATE TABLE steering_settings (
  device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
  reverse_pan boolean NOT NULL,
  reverse_tilt boolean NOT NULL,
  idle_action text NOT NULL CHECK (idle_action IN ('stay', 'home', 'tour')),
  idle_minutes integer NOT NULL CHECK (idle_minutes BETWEEN 1 AND 240)
);
