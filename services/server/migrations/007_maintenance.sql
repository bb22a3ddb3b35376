-- What the camera last answered, to show while it is offline, asleep or slow.
CREATE TABLE last_known_values (
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  name text NOT NULL CHECK (name IN ('settings', 'firmware')),
  value jsonb NOT NULL CHECK (jsonb_typeof(value) = 'object'),
  PRIMARY KEY (device_id, name)
);

CREATE TABLE device_jobs (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('firmware', 'format', 'reboot')),
  -- 'sent' is committed before the command leaves, so a restarted server never repeats it.
  phase text NOT NULL
    CHECK (phase IN ('pending', 'sent', 'accepted', 'restarting', 'success', 'failed')),
  progress_pct integer NOT NULL DEFAULT 0 CHECK (progress_pct BETWEEN 0 AND 100),
  -- The firmware version when the job started. An update succeeded once the version differs.
  initial_version text NOT NULL,
  target_version text,
  message text,
  -- When the phase or progress last changed. Timeouts count from here.
  updated_at timestamptz NOT NULL,
  running boolean GENERATED ALWAYS AS (phase NOT IN ('success', 'failed')) STORED,
  CHECK (running = (message IS NULL))
);
CREATE UNIQUE INDEX device_jobs_one_running_idx ON device_jobs (device_id) WHERE running;
CREATE INDEX device_jobs_latest_idx ON device_jobs (device_id, kind, seq DESC);
