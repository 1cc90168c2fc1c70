-- The occupancy's row lock guards its inspections.
CREATE TABLE inspections (
  department_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  occupancy_id BINARY(16) NOT NULL,
  date DATE NOT NULL,
  inspector_id BINARY(16) NOT NULL,
  result ENUM('pass', 'fail', 'reinspect') NOT NULL,
  violations MEDIUMTEXT NOT NULL,
  follow_up_date DATE,
  -- Equals follow_up_date until an inspection follows this one or the occupancy is removed.
  open_follow_up_date DATE,
  previous_inspection_id BINARY(16),
  created_at DATETIME(6) NOT NULL,
  created_by BINARY(16) NOT NULL,
  PRIMARY KEY (department_id, id),
  KEY inspections_by_date (department_id, date, created_at, id),
  KEY inspections_by_occupancy (department_id, occupancy_id, date, created_at, id),
  KEY inspections_by_open_follow_up (department_id, open_follow_up_date, id, occupancy_id),
  KEY inspections_by_previous (department_id, previous_inspection_id),
  FOREIGN KEY (department_id, occupancy_id) REFERENCES occupancies (department_id, id),
  FOREIGN KEY (department_id, inspector_id) REFERENCES members (department_id, id),
  FOREIGN KEY (department_id, created_by) REFERENCES members (department_id, id),
  FOREIGN KEY (department_id, previous_inspection_id) REFERENCES inspections (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
