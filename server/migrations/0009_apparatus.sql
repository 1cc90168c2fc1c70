CREATE TABLE apparatus (
  department_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  unit_number VARCHAR(200) NOT NULL,
  kind VARCHAR(200) NOT NULL,
  status ENUM('in_service', 'out_of_service', 'retired') NOT NULL DEFAULT 'in_service',
  vin VARCHAR(200),
  station_id BINARY(16),
  -- The latest equipment_checks.checked_at, maintained under this row's lock.
  last_checked_at DATETIME(6),
  removed_at DATETIME(6),
  -- NULL for a removed unit, so that the unique key lets its number be reused.
  reserved_unit_number VARCHAR(200) AS (IF(removed_at IS NULL, unit_number, NULL)) STORED,
  -- Pads the first run of digits, so that "Engine 2" sorts before "Engine 10".
  sort_key VARCHAR(410) AS (CONCAT(
    REGEXP_REPLACE(unit_number, '(?s)[0-9].*', ''),
    LPAD(COALESCE(REGEXP_SUBSTR(unit_number, '[0-9]+'), ''), 10, '0'),
    unit_number
  )) STORED,
  PRIMARY KEY (department_id, id),
  UNIQUE KEY apparatus_by_unit_number (department_id, reserved_unit_number),
  KEY apparatus_by_sort_key (department_id, sort_key),
  FOREIGN KEY (department_id) REFERENCES departments (id),
  FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE incident_apparatus (
  department_id BINARY(16) NOT NULL,
  incident_id BINARY(16) NOT NULL,
  apparatus_id BINARY(16) NOT NULL,
  -- A copy of incidents.opened_at, so that an index orders a unit's incidents.
  incident_opened_at DATETIME(6) NOT NULL,
  assigned_at DATETIME(6) NOT NULL,
  dispatched_at DATETIME(6),
  en_route_at DATETIME(6),
  on_scene_at DATETIME(6),
  cleared_at DATETIME(6),
  PRIMARY KEY (department_id, incident_id, apparatus_id),
  KEY incident_apparatus_by_unit (department_id, apparatus_id, incident_opened_at, incident_id),
  FOREIGN KEY (department_id, incident_id) REFERENCES incidents (department_id, id),
  FOREIGN KEY (department_id, apparatus_id) REFERENCES apparatus (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE maintenance_entries (
  department_id BINARY(16) NOT NULL,
  apparatus_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  date DATE NOT NULL,
  description MEDIUMTEXT NOT NULL,
  cost DECIMAL(14, 2),
  PRIMARY KEY (department_id, apparatus_id, id),
  KEY maintenance_by_date (department_id, apparatus_id, date, id, cost),
  FOREIGN KEY (department_id, apparatus_id) REFERENCES apparatus (department_id, id)
    ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
