-- A volume that the camera has no setting for. The server applies it to talk audio as gain.
CREATE TABLE software_volumes (
  device_id uuid NOT NULL REFERENCES devices ON DELETE CASCADE,
  name text NOT NULL CHECK (name IN ('speaker', 'talk')),
  level integer NOT NULL CHECK (level BETWEEN 0 AND 100),
  PRIMARY KEY (device_id, name)
);
