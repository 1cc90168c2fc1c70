CREATE TABLE occupancies (
  department_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  name VARCHAR(200) NOT NULL,
  address VARCHAR(200) NOT NULL,
  -- The next four columns are derived from name and address on every write.
  building_key VARCHAR(400) NOT NULL,
  unit_key VARCHAR(400) NOT NULL,
  sort_key VARCHAR(100) NOT NULL,
  search_text VARCHAR(640) NOT NULL,
  lat DOUBLE,
  lng DOUBLE,
  station_id BINARY(16),
  removed_at DATETIME(6),
  -- Follows pre_plans under this row's lock, so that counting and filtering need no join.
  has_pre_plan BOOLEAN NOT NULL DEFAULT FALSE,
  PRIMARY KEY (department_id, id),
  KEY occupancies_by_building (department_id, building_key),
  -- Covers the list's filters, so a search reads no table rows.
  KEY occupancies_by_address
    (department_id, sort_key, id, removed_at, has_pre_plan, station_id, search_text),
  FOREIGN KEY (department_id) REFERENCES departments (id),
  FOREIGN KEY (department_id, station_id) REFERENCES stations (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
