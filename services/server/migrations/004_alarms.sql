CREATE TABLE alarms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('motion', 'sensor')),
  occurred_at timestamptz(3) NOT NULL,
  -- True while frames are still being taken.
  capturing boolean NOT NULL DEFAULT false
);
CREATE INDEX alarms_device_idx ON alarms (device_id, type, occurred_at, id);
