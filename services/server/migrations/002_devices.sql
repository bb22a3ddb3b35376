CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  pairing_code text NOT NULL UNIQUE CHECK (pairing_code ~ '^[0-9A-HJKMNP-TV-Z]{16}$'),

  -- How to reach the camera, as the administrator gave it.
  driver_kind text NOT NULL CHECK (driver_kind IN ('onvif', 'reolink')),
  url text NOT NULL,
  channel integer NOT NULL CHECK (channel >= 0),
  username text NOT NULL,
  encrypted_password text NOT NULL,
  rtsp_port integer CHECK (rtsp_port BETWEEN 1 AND 65535),
  vendor_api_url text,
  siren_relay_token text,
  light_relay_token text CHECK (light_relay_token <> siren_relay_token),

  -- The CameraDescription that the driver last returned.
  description jsonb NOT NULL CHECK (jsonb_typeof(description -> 'capabilities') = 'array'),

  -- NULL means the server's time zone.
  time_zone text,
  recording_enabled boolean NOT NULL DEFAULT false,
  working_hours jsonb NOT NULL DEFAULT '[]' CHECK (jsonb_typeof(working_hours) = 'array'),
  sleep_mode text NOT NULL DEFAULT 'idle' CHECK (sleep_mode IN ('never', 'idle', 'schedule')),
  sleep_idle_sec integer NOT NULL DEFAULT 60 CHECK (sleep_idle_sec BETWEEN 30 AND 3600),
  created_at timestamptz NOT NULL DEFAULT now(),

  -- Two rows for one camera would give it two steering controllers.
  UNIQUE (url, channel)
);

-- The last known values. They change often, so they are kept apart from the notifying table.
CREATE TABLE device_status (
  device_id uuid PRIMARY KEY REFERENCES devices ON DELETE CASCADE,
  online boolean NOT NULL DEFAULT true,
  asleep boolean NOT NULL DEFAULT false,
  battery_pct integer CHECK (battery_pct BETWEEN 0 AND 100),
  charging boolean NOT NULL DEFAULT false,
  -- A wired camera reports no signal, and keeps the full four bars.
  signal_bars integer NOT NULL DEFAULT 4 CHECK (signal_bars BETWEEN 0 AND 4),
  sd_status text NOT NULL DEFAULT 'none' CHECK (sd_status IN ('none', 'ok', 'formatting', 'error')),
  last_seen_at timestamptz NOT NULL DEFAULT now(),
  thumbnail_at timestamptz
);

CREATE TABLE device_assignments (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  -- The user sees history from this time: the scan's for a scanned device, else the epoch.
  history_from timestamptz NOT NULL DEFAULT 'epoch',
  PRIMARY KEY (user_id, device_id)
);
CREATE INDEX device_assignments_device_id_idx ON device_assignments (device_id, history_from);

CREATE FUNCTION notify_devices_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NOTIFY devices_changed;
  RETURN NULL;
END $$;

CREATE TRIGGER devices_notify AFTER INSERT OR UPDATE OR DELETE ON devices
  FOR EACH STATEMENT EXECUTE FUNCTION notify_devices_changed();
CREATE TRIGGER device_assignments_notify_devices AFTER INSERT OR UPDATE OR DELETE ON device_assignments
  FOR EACH STATEMENT EXECUTE FUNCTION notify_devices_changed();
CREATE TRIGGER device_assignments_notify_user AFTER INSERT OR DELETE ON device_assignments
  FOR EACH ROW EXECUTE FUNCTION notify_user_changed('user_id');
