CREATE TABLE incident_number_sequences (
  department_id BINARY(16) NOT NULL,
  number_year SMALLINT NOT NULL,
  last_sequence INT UNSIGNED NOT NULL,
  PRIMARY KEY (department_id, number_year),
  FOREIGN KEY (department_id) REFERENCES departments (id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE incidents (
  department_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  number_year SMALLINT NOT NULL,
  number_sequence INT UNSIGNED NOT NULL,
  external_number VARCHAR(200),
  type ENUM('fire', 'ems', 'rescue', 'hazmat', 'service', 'other') NOT NULL,
  address VARCHAR(200) NOT NULL,
  lat DOUBLE,
  lng DOUBLE,
  notes MEDIUMTEXT NOT NULL,
  status ENUM('open', 'active', 'closed') NOT NULL DEFAULT 'open',
  report_status ENUM('none', 'draft', 'submitted', 'approved', 'returned') NOT NULL DEFAULT 'none',
  -- The three counts are recomputed from responder_statuses under this row's lock.
  responding_count INT UNSIGNED NOT NULL DEFAULT 0,
  on_scene_count INT UNSIGNED NOT NULL DEFAULT 0,
  total_responded INT UNSIGNED NOT NULL DEFAULT 0,
  opened_at DATETIME(6) NOT NULL,
  closed_at DATETIME(6),
  voided_at DATETIME(6),
  created_at DATETIME(6) NOT NULL,
  created_by BINARY(16) NOT NULL,
  station_id BINARY(16),
  occupancy_id BINARY(16),
  -- Derived from address on every write, as occupancies.building_key is.
  building_key VARCHAR(400) NOT NULL DEFAULT '',
  is_imported BOOLEAN NOT NULL DEFAULT FALSE,
  PRIMARY KEY (department_id, id),
  UNIQUE KEY incidents_by_number (department_id, number_year, number_sequence),
  KEY incidents_by_time (department_id, opened_at, number_sequence, voided_at),
  KEY incidents_by_status (department_id, status, opened_at),
  KEY incidents_by_station (department_id, station_id, opened_at, number_sequence, voided_at),
  KEY incidents_by_occupancy (department_id, occupancy_id, opened_at, number_sequence),
  KEY incidents_by_building
    (department_id, building_key, occupancy_id, opened_at, number_sequence),
  -- Imported incidents need no report, so the list of unreported incidents must not read them.
  KEY incidents_by_report_status
    (department_id, report_status, status, voided_at, is_imported, opened_at, number_sequence),
  FOREIGN KEY (department_id, created_by) REFERENCES members (department_id, id),
  FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id),
  FOREIGN KEY (department_id, occupancy_id) REFERENCES occupancies (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE responder_statuses (
  department_id BINARY(16) NOT NULL,
  incident_id BINARY(16) NOT NULL,
  -- Arrival order within the incident. changed_at alone can tie, or skew between instances.
  timeline_index INT UNSIGNED NOT NULL,
  id BINARY(16) NOT NULL,
  member_id BINARY(16) NOT NULL,
  state ENUM('responding', 'on_scene', 'cleared') NOT NULL,
  changed_at DATETIME(6) NOT NULL,
  occurred_at DATETIME(6) NOT NULL,
  recorded_by BINARY(16) NOT NULL,
  is_forced BOOLEAN NOT NULL,
  is_historical BOOLEAN NOT NULL,
  PRIMARY KEY (department_id, incident_id, timeline_index),
  -- InnoDB already stores incident_id in this index, but MySQL orders by it only once it is named.
  KEY responder_statuses_by_member (department_id, member_id, occurred_at, incident_id),
  FOREIGN KEY (department_id, incident_id) REFERENCES incidents (department_id, id),
  FOREIGN KEY (department_id, member_id) REFERENCES members (department_id, id),
  FOREIGN KEY (department_id, recorded_by) REFERENCES members (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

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
