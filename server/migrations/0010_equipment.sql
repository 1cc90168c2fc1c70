-- The unit's row lock guards every table in this file.
CREATE TABLE equipment_items (
  department_id BINARY(16) NOT NULL,
  apparatus_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  name VARCHAR(200) NOT NULL,
  serial VARCHAR(200),
  last_checked_at DATETIME(6),
  created_at DATETIME(6) NOT NULL,
  -- A removed item keeps its row, because a check that is queued on a phone can still name it.
  removed_at DATETIME(6),
  PRIMARY KEY (department_id, apparatus_id, id),
  FOREIGN KEY (department_id, apparatus_id) REFERENCES apparatus (department_id, id)
    ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE equipment_checks (
  department_id BINARY(16) NOT NULL,
  apparatus_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  checked_by BINARY(16) NOT NULL,
  checked_at DATETIME(6) NOT NULL,
  odometer INT UNSIGNED,
  notes MEDIUMTEXT NOT NULL,
  ok_count INT UNSIGNED NOT NULL,
  missing_count INT UNSIGNED NOT NULL,
  defective_count INT UNSIGNED NOT NULL,
  PRIMARY KEY (department_id, apparatus_id, id),
  KEY equipment_checks_by_time (department_id, apparatus_id, checked_at, id),
  FOREIGN KEY (department_id, apparatus_id) REFERENCES apparatus (department_id, id)
    ON DELETE CASCADE,
  FOREIGN KEY (department_id, checked_by) REFERENCES members (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE equipment_check_items (
  department_id BINARY(16) NOT NULL,
  apparatus_id BINARY(16) NOT NULL,
  check_id BINARY(16) NOT NULL,
  item_id BINARY(16) NOT NULL,
  list_index INT UNSIGNED NOT NULL,
  -- The item's name and serial when the check was stored, so that history outlives an edit.
  name VARCHAR(200) NOT NULL,
  serial VARCHAR(200),
  result ENUM('ok', 'missing', 'defective') NOT NULL,
  note MEDIUMTEXT NOT NULL,
  PRIMARY KEY (department_id, apparatus_id, check_id, item_id),
  FOREIGN KEY (department_id, apparatus_id, check_id)
    REFERENCES equipment_checks (department_id, apparatus_id, id) ON DELETE CASCADE
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;

CREATE TABLE equipment_defects (
  department_id BINARY(16) NOT NULL,
  apparatus_id BINARY(16) NOT NULL,
  id BINARY(16) NOT NULL,
  -- The check that first reported the defect.
  check_id BINARY(16) NOT NULL,
  item_id BINARY(16) NOT NULL,
  resolved_at DATETIME(6),
  resolved_by BINARY(16),
  PRIMARY KEY (department_id, apparatus_id, id),
  KEY equipment_defects_by_resolution (department_id, apparatus_id, resolved_at),
  FOREIGN KEY (department_id, apparatus_id, check_id, item_id)
    REFERENCES equipment_check_items (department_id, apparatus_id, check_id, item_id)
    ON DELETE CASCADE,
  FOREIGN KEY (department_id, resolved_by) REFERENCES members (department_id, id)
) CHARACTER SET utf8mb4 COLLATE utf8mb4_unicode_520_ci;
