-- Times have millisecond precision, so that a page cursor holds them exactly.
CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  -- NULL for a user's snapshot.
  alarm_id uuid REFERENCES alarms ON DELETE CASCADE,
  taken_at timestamptz(3) NOT NULL,
  -- Relative to the device's directory.
  file_name text NOT NULL CHECK (file_name <> '')
);
CREATE INDEX photos_device_id_taken_at_idx ON photos (device_id, taken_at, id);
CREATE INDEX photos_alarm_id_idx ON photos (alarm_id, taken_at, id) WHERE alarm_id IS NOT NULL;

CREATE TABLE timelapse_frames (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  taken_at timestamptz(3) NOT NULL,
  file_name text NOT NULL CHECK (file_name <> '')
);
CREATE INDEX timelapse_frames_device_id_taken_at_idx ON timelapse_frames (device_id, taken_at);

-- Files that no row points at: their row was deleted, or is not inserted yet. An entry is removed
-- only after its file, so a killed server leaves no file behind. It must outlive its device.
CREATE TABLE image_deletion_queue (
  device_id uuid NOT NULL,
  file_name text NOT NULL,
  due_at timestamptz NOT NULL DEFAULT '-infinity',
  PRIMARY KEY (device_id, file_name)
);

CREATE FUNCTION enqueue_image_deletions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO image_deletion_queue (device_id, file_name)
    SELECT device_id, file_name FROM deleted_rows
    ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER photos_enqueue_deletions AFTER DELETE ON photos
  REFERENCING OLD TABLE AS deleted_rows
  FOR EACH STATEMENT EXECUTE FUNCTION enqueue_image_deletions();
CREATE TRIGGER timelapse_frames_enqueue_deletions AFTER DELETE ON timelapse_frames
  REFERENCING OLD TABLE AS deleted_rows
  FOR EACH STATEMENT EXECUTE FUNCTION enqueue_image_deletions();
