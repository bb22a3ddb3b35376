-- Orders alarms, registrations and assignments, so that "missed since" does not depend on a clock.
CREATE SEQUENCE notification_seq;

CREATE TABLE alarms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  type text COLLATE "C" NOT NULL CHECK (type IN ('motion', 'sensor')),
  -- Millisecond precision, so that a page cursor holds the exact value.
  occurred_at timestamptz(3) NOT NULL,
  -- True while frames are still being taken.
  capturing boolean NOT NULL DEFAULT false,
  -- NULL for an alarm that notifies nobody: motion outside working hours.
  notification_seq bigint
);
CREATE INDEX alarms_time_idx ON alarms (occurred_at, id);
CREATE INDEX alarms_type_time_idx ON alarms (type, occurred_at, id);
CREATE INDEX alarms_list_idx ON alarms (device_id, type, occurred_at, id);
CREATE INDEX alarms_notification_idx ON alarms (device_id, type, notification_seq)
  WHERE notification_seq IS NOT NULL;
CREATE INDEX alarms_capturing_idx ON alarms (id) WHERE capturing;

CREATE TABLE alarm_reads (
  alarm_id uuid NOT NULL REFERENCES alarms ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Copied from the alarm, so that the unread count needs no lookup for each read alarm.
  device_id uuid NOT NULL,
  occurred_at timestamptz(3) NOT NULL,
  PRIMARY KEY (alarm_id, user_id)
);
CREATE INDEX alarm_reads_count_idx ON alarm_reads (user_id, device_id, occurred_at);

-- One row for each alarm type, so that turning one type on or off leaves the other's position.
CREATE TABLE push_registrations (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  alarm_type text NOT NULL CHECK (alarm_type IN ('motion', 'sensor')),
  push_token text NOT NULL,
  platform text NOT NULL,
  -- Alarms after this position are sent again when the session's feed opens.
  acknowledged_seq bigint NOT NULL DEFAULT nextval('notification_seq'),
  PRIMARY KEY (session_id, alarm_type)
);

-- Alarms from before an assignment are history, not missed notifications.
ALTER TABLE device_assignments
  ADD COLUMN notification_seq bigint NOT NULL DEFAULT nextval('notification_seq');
