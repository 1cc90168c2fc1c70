-- One row per member and incident: a newer ping replaces the older, so no track is ever stored.
CREATE TABLE location_pings (
  department_id BINARY(16) NOT NULL,
  incident_id BINARY(16) NOT NULL,
  member_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  -- The index of the `responding` entry that was current when the ping arrived.
  timeline_index INT UNSIGNED NOT NULL,
  lat DOUBLE NOT NULL,
  lng DOUBLE NOT NULL,
  accuracy_m DOUBLE NOT NULL,
  heading DOUBLE,
  at DATETIME(6) NOT NULL,
  PRIMARY KEY (department_id, incident_id, member_id),
  FOREIGN KEY (department_id, incident_id) REFERENCES incidents (department_id, id),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
